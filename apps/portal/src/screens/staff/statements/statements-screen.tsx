import type { Branch } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Column, Row } from '../../../components/layout';
import { Page } from '../../../components/page';
import { Empty, Loaded } from '../../../components/states';
import { Text } from '../../../components/text';
import { useRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { statementsApi } from '../../../store/statements-api';
import { useStaffNavigation } from '../routes';
import { ForOneBranch, WorkingBranchSelect } from '../spreadsheets/one-branch';
import { BankAlertsBanner } from './bank-alerts-banner';
import { ClaimList } from './claim-list';
import { ApproveMatches, RecordSure } from './confirm-all';
import { CountTabs } from './count-tabs';
import { DepositList } from './deposit-list';
import { NoDepositList } from './no-deposit-list';

const LISTS = ['exact', 'none', 'deposits'] as const;

function BranchStatements({ branch }: { branch: Branch }): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const format = useFormat();
  const navigation = useStaffNavigation();
  const read = useRead(
    statementsApi.endpoints.reconciliation,
    { branchId: branch.id },
    { costly: true },
  );
  const [chosen, setList] = useState<(typeof LISTS)[number]>();
  const upload = {
    icon: 'upload',
    label: t('upload.open'),
    onPress: () => navigation.navigate('StatementUpload'),
  } as const;

  const page = { title: t('statements.title'), read };
  const { data } = read;
  if (!data?.statementsThrough) {
    return (
      <Page {...page}>
        <WorkingBranchSelect />
        <Loaded read={read}>
          {() => (
            <Empty
              icon="file-text"
              title={t('statements.none')}
              message={t('statements.noneHint')}
              action={{ ...upload, variant: 'primary' }}
            />
          )}
        </Loaded>
      </Page>
    );
  }

  // The first tab with something to confirm opens, and stays open once that is done.
  const list = chosen ?? (data.matches.length === 0 && data.sure.length > 0 ? 'deposits' : 'exact');
  if (!chosen && read.fresh) setList(list);
  const counts = {
    exact: data.matches.length,
    none: data.unmatchedClaims,
    deposits: data.unclaimedDeposits,
  };
  const header = (
    <>
      <WorkingBranchSelect />
      <BankAlertsBanner />
      <Row>
        <Column grow>
          <Text variant="detail" tone="quiet">
            {t('statements.through', { day: format.day(data.statementsThrough) })}
          </Text>
        </Column>
        <Button compact variant="secondary" {...upload} label={t('upload.short')} />
      </Row>
      <CountTabs
        options={LISTS.map(value => ({
          value,
          label: t(`list.${value}`),
          count: counts[value],
        }))}
        value={list}
        onChange={setList}
      />
    </>
  );
  const Footer = list === 'deposits' ? RecordSure : ApproveMatches;
  return (
    <Page {...page} scroll={false} footer={<Footer branch={branch} reconciliation={data} />}>
      {list === 'exact' && <ClaimList {...{ branch, header }} match="exact" />}
      {list === 'none' && <NoDepositList {...{ branch, header }} />}
      {list === 'deposits' && <DepositList {...{ branch, header }} />}
    </Page>
  );
}

export default function StatementsScreen(): ReactNode {
  const { t } = useTranslation('spreadsheets');
  return (
    <ForOneBranch title={t('statements.title')}>
      {branch => <BranchStatements key={branch.id} branch={branch} />}
    </ForOneBranch>
  );
}
