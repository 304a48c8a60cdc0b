import { type Invoice, invoiceVoidRequest } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '../../../components/choice';
import { Field } from '../../../components/field';
import { Text } from '../../../components/text';
import { useForm } from '../../../hooks/use-form';
import { billingApi } from '../../../store/staff-billing-api';
import { FormDialog } from '../parts/form-dialog';

const FATES = ['waive', 'again'] as const;

export function VoidInvoiceDialog({
  invoice,
  onClose,
}: {
  invoice: Invoice;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['staff', 'credits']);
  const [send] = billingApi.useVoidInvoiceMutation();
  const { id, number, periodStart, creditedFrom } = invoice;
  const form = useForm({
    defaults: { reason: '', days: 'waive' as (typeof FATES)[number] },
    schema: invoiceVoidRequest,
    toInput: ({ reason, days }) => ({ reason, billAgain: days === 'again' }),
    onSubmit: request =>
      send({ id, ...request })
        .unwrap()
        .then(onClose),
  });
  return (
    <FormDialog
      danger
      title={t('invoice.voidTitle', { number })}
      submitLabel={t('invoice.void')}
      {...{ form, onClose }}
    >
      <Text tone="quiet">{t('invoice.voidEffect')}</Text>
      <Field label={t('field.reason')} {...form.field('reason')} />
      {periodStart && creditedFrom !== periodStart && (
        <Choice
          label={t('credits:voiding.days')}
          options={FATES.map(value => ({
            value,
            label: t(`credits:voiding.${value}`),
            detail: t(`credits:voiding.${value}Hint`),
          }))}
          {...form.field('days')}
        />
      )}
    </FormDialog>
  );
}
