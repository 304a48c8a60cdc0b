import type { Branch, UnclaimedDeposit } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/paged-list';
import { Pill } from '../../../components/pill';
import { Checkbox } from '../../../components/toggles';
import { usePagedRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { statementsApi } from '../../../store/statements-api';
import { DepositDialog } from './deposit-dialog';
import { MoneyCard } from './money-card';

/** Deposits that nobody claimed, or those that staff set aside. */
export function DepositList({ branch, header }: { branch: Branch; header: ReactNode }): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const format = useFormat();
  const [aside, setAside] = useState(false);
  const [opened, setOpened] = useState<UnclaimedDeposit>();
  const state = aside ? 'aside' : 'open';
  const deposits = usePagedRead(statementsApi.endpoints.deposits, { branchId: branch.id, state });
  return (
    <>
      <PagedList
        read={deposits}
        header={
          <>
            {header}
            <Checkbox label={t('deposit.showAside')} value={aside} onChange={setAside} />
          </>
        }
        empty={{ icon: 'check', title: t(`empty.${state}`), message: t(`empty.${state}Hint`) }}
        renderItem={deposit => (
          <MoneyCard
            title={format.day(deposit.day)}
            amount={format.money(deposit.amount, branch)}
            note={deposit.text}
            pill={deposit.mentioned && <Pill tone="warning" label={t('deposit.mentioned')} />}
            onPress={() => setOpened(deposit)}
          />
        )}
      />
      {opened && (
        <DepositDialog
          {...{ branch, aside }}
          deposit={opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
