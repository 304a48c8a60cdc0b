import { type Branch, SPREADSHEET_LIMITS } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Choice } from '../../../components/choice';
import { Page } from '../../../components/page';
import { Loaded } from '../../../components/states';
import { showToast } from '../../../components/toast';
import { useRead } from '../../../hooks/use-read';
import { statementsApi } from '../../../store/statements-api';
import { useStaffNavigation } from '../routes';
import { ChooseFileCard } from '../spreadsheets/choose-file-card';
import { ForOneBranch } from '../spreadsheets/one-branch';
import { SpreadsheetReview } from '../spreadsheets/spreadsheet-review';
import { useAction } from '../spreadsheets/use-action';
import { useSpreadsheetFile } from '../spreadsheets/use-spreadsheet-file';
import { AccountsCard } from './accounts-card';
import { EarlierUploads } from './earlier-uploads';
import { StatementSummary } from './statement-summary';

function BranchUpload({ branch }: { branch: Branch }): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const navigation = useStaffNavigation();
  const action = useAction();
  const [read] = statementsApi.usePreviewStatementMutation();
  const [store] = statementsApi.useUploadStatementMutation();
  const accounts = useRead(statementsApi.endpoints.bankAccounts, { branchId: branch.id });
  const open = accounts.data?.items.filter(({ active }) => active) ?? [];
  const [chosenId, setChosenId] = useState<string>();
  const account = open.length === 1 ? open[0] : open.find(({ id }) => id === chosenId);
  const accountId = account?.id;
  const file = useSpreadsheetFile(branch.id, upload => read({ ...upload, accountId }).unwrap());
  const subtitle = [branch.name, open.length > 1 && account?.name].filter(Boolean).join(' · ');
  const page = { title: t('upload.open'), subtitle };

  if (!file.current) {
    return (
      <Page {...page}>
        <Loaded read={accounts}>
          {({ items }) => (
            <>
              {open.length > 1 && (
                <Choice
                  label={t('accounts.which')}
                  options={open.map(({ id, name, number }) => ({
                    value: id,
                    label: name,
                    detail: number ?? undefined,
                  }))}
                  value={accountId}
                  onChange={setChosenId}
                />
              )}
              {(account || open.length === 0) && (
                <ChooseFileCard
                  title={t('upload.title')}
                  about={t('upload.about')}
                  maxRows={SPREADSHEET_LIMITS.statementRows}
                  file={file}
                />
              )}
              <EarlierUploads branchId={branch.id} accounts={items} />
              <AccountsCard branch={branch} accounts={items} />
            </>
          )}
        </Loaded>
      </Page>
    );
  }

  const { upload, preview } = file.current;
  const fresh = preview.deposits - preview.known;
  async function add(): Promise<void> {
    const skipProblems = preview.problemRows > 0;
    const { added } = await store({ ...upload, accountId, skipProblems }).unwrap();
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
