import type { Branch, Claim, PaymentDetail, UnclaimedDeposit } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Dialog } from '../../../components/dialog';
import { Column, Row } from '../../../components/layout';
import { showToast } from '../../../components/toast';
import { Checkbox } from '../../../components/toggles';
import { useRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { statementsApi } from '../../../store/statements-api';
import { space } from '../../../theme/theme';
import { allParts, type OtherPart, readSplit } from '../counter/other-parts';
import { SplitParts, useSplitProblem } from '../counter/split-parts';
import { type Action, useAction } from '../spreadsheets/use-action';
import { CustomerFinder } from './customer-finder';
import { DepositLine } from './deposit-line';
import { SameMoney } from './same-money';

interface DepositDialogProps {
  branch: Branch;
  deposit: UnclaimedDeposit;
  /** Whether the deposit is set aside now. */
  aside: boolean;
  onClose: () => void;
}

/** Runs one of the dialog's actions, then closes it and shows the outcome that the action worded. */
type Settle = (name: string, work: () => Promise<string>) => void;

function useSettle(onClose: () => void): [Settle, Action] {
  const action = useAction();
  const settle: Settle = (name, work) =>
    action.run(name, async () => {
      const outcome = await work();
      onClose();
      showToast(outcome);
    });
  return [settle, action];
}

/** A deposit that the bank took back. The one thing to do is to say that it did not. */
export function ReturnedDialog({ branch, deposit, onClose }: DepositDialogProps): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const [settle, action] = useSettle(onClose);
  const [rule] = statementsApi.useRuleOnReturnMutation();
  const undo = async (): Promise<string> => {
    await rule({ id: deposit.id, returned: false }).unwrap();
    return t('deposit.wasPutBack');
  };
  return (
    <Dialog open title={t('returned.title')} onClose={onClose}>
      <DepositLine deposit={deposit} unit={branch} />
      <Banner tone="warning" message={t('returned.about')} />
      <Banner tone="bad" message={action.error} />
      <Button
        variant="secondary"
        label={t('returned.undo')}
        busy={action.busy === 'undo'}
        onPress={() => settle('undo', undo)}
      />
    </Dialog>
  );
}

/** Settles an unclaimed deposit: as customers' new transfers, as one already recorded, or as nobody's. */
export function DepositDialog({ branch, deposit, aside, onClose }: DepositDialogProps): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const format = useFormat();
  const splitProblem = useSplitProblem();
  const [settle, action] = useSettle(onClose);
  const { id, remaining, candidates, suggestedCustomerId, caution } = deposit;
  const [customer, setCustomer] = useState(suggestedCustomerId ? candidates[0] : undefined);
  const [others, setOthers] = useState<OtherPart[]>([]);
  const [separate, setSeparate] = useState(false);
  const [record] = statementsApi.useRecordDepositMutation();
  const [share] = statementsApi.useSplitDepositMutation();
  const [assign] = statementsApi.useAssignDepositMutation();
  const [setAside] = statementsApi.useSetDepositAsideMutation();
  const [rule] = statementsApi.useRuleOnReturnMutation();
  const customerIds = customer ? [customer.customerId, ...others.map(one => one.customer.id)] : [];
  const like = useRead(statementsApi.endpoints.depositClaims, { id, customerIds }).data;
  const elsewhere = deposit.creditedElsewhere || like?.inOtherBranch;
  const doubted = Boolean(like?.items.length || elsewhere);
  const split = readSplit(others, branch);
  const problem = customer && splitProblem(split, remaining, customer.name);
  const amount = format.money(remaining, branch);

  const credited = ({ customerName: name, amount: paid }: PaymentDetail): string =>
    t('deposit.credited', { amount: format.money(paid, branch), name });
  async function credit(customerId: string): Promise<string> {
    if (others.length === 0)
      return credited(await record({ id, customerId, separate, amount: remaining }).unwrap());
    await share({ id, separate, parts: allParts(customerId, remaining, split) }).unwrap();
    return t('deposit.shared', { amount, number: others.length + 1 });
  }
  async function match({ id: paymentId, status }: Claim): Promise<string> {
    const payment = await assign({ id, paymentId, expectedStatus: status }).unwrap();
    return status === 'pending' ? credited(payment) : t('deposit.matched');
  }
  async function shelve(): Promise<string> {
    await setAside({ id, aside: !aside }).unwrap();
    return t(aside ? 'deposit.wasPutBack' : 'deposit.wasSetAside');
  }
  async function markReturned(): Promise<string> {
    await rule({ id, returned: true }).unwrap();
    return t('returned.marked');
  }

  const minor = (name: string, label: string, work: () => Promise<string>): ReactNode => (
    <Button
      compact
      variant="plain"
      label={label}
      busy={action.busy === name}
      onPress={() => settle(name, work)}
    />
  );
  const footer = (
    <Column gap={space.xs}>
      <Banner tone="bad" message={action.error} />
      <Button
        label={t(others.length ? 'deposit.share' : 'deposit.record', { amount })}
        disabled={!customer || Boolean(problem) || (doubted && !separate)}
        busy={action.busy === 'record'}
        onPress={() => customer && settle('record', () => credit(customer.customerId))}
      />
      <Row wrap gap={0} style={{ justifyContent: 'center' }}>
        {minor('aside', t(aside ? 'deposit.putBack' : 'deposit.setAside'), shelve)}
        {remaining === deposit.amount && minor('returned', t('returned.mark'), markReturned)}
      </Row>
    </Column>
  );
  const aboutSuggestion = caution && !doubted && (!customer || customer === candidates[0]);
  return (
    <Dialog open title={t('deposit.title')} onClose={onClose} footer={footer}>
      <DepositLine deposit={deposit} unit={branch} />
      {remaining < deposit.amount && <Banner message={t('deposit.remains', { amount })} />}
      {deposit.otherBranch && <Banner tone="warning" message={t('deposit.otherBranchHint')} />}
      <CustomerFinder
        {...{ branch, candidates }}
        value={customer}
        onChange={chosen => {
          setCustomer(chosen);
          setSeparate(false);
        }}
      />
      {aboutSuggestion && <Banner tone="warning" message={t(`caution.${caution}`)} />}
      {customer && (
        <SplitParts
          payer={{ id: customer.customerId, name: customer.name }}
          total={remaining}
          unit={branch}
          value={others}
          onChange={next => {
            if (next.length !== others.length) setSeparate(false);
            setOthers(next);
          }}
          error={problem}
        />
      )}
      {elsewhere && <Banner tone="warning" message={t('deposit.elsewhere')} />}
      <SameMoney
        claims={like?.items ?? []}
        remaining={remaining}
        unit={branch}
        busy={action.busy}
        onMatch={claim => settle(claim.id, () => match(claim))}
      />
      {doubted && customer && (
        <Checkbox label={t('deposit.separate')} value={separate} onChange={setSeparate} />
      )}
    </Dialog>
  );
}
