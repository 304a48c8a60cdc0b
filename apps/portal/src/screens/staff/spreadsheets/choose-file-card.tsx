import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Text } from '../../../components/text';
import { space } from '../../../theme/theme';
import { FILE_MEGABYTES, type SpreadsheetFile } from './use-spreadsheet-file';

interface ChooseFileCardProps {
  title: string;
  about: string;
  maxRows: number;
  file: SpreadsheetFile;
}

export function ChooseFileCard({ title, about, maxRows, file }: ChooseFileCardProps): ReactNode {
  const { t } = useTranslation('spreadsheets');
  return (
    <Card title={title} gap={space.m}>
      <Text variant="detail" tone="quiet">
        {about}
      </Text>
      <Banner tone="bad" message={file.error} />
      <Button icon="upload" label={t('file.choose')} busy={file.reading} onPress={file.choose} />
      <Text variant="caption" tone="quiet" align="center">
        {t('file.limits', { megabytes: FILE_MEGABYTES, rows: maxRows })}
      </Text>
    </Card>
  );
}
