import { type ExportName, type ExportQuery, EXPORTS } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { ButtonRow } from '../../../components/button';
import { Card } from '../../../components/card';
import { Select } from '../../../components/select';
import { Text } from '../../../components/text';
import { useAppDispatch } from '../../../hooks/use-store';
import { useFormat } from '../../../i18n/format';
import { importApi } from '../../../store/import-api';
import { space } from '../../../theme/theme';
import { useAction } from '../spreadsheets/use-action';
import { useDownload } from './use-download';

const SEPARATORS = ['comma', 'semicolon'] as const;

/** Where decimals are written with a comma, spreadsheets expect semicolons between cells. */
export function separatorIn(locale: string): ExportQuery['separator'] {
  return (1.5).toLocaleString(locale).includes(',') ? 'semicolon' : 'comma';
}

/** Without a branch, it exports every branch in the account's scope. */
export function ExportCard({ branchId }: { branchId?: string }): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const { locale } = useFormat();
  const dispatch = useAppDispatch();
  const download = useDownload();
  const action = useAction();
  const [separator, setSeparator] = useState(() => separatorIn(locale));

  async function save(name: ExportName): Promise<void> {
    const call = importApi.endpoints.exportCsv.initiate(
      { name, branchId, separator },
      { track: false },
    );
    await download(
      `${t(`export.${name}`).toLowerCase()}.csv`,
      'text/csv',
      await dispatch(call).unwrap(),
    );
  }

  return (
    <Card title={t('export.title')} gap={space.m}>
      <Text variant="detail" tone="quiet">
        {t(branchId ? 'export.ofBranch' : 'export.ofAll')}
      </Text>
      <Select
        label={t('export.format')}
        options={SEPARATORS.map(value => ({ value, label: t(`export.${value}`) }))}
        value={separator}
        onChange={setSeparator}
      />
      <Banner tone="bad" message={action.error} />
      <ButtonRow
        buttons={EXPORTS.map(name => ({
          label: t(`export.${name}`),
          icon: 'download',
          variant: 'secondary',
          compact: true,
          busy: action.busy === name,
          onPress: () => action.run(name, () => save(name)),
        }))}
      />
    </Card>
  );
}
