import { type Branch, type ImportedCustomer, SPREADSHEET_LIMITS } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { ButtonRow } from '../../../components/button';
import { Page } from '../../../components/page';
import { importApi } from '../../../store/import-api';
import { ChooseFileCard } from '../spreadsheets/choose-file-card';
import { JobProgress } from '../spreadsheets/job-progress';
import { ForOneBranch, WorkingBranchSelect } from '../spreadsheets/one-branch';
import { SpreadsheetReview } from '../spreadsheets/spreadsheet-review';
import { useBatches } from '../spreadsheets/use-batches';
import { useSpreadsheetFile } from '../spreadsheets/use-spreadsheet-file';
import { ExportCard } from './export-card';
import { ImportSummary } from './import-summary';
import { IssuedSlips } from './issued-slips';
import { SlipsCard } from './slips-card';
import { useSlips } from './use-slips';

function BranchImport({
  branch,
  onSlips,
}: {
  branch: Branch;
  onSlips: (ids: string[]) => void;
}): ReactNode {
  const { t } = useTranslation(['spreadsheets', 'common']);
  const batches = useBatches();
  const [read] = importApi.usePreviewImportMutation();
  const [send] = importApi.useImportCustomersMutation();
  const file = useSpreadsheetFile(branch.id, upload => read(upload).unwrap());
  const [imported, setImported] = useState<number>();

  // A second try sends every row again. The server adds only those that it lacks.
  async function importAll(customers: ImportedCustomer[]): Promise<void> {
    const finished = await batches.run(customers, SPREADSHEET_LIMITS.customersPerCall, batch =>
      send({ branchId: branch.id, customers: batch }).unwrap(),
    );
    if (!finished) return;
    setImported(customers.length);
    file.clear();
  }

  if (!file.current) {
    const slips = <SlipsCard branchId={branch.id} onStart={onSlips} />;
    return (
      <Page key="start" title={t('import.page')}>
        <WorkingBranchSelect />
        {imported !== undefined && (
          <Banner tone="good" message={t('import.done', { count: imported })} />
        )}
        {imported !== undefined && slips}
        <ChooseFileCard
          title={t('import.title')}
          about={t('import.about')}
          maxRows={SPREADSHEET_LIMITS.customerRows}
          file={file}
        />
        {imported === undefined && slips}
        <ExportCard branchId={branch.id} />
      </Page>
    );
  }

  const { preview } = file.current;
  const { customers, problemRows } = preview;
  const ready = file.settled && customers.length > 0;
  const footer = batches.running ? (
    <JobProgress label={t('import.running')} {...batches.progress} />
  ) : (
    <>
      <Banner
        tone="bad"
        message={batches.error && t('import.interrupted', { reason: batches.error })}
      />
      {ready && problemRows > 0 && (
        <Banner tone="warning" message={t('problems.skipped', { count: problemRows })} />
      )}
      <ButtonRow
        buttons={[
          { label: t('common:action.cancel'), variant: 'secondary', onPress: file.clear },
          {
            label: ready ? t('import.start', { count: customers.length }) : t('import.title'),
            disabled: !ready,
            onPress: () => importAll(customers),
          },
        ]}
      />
    </>
  );
  const summary = <ImportSummary preview={preview} unit={branch} />;
  return (
    <Page key="review" title={t('import.title')} subtitle={branch.name} footer={footer}>
      {batches.running ? (
        summary
      ) : (
        <SpreadsheetReview
          file={file}
          labels={t('customerField', { returnObjects: true })}
          columnsHint={t('columns.suggested')}
        >
          {summary}
        </SpreadsheetReview>
      )}
    </Page>
  );
}

export default function ImportScreen(): ReactNode {
  const { t } = useTranslation('spreadsheets');
  // Held here, so that choosing another branch in another tab cannot drop the PINs.
  const slips = useSlips();
  if (slips.open) {
    return (
      <Page title={t('import.page')}>
        <IssuedSlips slips={slips} />
      </Page>
    );
  }
  return (
    <ForOneBranch title={t('import.page')} meanwhile={<ExportCard />}>
      {branch => <BranchImport key={branch.id} branch={branch} onSlips={slips.start} />}
    </ForOneBranch>
  );
}
