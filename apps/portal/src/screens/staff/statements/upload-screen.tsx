import { type Branch, TABLE_LIMITS } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Page } from '../../../components/page';
import { showToast } from '../../../components/toast';
import { tablesApi } from '../../../store/tables-api';
import { useStaffNavigation } from '../routes';
import { ChooseFileCard } from '../tables/choose-file-card';
import { ForOneBranch } from '../tables/one-branch';
import { TableReview } from '../tables/table-review';
import { useAction } from '../tables/use-action';
import { useTableFile } from '../tables/use-table-file';
import { EarlierUploads } from './earlier-uploads';
import { StatementSummary } from './statement-summary';

function BranchUpload({ branch }: { branch: Branch }): ReactNode {
  const { t } = useTranslation('tables');
  const navigation = useStaffNavigation();
  const action = useAction();
  const [read] = tablesApi.usePreviewStatementMutation();
  const [store] = tablesApi.useUploadStatementMutation();
  const file = useTableFile(branch.id, upload => read(upload).unwrap());
  const page = { title: t('upload.open'), subtitle: branch.name };

  if (!file.current) {
    return (
      <Page {...page}>
        <ChooseFileCard
          title={t('upload.title')}
          about={t('upload.about')}
          maxRows={TABLE_LIMITS.statementRows}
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
      <TableReview
        file={file}
        labels={t('statementField', { returnObjects: true })}
        columnsHint={t(preview.remembered ? 'columns.remembered' : 'columns.toRemember')}
      >
        <StatementSummary preview={preview} unit={branch} />
      </TableReview>
    </Page>
  );
}

export default function UploadScreen(): ReactNode {
  const { t } = useTranslation('tables');
  return (
    <ForOneBranch title={t('upload.open')}>
      {branch => <BranchUpload key={branch.id} branch={branch} />}
    </ForOneBranch>
  );
}
