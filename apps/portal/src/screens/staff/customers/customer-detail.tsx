import { type Customer, LOCKED_UNTIL_RESET } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button, ButtonRow } from '../../../components/button';
import { Card } from '../../../components/card';
import { useConfirm } from '../../../components/confirm';
import { CopyButton } from '../../../components/copy-button';
import { DetailRow } from '../../../components/detail-row';
import { Dialog } from '../../../components/dialog';
import { Divider } from '../../../components/layout';
import { ServicePill } from '../../../components/status-pills';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import { useFormat } from '../../../i18n/format';
import { customersApi } from '../../../store/staff-customers-api';
import { useBalanceText } from '../parts/use-balance-text';
import { useStaffNavigation } from '../routes';
import { StandingCard } from '../service/standing-card';
import { CustomerLedger } from './customer-ledger';
import { NotesCard } from './notes-card';
import { type Credentials, SignInDetails } from './sign-in-details';
import { StatusDialog } from './status-dialog';
import { OPTIONAL_TEXTS } from './use-customer-form';

function Facts({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const balanceText = useBalanceText();
  const { code, plan, monthlyPrice, nextDueDate, overdue, lockedUntil } = customer;
  const due = nextDueDate && format.day(nextDueDate);
  return (
    <Card title={customer.name} action={<ServicePill status={customer.serviceStatus} />}>
      <DetailRow label={t('field.code')} value={code}>
        <CopyButton label={t('field.code')} value={code} />
      </DetailRow>
      <DetailRow label={t('field.legacyNumber')} value={customer.legacyNumber} />
      <DetailRow label={t('field.phone')} value={customer.phone} />
      {OPTIONAL_TEXTS.map(name => (
        <DetailRow key={name} label={t(`record.${name}`)} value={customer[name]} />
      ))}
      <DetailRow label={t('field.branchId')} value={customer.branchName} />
      <DetailRow
        label={t('field.planId')}
        value={`${plan.name} · ${format.money(plan.monthlyPrice, customer)}`}
      />
      <DetailRow
        label={t('record.ownPrice')}
        value={monthlyPrice === null ? null : format.money(monthlyPrice, customer)}
      />
      <DetailRow label={t('field.dueDay')} value={String(customer.dueDay)} />
      <DetailRow label={t('customer.statusSince')} value={format.day(customer.statusSince)} />
      <Divider />
      <DetailRow label={t('field.balance')} value={balanceText(customer.balance, customer)} />
      <DetailRow
        label={t(overdue ? 'customer.overdue' : 'customer.nextDue')}
        value={due}
        tone={overdue ? 'bad' : undefined}
      />
      {lockedUntil && (
        <Banner
          tone="warning"
          icon="lock"
          message={
            lockedUntil === LOCKED_UNTIL_RESET
              ? t('operations.lockedUntilReset')
              : t('customer.locked', { time: format.dateTime(lockedUntil) })
          }
        />
      )}
      {customer.mustChangePin && <Banner tone="quiet" message={t('customer.noOwnPin')} />}
    </Card>
  );
}

export function CustomerDetail({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const navigation = useStaffNavigation();
  const confirm = useConfirm();
  const [changingStatus, setChangingStatus] = useState(false);
  const [resetPin, pin] = customersApi.useResetPinMutation();
  // Kept with its own name and code, since the page beside the list can turn to another customer.
  const [issued, setIssued] = useState<Credentials>();
  useDiscardGuard(issued !== undefined);
  const { id, name, code } = customer;
  const askToResetPin = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('pin.resetTitle'),
      message: t('pin.resetMessage', { name }),
      confirmLabel: t('pin.reset'),
    });
    if (!agreed) return;
    const { data } = await resetPin({ id });
    if (!data) return;
    setIssued({ name, code, ...data });
    pin.reset();
  };
  const look = { variant: 'secondary', compact: true } as const;
  return (
    <>
      <Facts customer={customer} />
      <Button
        icon="plus"
        label={t('counter.title')}
        onPress={() => navigation.push('RecordPayment', { id })}
      />
      <ButtonRow
        buttons={[
          {
            ...look,
            icon: 'edit-2',
            label: t('customer.edit'),
            onPress: () => navigation.navigate('EditCustomer', { id }),
          },
          {
            ...look,
            icon: 'power',
            label: t('status.title'),
            onPress: () => setChangingStatus(true),
          },
          {
            ...look,
            icon: 'key',
            label: t('pin.reset'),
            busy: pin.isLoading,
            onPress: askToResetPin,
          },
          {
            ...look,
            icon: 'file-plus',
            label: t('issue.title'),
            onPress: () => navigation.navigate('IssueInvoice', { id }),
          },
        ]}
      />
      <Banner tone="bad" message={pin.error?.message} />
      <StandingCard customer={customer} />
      <NotesCard key={id} customerId={id} />
      <CustomerLedger customerId={id} />
      {changingStatus && (
        <StatusDialog customer={customer} onClose={() => setChangingStatus(false)} />
      )}
      {issued && (
        <Dialog
          open
          title={t('pin.newTitle')}
          footer={<Button label={t('common:action.done')} onPress={() => setIssued(undefined)} />}
        >
          <SignInDetails {...issued} />
        </Dialog>
      )}
    </>
  );
}
