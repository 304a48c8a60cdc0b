import { type Plan, serviceStatus } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/field';
import { Divider } from '../../../components/layout';
import type { Read } from '../../../components/read';
import { Select } from '../../../components/select';
import type { FieldBinding } from '../../../hooks/use-form';
import { useFormat } from '../../../i18n/format';
import { BranchSelect } from '../parts/branch-select';
import { DayField } from '../parts/day-field';
import { FormScreen } from '../parts/form-screen';
import { CauseSelect } from '../service/cause-select';
import { PlanChange } from './plan-change';
import { type CustomerFormOptions, OPTIONAL_TEXTS, useCustomerForm } from './use-customer-form';

interface PlanSelectProps extends FieldBinding<string | null> {
  plans: Read<Plan[]>;
  /** Stays on offer even when it has been deactivated. */
  currentId: string | undefined;
}

function PlanSelect({ plans, currentId, ...field }: PlanSelectProps): ReactNode {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const offered = plans.data?.filter(plan => plan.active || plan.id === currentId);
  return (
    <Select
      label={t('field.planId')}
      hint={offered?.length === 0 ? t('plans.needed') : plans.error?.message}
      disabled={!offered?.length}
      options={(offered ?? []).map(plan => ({
        value: plan.id,
        label: plan.name,
        detail: `${t('plans.speed', { speed: plan.speedMbps })} · ${format.money(plan.monthlyPrice, plan)}`,
      }))}
      {...field}
    />
  );
}

export function CustomerForm({
  title,
  ...options
}: CustomerFormOptions & { title: string }): ReactNode {
  const { branches, customer } = options;
  const { t } = useTranslation(['staff', 'common']);
  const { form, branch, plans, planChange } = useCustomerForm(options);
  const moveTo = (chosen: string): void => {
    if (chosen !== form.values.branchId) form.set('planId', null);
    // The same figure would be another price.
    if (branch && branches.find(({ id }) => id === chosen)?.currency !== branch.currency)
      form.set('monthlyPrice', '');
    form.set('branchId', chosen);
  };
  const submitLabel = customer ? t('common:action.save') : t('customers.create');
  return (
    <FormScreen {...{ title, form, submitLabel }}>
      <Field label={t('field.name')} autoCapitalize="words" {...form.field('name')} />
      <Field
        label={t('field.phone')}
        hint={t('optional')}
        inputMode="tel"
        {...form.field('phone')}
      />
      <BranchSelect branches={branches} {...form.field('branchId')} onChange={moveTo} />
      <PlanSelect plans={plans} currentId={customer?.planId} {...form.field('planId')} />
      <Field
        label={`${t('record.ownPrice')}${branch ? ` (${branch.currency})` : ''}`}
        hint={t('record.ownPriceHint')}
        inputMode="decimal"
        {...form.field('monthlyPrice')}
      />
      {planChange && <PlanChange bill={planChange} {...form.field('prorate')} />}
      <Field
        label={t('field.dueDay')}
        hint={t(customer ? 'customer.dueDayChange' : 'customer.dueDayHint')}
        inputMode="numeric"
        {...form.field('dueDay')}
      />
      {customer?.firstDueDate !== null && (
        <DayField
          label={t('field.firstDueDate')}
          hint={t(customer ? 'customer.firstDueChange' : 'customer.firstDueHint')}
          {...form.field('firstDueDate')}
        />
      )}
      {!customer && (
        <>
          <Select
            label={t('field.serviceStatus')}
            options={serviceStatus.options.map(value => ({
              value,
              label: t(`common:serviceStatus.${value}`),
            }))}
            {...form.field('serviceStatus')}
          />
          <CauseSelect status={form.values.serviceStatus} {...form.field('statusCause')} />
        </>
      )}
      <Divider />
      {OPTIONAL_TEXTS.map(name => (
        <Field
          key={name}
          label={t(`record.${name}`)}
          hint={t(`record.hint.${name}`)}
          autoCapitalize={name === 'routerUser' ? 'none' : 'words'}
          {...form.field(name)}
        />
      ))}
    </FormScreen>
  );
}
