import type { Branch, CheckedClaim } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/paged-list';
import { usePagedRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { statementsApi } from '../../../store/statements-api';
import { useStaffNavigation } from '../routes';
import { DepositLine } from './deposit-line';
import { MoneyCard } from './money-card';
import { VerdictPill } from './verdict-pill';

interface ClaimListProps {
  branch: Branch;
  match: 'exact' | 'none';
  header: ReactNode;
}

/** Pending transfers with an exact match, or without one. Each opens in the review screen. */
export function ClaimList({ branch, match, header }: ClaimListProps): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const format = useFormat();
  const navigation = useStaffNavigation();
  const claims = usePagedRead(statementsApi.endpoints.checkedClaims, {
    branchId: branch.id,
    match,
  });
  const card = (claim: CheckedClaim) => (
    <MoneyCard
      title={claim.customerName}
      amount={format.money(claim.amount, branch)}
      note={`${format.day(claim.transferDate)} · ${claim.bankReference}`}
      pill={!claim.exact && <VerdictPill findings={claim} />}
      onPress={() => navigation.navigate('ReviewItem', { id: claim.id })}
    >
      {claim.exact && <DepositLine deposit={claim.exact} unit={branch} />}
    </MoneyCard>
  );
  return (
    <PagedList
      read={claims}
      header={header}
      renderItem={card}
      empty={{ icon: 'check', title: t(`empty.${match}`), message: t(`empty.${match}Hint`) }}
    />
  );
}
