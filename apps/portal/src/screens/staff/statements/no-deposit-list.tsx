import { type Branch, MATCHING } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/paged-list';
import { Pill } from '../../../components/pill';
import { Select } from '../../../components/select';
import { usePagedRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { statementsApi } from '../../../store/statements-api';
import { useStaffNavigation } from '../routes';
import { ClaimList } from './claim-list';
import { MoneyCard } from './money-card';

const PENDING = -1;
const AGES = [0, MATCHING.daysAfter, MATCHING.doubtDays];

interface ListProps {
  branch: Branch;
  header: ReactNode;
}

function UnbackedList({ branch, header, days }: ListProps & { days: number }): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const format = useFormat();
  const navigation = useStaffNavigation();
  const transfers = usePagedRead(statementsApi.endpoints.unbacked, { branchId: branch.id, days });
  return (
    <PagedList
      read={transfers}
      header={header}
      empty={{ icon: 'check', title: t('empty.unbacked'), message: t('empty.unbackedHint') }}
      renderItem={({ id, customerName, amount, transferDate, bankReference, covered }) => (
        <MoneyCard
          title={customerName}
          amount={format.money(amount, branch)}
          note={[format.day(transferDate), bankReference].filter(Boolean).join(' · ')}
          pill={
            <Pill
              tone={covered ? 'bad' : 'quiet'}
              label={t(covered ? 'standing.missing' : 'standing.awaited')}
            />
          }
          onPress={() => navigation.navigate('Payment', { id })}
        />
      )}
    />
  );
}

/** Transfers that no bank line backs: those that wait for review, or those approved some days ago. */
export function NoDepositList({ branch, header: above }: ListProps): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const [days, setDays] = useState(PENDING);
  const header = (
    <>
      {above}
      <Select
        hideLabel
        label={t('statements.show')}
        options={[
          { value: PENDING, label: t('filter.pending') },
          ...AGES.map(value => ({
            value,
            label: value ? t('filter.approvedAgo', { number: value }) : t('filter.approved'),
          })),
        ]}
        value={days}
        onChange={setDays}
      />
    </>
  );
  if (days === PENDING) return <ClaimList {...{ branch, header }} match="none" />;
  return <UnbackedList {...{ branch, header, days }} />;
}
