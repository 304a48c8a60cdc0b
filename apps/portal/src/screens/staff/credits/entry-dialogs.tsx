import { amountToText, creditRequest, type Customer, refundRequest } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '../../../components/choice';
import { Field } from '../../../components/field';
import { Text } from '../../../components/text';
import { showToast } from '../../../components/toast';
import { type FieldBinding, type FormOptions, useForm } from '../../../hooks/use-form';
import { useFormat } from '../../../i18n/format';
import { creditsApi } from '../../../store/credits-api';
import { FormDialog } from '../parts/form-dialog';
import { typedAmount } from '../parts/typed-values';

interface EntryDialogProps {
  customer: Customer;
  onClose: () => void;
}

type Entry = { amount: string; reason: string };

/** The options of a form that sends a typed amount for one customer. */
function entryOptions({
  id,
  currencyDigits,
}: Customer): Pick<FormOptions<Entry, unknown>, 'toInput' | 'problems'> {
  return {
    toInput: values => ({
      ...values,
      customerId: id,
      amount: typedAmount(values.amount, currencyDigits).amount,
    }),
    problems: ({ amount }) => ({ amount: typedAmount(amount, currencyDigits).problem }),
  };
}

function EntryFields({
  currency,
  field,
}: {
  currency: string;
  field: (name: keyof Entry) => FieldBinding<string>;
}): ReactNode {
  const { t } = useTranslation(['staff', 'credits']);
  return (
    <>
      <Field
        label={`${t('field.amount')} (${currency})`}
        inputMode="decimal"
        {...field('amount')}
      />
      <Field label={t('field.reason')} hint={t('credits:give.reasonHint')} {...field('reason')} />
    </>
  );
}

export function GiveCreditDialog({ customer, onClose }: EntryDialogProps): ReactNode {
  const { t } = useTranslation('credits');
  const format = useFormat();
  const [give] = creditsApi.useGiveCreditMutation();
  const form = useForm({
    ...entryOptions(customer),
    defaults: { amount: '', reason: '' },
    schema: creditRequest,
    async onSubmit(input) {
      const { amount } = await give(input).unwrap();
      showToast(t('give.done', { amount: format.money(amount, customer) }));
      onClose();
    },
  });
  return (
    <FormDialog title={t('give.title')} submitLabel={t('give.title')} {...{ form, onClose }}>
      <Text tone="quiet">{t('give.effect', { name: customer.name })}</Text>
      <EntryFields currency={customer.currency} field={form.field} />
    </FormDialog>
  );
}

const METHODS = ['cash', 'transfer', 'terminal'] as const;

export function RefundDialog({ customer, onClose }: EntryDialogProps): ReactNode {
  const { t } = useTranslation(['credits', 'common']);
  const format = useFormat();
  const [record] = creditsApi.useRecordRefundMutation();
  const credit = Math.max(0, -customer.balance);
  const form = useForm({
    ...entryOptions(customer),
    defaults: {
      amount: amountToText(credit, customer.currencyDigits),
      reason: '',
      method: 'cash' as (typeof METHODS)[number],
    },
    schema: refundRequest,
    async onSubmit(input) {
      const { amount } = await record(input).unwrap();
      showToast(t('refund.done', { amount: format.money(amount, customer) }));
      onClose();
    },
  });
  return (
    <FormDialog title={t('refund.title')} submitLabel={t('refund.submit')} {...{ form, onClose }}>
      <Text tone="quiet">
        {t('refund.effect', { name: customer.name, amount: format.money(credit, customer) })}
      </Text>
      <EntryFields currency={customer.currency} field={form.field} />
      <Choice
        label={t('refund.method')}
        options={METHODS.map(value => ({ value, label: t(`common:method.${value}`) }))}
        {...form.field('method')}
      />
    </FormDialog>
  );
}
