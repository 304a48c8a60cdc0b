import {
  type Customer,
  customerEditRequest,
  type BillingChange,
  serviceStatus,
} from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Choice } from '../../../components/choice';
import { DetailRow } from '../../../components/detail-row';
import { Field } from '../../../components/field';
import { Loaded } from '../../../components/states';
import { showToast } from '../../../components/toast';
import { useForm } from '../../../hooks/use-form';
import { useRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { customersApi } from '../../../store/staff-customers-api';
import { FormDialog } from '../parts/form-dialog';

function Charges({ bill }: { bill: BillingChange }): ReactNode {
  const { t } = useTranslation('staff');
  const format = useFormat();
  if (!bill.total) return <Banner message={t('status.billsNothing')} />;
  return (
    <>
      <Banner
        tone="warning"
        message={t('status.bills', { amount: format.money(bill.total, bill) })}
      />
      {bill.charges.map(({ periodStart, periodEnd, amount }) => (
        <DetailRow
          key={periodStart}
          label={`${format.day(periodStart, 'short')} – ${format.day(periodEnd)}`}
          value={format.money(amount, bill)}
        />
      ))}
    </>
  );
}

interface StatusDialogProps {
  customer: Customer;
  onClose: () => void;
}

export function StatusDialog({ customer, onClose }: StatusDialogProps): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const [edit] = customersApi.useEditCustomerMutation();
  const cutOff = customer.serviceStatus === 'cut_off';
  const bill = useRead(customersApi.endpoints.reconnection, customer.id, { skip: !cutOff });
  const form = useForm({
    defaults: { serviceStatus: customer.serviceStatus, reason: '' },
    schema: customerEditRequest,
    toInput: values => ({ ...values, reason: values.reason.trim() || undefined }),
    async onSubmit(input) {
      // Enter in the reason field submits too.
      if (!ready) return;
      await edit({ id: customer.id, ...input }).unwrap();
      showToast(t('status.changed'));
      onClose();
    },
  });
  const changed = form.values.serviceStatus !== customer.serviceStatus;
  const ready: boolean = changed && (!cutOff || bill.fresh);
  const title = t('status.title');
  return (
    <FormDialog {...{ title, form, onClose }} submitLabel={title} disabled={!ready}>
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
      {changed && cutOff && <Loaded read={bill}>{data => <Charges bill={data} />}</Loaded>}
      <Field label={t('status.reason')} {...form.field('reason')} />
    </FormDialog>
  );
}
