import { type Customer, customerEditRequest, type Day } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/text';
import { showToast } from '../../../components/toast';
import { Checkbox } from '../../../components/toggles';
import { useForm } from '../../../hooks/use-form';
import { customersApi } from '../../../store/staff-customers-api';
import { DayField } from '../parts/day-field';
import { FormDialog } from '../parts/form-dialog';

export function PromiseDialog({
  customer,
  onClose,
}: {
  customer: Customer;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['service', 'staff', 'common']);
  const [edit] = customersApi.useEditCustomerMutation();
  const { id, promisedDate } = customer;
  const form = useForm({
    defaults: { promisedDate: (promisedDate ?? '') as Day | '', withdrawn: false },
    schema: customerEditRequest,
    toInput: values => ({
      promisedDate: values.withdrawn ? null : values.promisedDate,
      expected: { promisedDate },
    }),
    async onSubmit(input) {
      await edit({ id, ...input }).unwrap();
      showToast(t('staff:saved'));
      onClose();
    },
  });
  return (
    <FormDialog
      {...{ form, onClose }}
      title={t('promise.title')}
      submitLabel={t('common:action.save')}
    >
      <Text tone="quiet">{t('promise.effect')}</Text>
      {!form.values.withdrawn && (
        <DayField label={t('promise.day')} {...form.field('promisedDate')} />
      )}
      {promisedDate && <Checkbox label={t('promise.remove')} {...form.field('withdrawn')} />}
    </FormDialog>
  );
}
