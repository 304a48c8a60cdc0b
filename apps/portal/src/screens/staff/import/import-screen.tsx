import { type Branch, SPREADSHEET_LIMITS } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { ButtonRow } from '../../../components/button';
import { Page } from '../../../components/page';
import { importApi } from '../../../store/import-api';
import { ChooseFileCard } from '../spreadsheets/choose-file-card';
import { JobProgress } from '../spreadsheets/job-progress';
import { ForOneBranch, WorkingBranchSelect } from '../spreadsheets/one-branch';
import { SpreadsheetReview } from '../spreadsheets/spreadsheet-review';
import { useSpreadsheetFile } from '../spreadsheets/use-spreadsheet-file';
import { ExportCard } from './export-card';
import { ChangesCard, DoubtsCard } from './import-questions';
import { ImportSummary } from './import-summary';
import { IssuedSlips } from './issued-slips';
import { SlipsCard } from './slips-card';
import { useImportChoices } from './use-import-choices';
import { type RunOutcome, useImportRun } from './use-import-run';
import { useSlips } from './use-slips';

function Outcome({ imported, updated, skipped }: RunOutcome): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const done = [
    imported > 0 && t('import.done', { count: imported }),
    updated > 0 && t('import.updated', { count: updated }),
  ];
  const names = skipped.map(({ name, message }) => `${name}: ${message}`);
  return (
    <>
      <Banner tone="good" message={done.filter(Boolean).join(' ')} />
      {skipped.length > 0 && (
        <Banner
          tone="warning"
          message={[t('import.notUpdated', { count: skipped.length }), ...names].join('\n')}
        />
      )}
    </>
  );
}

function BranchImport({
  branch,
  onSlips,
}: {
  branch: Branch;
  onSlips: (ids: string[]) => void;
}): ReactNode {
  const { t } = useTranslation(['spreadsheets', 'common']);
  const run = useImportRun(branch.id);
  const [read] = importApi.usePreviewImportMutation();
  const file = useSpreadsheetFile(branch.id, upload => read(upload).unwrap());
  const choices = useImportChoices(file.current?.preview);
  const { outcome } = run;

  if (!file.current) {
    const slips = <SlipsCard branchId={branch.id} onStart={onSlips} />;
    return (
      <Page key="start" title={t('import.page')}>
        <WorkingBranchSelect />
        {outcome && <Outcome {...outcome} />}
        {outcome && slips}
        <ChooseFileCard
          title={t('import.title')}
          about={t('import.about')}
          maxRows={SPREADSHEET_LIMITS.customerRows}
          file={file}
        />
        {!outcome && slips}
        <ExportCard branchId={branch.id} />
      </Page>
    );
  }

  const { preview } = file.current;
  const { problemRows } = preview;
  const { customers, updates, unanswered } = choices;
  const work = [
    customers.length > 0 && t('import.start', { count: customers.length }),
    updates.length > 0 && t('import.update', { count: updates.length }),
  ].filter(Boolean);
  const ready = file.settled && work.length > 0;
  const footer = run.running ? (
    <JobProgress label={t('import.running')} {...run.progress} />
  ) : (
    <>
      <Banner tone="bad" message={run.error && t('import.interrupted', { reason: run.error })} />
      {ready && problemRows > 0 && (
        <Banner tone="warning" message={t('problems.skipped', { count: problemRows })} />
      )}
      {ready && unanswered > 0 && (
        <Banner tone="warning" message={t('doubts.unanswered', { count: unanswered })} />
      )}
      <ButtonRow
        buttons={[
          { label: t('common:action.cancel'), variant: 'secondary', onPress: file.clear },
          {
            label: ready ? work.join(' · ') : t('import.title'),
            disabled: !ready,
            onPress: async () => (await run.start(choices)) && file.clear(),
          },
        ]}
      />
    </>
  );
  const summary = <ImportSummary preview={preview} customers={customers} unit={branch} />;
  return (
    <Page key="review" title={t('import.title')} subtitle={branch.name} footer={footer}>
      {run.running ? (
        summary
      ) : (
        <SpreadsheetReview
          file={file}
          labels={t('customerField', { returnObjects: true })}
          columnsHint={t('columns.suggested')}
        >
          {summary}
          <DoubtsCard doubts={preview.doubts} unit={branch} choices={choices} />
          <ChangesCard changed={preview.changed} choices={choices} />
        </SpreadsheetReview>
      )}
    </Page>
  );
}

export default function ImportScreen(): ReactNode {
  const { t } = useTranslation('spreadsheets');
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
