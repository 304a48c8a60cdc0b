import {
  amountToText,
  type Branch,
  type Customer,
  type Day,
  dayAt,
  invoiceCreateRequest,
} from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '../../../components/choice';
import { Field } from '../../../components/field';
import { showToast } from '../../../components/toast';
import { useForm } from '../../../hooks/use-form';
import { useRead } from '../../../hooks/use-read';
import { billingApi } from '../../../store/staff-billing-api';
import { customersApi } from '../../../store/staff-customers-api';
import { useBranches } from '../branch-choice';
import { DayField } from '../parts/day-field';
import { FormScreen, PageOnceLoaded } from '../parts/form-screen';
import { typedAmount } from '../parts/typed-values';
import { type StaffScreenProps, useStaffNavigation } from '../routes';

const KINDS = ['service', 'extra'] as const;
type Kind = (typeof KINDS)[number];

function IssueForm({ customer, branch }: { customer: Customer; branch?: Branch }): ReactNode {
  const { t } = useTranslation('staff');
  const navigation = useStaffNavigation();
  const [issue] = billingApi.useIssueInvoiceMutation();
  const digits = customer.currencyDigits;
  const form = useForm({
    defaults: {
      kind: null as Kind | null,
      periodStart: '' as Day | '',
      periodEnd: '' as Day | '',
      description: '',
      amount: '',
      dueDate: (branch ? dayAt(Date.now(), branch.utcOffsetMinutes) : '') as Day | '',
    },
    schema: invoiceCreateRequest,
    toInput: ({ kind, periodStart, periodEnd, description, amount, dueDate }) => ({
      customerId: customer.id,
      amount: typedAmount(amount, digits).amount,
      dueDate,
      ...(kind === 'service' && { periodStart, periodEnd }),
      ...(kind === 'extra' && { description }),
    }),
    problems: ({ kind, amount }) => ({
      kind: kind ? undefined : t('issue.chooseKind'),
      amount: typedAmount(amount, digits).problem,
    }),
    async onSubmit(input) {
      const { number } = await issue(input).unwrap();
      showToast(t('issue.done', { number }));
      navigation.goBack();
    },
  });
  const { kind, amount } = form.values;
  const chooseKind = (chosen: Kind): void => {
    form.set('kind', chosen);
    if (chosen === 'service' && !amount)
      form.set('amount', amountToText(customer.monthlyPrice ?? customer.plan.monthlyPrice, digits));
  };
  const title = t('issue.title');
  return (
    <FormScreen {...{ title, form }} subtitle={customer.name} submitLabel={title}>
      <Choice
        label={t('issue.kind')}
        options={KINDS.map(value => ({
          value,
          label: t(`issue.${value}`),
          detail: t(`issue.${value}Hint`),
        }))}
        {...form.field('kind')}
        onChange={chooseKind}
      />
      {kind === 'service' && (
        <>
          <DayField label={t('field.periodStart')} {...form.field('periodStart')} />
          <DayField label={t('field.periodEnd')} {...form.field('periodEnd')} />
        </>
      )}
      {kind === 'extra' && (
        <Field
          label={t('field.description')}
          hint={t('issue.descriptionHint')}
          {...form.field('description')}
        />
      )}
      <Field
        label={`${t('field.amount')} (${customer.currency})`}
        inputMode="decimal"
        {...form.field('amount')}
      />
      <DayField label={t('field.dueDate')} {...form.field('dueDate')} />
    </FormScreen>
  );
}

export default function IssueInvoiceScreen({ route }: StaffScreenProps<'IssueInvoice'>): ReactNode {
  const title = useTranslation('staff').t('issue.title');
  const read = useRead(customersApi.endpoints.customer, route.params.id);
  const branches = useBranches();
  return (
    <PageOnceLoaded title={title} read={branches}>
      {all => (
        <PageOnceLoaded title={title} read={read}>
          {customer => (
            <IssueForm
              customer={customer}
              branch={all.find(({ id }) => id === customer.branchId)}
            />
          )}
        </PageOnceLoaded>
      )}
    </PageOnceLoaded>
  );
}
