import { type Branch, SPREADSHEET_LIMITS } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Page } from '../../../components/page';
import { showToast } from '../../../components/toast';
import { statementsApi } from '../../../store/statements-api';
import { useStaffNavigation } from '../routes';
import { ChooseFileCard } from '../spreadsheets/choose-file-card';
import { ForOneBranch } from '../spreadsheets/one-branch';
import { SpreadsheetReview } from '../spreadsheets/spreadsheet-review';
import { useAction } from '../spreadsheets/use-action';
import { useSpreadsheetFile } from '../spreadsheets/use-spreadsheet-file';
import { EarlierUploads } from './earlier-uploads';
import { StatementSummary } from './statement-summary';

function BranchUpload({ branch }: { branch: Branch }): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const navigation = useStaffNavigation();
  const action = useAction();
  const [read] = statementsApi.usePreviewStatementMutation();
  const [store] = statementsApi.useUploadStatementMutation();
  const file = useSpreadsheetFile(branch.id, upload => read(upload).unwrap());
  const page = { title: t('upload.open'), subtitle: branch.name };

  if (!file.current) {
    return (
      <Page {...page}>
        <ChooseFileCard
          title={t('upload.title')}
          about={t('upload.about')}
          maxRows={SPREADSHEET_LIMITS.statementRows}
          file={file}
        />
        <EarlierUploads branchId={branch.id} />
      </Page>
    );
  }

  const { upload, preview } = file.current;
  const fresh = preview.deposits - preview.known;
  async function add(): Promise<void> {
    const { added } = await store({ ...upload, skipProblems: preview.problemRows > 0 }).unwrap();
    showToast(t('upload.added', { count: added }));
    navigation.popTo('Statements');
  }
  const footer = (
    <>
      <Banner tone="bad" message={action.error} />
      {preview.problemRows > 0 && (
        <Banner tone="warning" message={t('problems.skipped', { count: preview.problemRows })} />
      )}
      <Button
        label={file.settled && fresh > 0 ? t('upload.add', { count: fresh }) : t('upload.confirm')}
        disabled={!file.settled || preview.firstDay === null}
        busy={action.busy !== undefined}
        onPress={() => action.run('add', add)}
      />
    </>
  );
  return (
    <Page {...page} footer={footer}>
      <SpreadsheetReview
        file={file}
        labels={t('statementField', { returnObjects: true })}
        columnsHint={t(preview.remembered ? 'columns.remembered' : 'columns.toRemember')}
      >
        <StatementSummary preview={preview} unit={branch} />
      </SpreadsheetReview>
    </Page>
  );
}

export default function UploadScreen(): ReactNode {
  const { t } = useTranslation('spreadsheets');
  return (
    <ForOneBranch title={t('upload.open')}>
      {branch => <BranchUpload key={branch.id} branch={branch} />}
    </ForOneBranch>
  );
}
