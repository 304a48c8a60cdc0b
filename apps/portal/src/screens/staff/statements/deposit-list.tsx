import type { Branch, DepositListState, UnclaimedDeposit } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/paged-list';
import { Pill } from '../../../components/pill';
import { Select } from '../../../components/select';
import { Text } from '../../../components/text';
import { usePagedRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { statementsApi } from '../../../store/statements-api';
import { DepositDialog, ReturnedDialog } from './deposit-dialog';
import { MoneyCard } from './money-card';
import { useClueText } from './use-clue-text';

const STATES = ['open', 'sure', 'aside', 'returned'] as const;

const LOOKS = {
  returned: { tone: 'bad' },
  sure: { tone: 'good', icon: 'check' },
  sameMoney: { tone: 'warning', icon: 'alert-triangle' },
  otherBranch: { tone: 'quiet' },
  likely: { tone: 'brand' },
} as const;

function standingOf(deposit: UnclaimedDeposit): keyof typeof LOOKS | undefined {
  const { returnedOn, sure, mentioned, caution, creditedElsewhere, otherBranch } = deposit;
  if (returnedOn) return 'returned';
  if (sure) return 'sure';
  if (otherBranch) return 'otherBranch';
  if (mentioned || creditedElsewhere || caution === 'same_money') return 'sameMoney';
  return deposit.suggestedCustomerId ? 'likely' : undefined;
}

interface DepositCardProps {
  branch: Branch;
  deposit: UnclaimedDeposit;
  onPress: () => void;
}

function DepositCard({ branch, deposit, onPress }: DepositCardProps): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const format = useFormat();
  const clueText = useClueText();
  const { day, amount, remaining, text, candidates, suggestedCustomerId, returnedOn } = deposit;
  const likely = suggestedCustomerId ? candidates[0] : undefined;
  const standing = standingOf(deposit);
  const why = likely
    ? clueText(likely)
    : candidates.length > 1 && t('deposit.several', { number: candidates.length });
  const part = !returnedOn && remaining < amount;
  return (
    <MoneyCard
      title={likely?.name ?? format.day(day)}
      amount={format.money(part ? remaining : amount, branch)}
      note={likely ? `${format.day(day)} · ${text}` : text}
      pill={standing && <Pill label={t(`standing.${standing}`)} {...LOOKS[standing]} />}
      onPress={onPress}
    >
      {[
        why,
        part && t('deposit.partOf', { amount: format.money(amount, branch) }),
        returnedOn && t('returned.on', { day: format.day(returnedOn) }),
      ].map(
        line =>
          line && (
            <Text key={line} variant="caption">
              {line}
            </Text>
          ),
      )}
    </MoneyCard>
  );
}

/** Deposits that nobody claimed, each with its likely customer, or those set aside or returned. */
export function DepositList({ branch, header }: { branch: Branch; header: ReactNode }): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const [state, setState] = useState<DepositListState>('open');
  const [opened, setOpened] = useState<UnclaimedDeposit>();
  const deposits = usePagedRead(
    statementsApi.endpoints.deposits,
    { branchId: branch.id, state },
    { costly: true },
  );
  const Opened = opened?.returnedOn ? ReturnedDialog : DepositDialog;
  return (
    <>
      <PagedList
        read={deposits}
        header={
          <>
            {header}
            <Select
              hideLabel
              label={t('statements.show')}
              options={STATES.map(value => ({ value, label: t(`filter.${value}`) }))}
              value={state}
              onChange={setState}
            />
          </>
        }
        empty={{ icon: 'check', title: t(`empty.${state}`), message: t(`empty.${state}Hint`) }}
        renderItem={deposit => (
          <DepositCard {...{ branch, deposit }} onPress={() => setOpened(deposit)} />
        )}
      />
      {opened && (
        <Opened
          branch={branch}
          aside={state === 'aside'}
          // If a colleague uses part of it meanwhile, the dialog follows the list.
          deposit={deposits.data?.find(({ id }) => id === opened.id) ?? opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
