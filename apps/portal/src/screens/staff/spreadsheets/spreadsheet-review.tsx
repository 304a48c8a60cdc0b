import type { SpreadsheetPreview } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Column, Divider } from '../../../components/layout';
import { ListRow } from '../../../components/list-row';
import { Text } from '../../../components/text';
import { space } from '../../../theme/theme';
import { type ColumnLabels, ColumnsCard } from './columns-card';
import { QuestionCard } from './question-card';
import type { SpreadsheetFile } from './use-spreadsheet-file';

const PROBLEMS_AT_FIRST = 5;

function Problems({ problems, problemRows }: SpreadsheetPreview): ReactNode {
  const { t } = useTranslation(['spreadsheets', 'common']);
  const [all, setAll] = useState(false);
  const shown = all ? problems : problems.slice(0, PROBLEMS_AT_FIRST);
  const unlisted = problemRows - new Set(problems.map(({ row }) => row)).size;
  if (problemRows === 0) return null;
  return (
    <Card title={t('problems.title', { count: problemRows })}>
      <Text variant="detail" tone="quiet">
        {t('problems.hint')}
      </Text>
      {shown.map(({ row, column, value, message }, at) => (
        <Column key={at} gap={2}>
          <Divider />
          <Text variant="label" style={{ marginTop: space.xs }}>
            {t(value ? 'problems.placeWithValue' : 'problems.place', { row, column, value })}
          </Text>
          <Text variant="detail" tone="bad">
            {message}
          </Text>
        </Column>
      ))}
      {shown.length < problems.length ? (
        <Button
          compact
          variant="plain"
          label={t('common:action.showMore')}
          onPress={() => setAll(true)}
        />
      ) : (
        unlisted > 0 && <Text variant="detail">{t('problems.more', { count: unlisted })}</Text>
      )}
    </Card>
  );
}

interface SpreadsheetReviewProps {
  file: SpreadsheetFile;
  labels: ColumnLabels;
  columnsHint: string;
  /** What the file would add. It shows once nothing is left to choose or answer. */
  children: ReactNode;
}

/** A file before it is imported: its questions, contents, problems and columns. */
export function SpreadsheetReview({
  file,
  labels,
  columnsHint,
  children,
}: SpreadsheetReviewProps): ReactNode {
  const { t } = useTranslation('spreadsheets');
  if (!file.current) return null;
  const { upload, preview } = file.current;
  const { ignoredRows, questions, missingColumns } = preview;
  const replace = (
    <Button
      compact
      variant="plain"
      label={t('file.replace')}
      busy={file.reading}
      onPress={file.choose}
    />
  );
  return (
    <>
      <Card spacing="rows">
        <ListRow icon="file-text" title={upload.file.name} action={replace} />
      </Card>
      <Banner tone="bad" message={file.error} />
      {questions.map(question => (
        <QuestionCard key={question.about} question={question} onAnswer={file.change} />
      ))}
      {missingColumns === null && questions.every(({ answer }) => answer) && children}
      <Problems {...preview} />
      {ignoredRows.length > 0 && (
        <Banner
          tone="quiet"
          message={t('ignored', { count: ignoredRows.length, rows: ignoredRows.join(', ') })}
        />
      )}
      <ColumnsCard
        {...{ preview, labels }}
        hint={columnsHint}
        onChange={columns => file.change({ columns, onlyTheseColumns: true })}
      />
    </>
  );
}
