import {
  type BillingChange,
  type Customer,
  customerEditRequest,
  serviceStatus,
  type StatusCause,
} from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Choice } from '../../../components/choice';
import { DetailRow } from '../../../components/detail-row';
import { Field } from '../../../components/field';
import { Loaded } from '../../../components/states';
import { showToast } from '../../../components/toast';
import { Checkbox } from '../../../components/toggles';
import { type FieldBinding, useForm } from '../../../hooks/use-form';
import { useRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { serviceApi } from '../../../store/service-api';
import { customersApi } from '../../../store/staff-customers-api';
import { FormDialog } from '../parts/form-dialog';
import { CauseSelect, causesFor } from '../service/cause-select';
import { useHoldsText } from '../service/use-holds-text';

type Days = BillingChange['charges'];

const sum = (days: Days): number => days.reduce((total, { amount }) => total + amount, 0);

function DayRows({ days, bill }: { days: Days; bill: BillingChange }): ReactNode {
  const format = useFormat();
  return days.map(({ periodStart, periodEnd, amount }) => (
    <DetailRow
      key={periodStart}
      label={`${format.day(periodStart, 'short')} – ${format.day(periodEnd)}`}
      value={format.money(amount, bill)}
    />
  ));
}

function Reconnecting({ bill }: { bill: BillingChange }): ReactNode {
  const { t } = useTranslation('staff');
  const amount = useFormat().money(bill.total, bill);
  if (!bill.total) return <Banner message={t('status.billsNothing')} />;
  return (
    <>
      <Banner tone="warning" message={t('status.bills', { amount })} />
      <DayRows days={bill.charges} bill={bill} />
    </>
  );
}

function CuttingOff({
  bill,
  tick,
}: {
  bill: BillingChange;
  tick: FieldBinding<boolean>;
}): ReactNode {
  const { t } = useTranslation('service');
  const format = useFormat();
  const { charges, credits } = bill;
  const amountOf = (days: Days): { amount: string } => ({ amount: format.money(sum(days), bill) });
  return (
    <>
      {sum(credits) > 0 ? (
        <Checkbox
          label={t('status.creditAmount', amountOf(credits))}
          detail={t('status.creditDaysHint')}
          {...tick}
        />
      ) : (
        <Banner message={t('status.creditsNothing')} />
      )}
      {tick.value && <DayRows days={credits} bill={bill} />}
      {charges.length > 0 && (
        <Banner tone="warning" message={t('status.billsEarlier', amountOf(charges))} />
      )}
      <DayRows days={charges} bill={bill} />
    </>
  );
}

interface StatusDialogProps {
  customer: Customer;
  onClose: () => void;
}

export function StatusDialog({ customer, onClose }: StatusDialogProps): ReactNode {
  const { t } = useTranslation(['staff', 'common', 'service']);
  const holdsText = useHoldsText();
  const [edit] = customersApi.useEditCustomerMutation();
  const { id, serviceStatus: was } = customer;
  const standing = useRead(serviceApi.endpoints.standing, id).data;
  const resuming = useRead(customersApi.endpoints.reconnection, id, { skip: was !== 'cut_off' });
  const stopping = useRead(serviceApi.endpoints.cutOff, id, { skip: was === 'cut_off' });
  const bill = was === 'cut_off' ? resuming : stopping;
  const [opened] = useState(was);
  const form = useForm({
    defaults: {
      serviceStatus: was,
      statusCause: null as StatusCause | null,
      creditUnusedDays: true,
      reason: '',
    },
    schema: customerEditRequest,
    toInput: ({ reason, ...values }) => ({
      ...values,
      statusCause: cause,
      reason: reason.trim() || undefined,
      expected: { serviceStatus: was },
    }),
    problems: () => ({
      statusCause: status !== 'active' && !cause ? { key: 'required' } : undefined,
    }),
    async onSubmit(input) {
      // Enter in the reason field submits too.
      if (!ready) return;
      await edit({ id, ...input }).unwrap();
      showToast(t(switched ? 'status.changed' : 'saved'));
      onClose();
    },
  });

  const status: Customer['serviceStatus'] = form.values.serviceStatus;
  const switched: boolean = status !== was;
  const likely = switched && standing?.arrears ? 'unpaid' : null;
  const cause: StatusCause | undefined = [form.values.statusCause, customer.statusCause, likely]
    .map(wanted => causesFor(status).find(offered => offered === wanted))
    .find(Boolean);
  const bills = switched && (was === 'cut_off' || status === 'cut_off');
  const ready: boolean = switched ? !bills || bill.fresh : (cause ?? null) !== customer.statusCause;
  const forDebt = switched && cause === 'unpaid' && standing;
  const title = t('status.title');
  return (
    <FormDialog {...{ title, form, onClose }} submitLabel={title} disabled={!ready}>
      {was !== opened && (
        <Banner
          tone="warning"
          message={t('service:status.meanwhile', { status: t(`common:serviceStatus.${was}`) })}
        />
      )}
      <Choice
        hideLabel
        label={t('field.serviceStatus')}
        options={serviceStatus.options.map(value => ({
          value,
          label: t(`common:serviceStatus.${value}`),
          detail: t(`status.effect.${value}`),
        }))}
        {...form.field('serviceStatus')}
      />
      <CauseSelect status={status} {...form.field('statusCause')} value={cause} />
      {forDebt && (
        <Banner
          tone="warning"
          message={standing.arrears ? holdsText(standing) : t('service:status.nothingLate')}
        />
      )}
      {bills && (
        <Loaded read={bill}>
          {data =>
            was === 'cut_off' ? (
              <Reconnecting bill={data} />
            ) : (
              <CuttingOff bill={data} tick={form.field('creditUnusedDays')} />
            )
          }
        </Loaded>
      )}
      <Field label={t('status.reason')} {...form.field('reason')} />
    </FormDialog>
  );
}
