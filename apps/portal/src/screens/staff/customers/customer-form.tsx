import {
  type Branch,
  type Customer,
  customerCreateRequest,
  customerEditRequest,
  type Day,
  type NewCustomer,
  serviceStatus,
  type ServiceStatus,
  type StatusCause,
} from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/field';
import { Select } from '../../../components/select';
import { showToast } from '../../../components/toast';
import type { FieldBinding } from '../../../hooks/use-form';
import { usePagedRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { adminApi } from '../../../store/staff-admin-api';
import { customersApi } from '../../../store/staff-customers-api';
import { useLikelyBranch } from '../branch-choice';
import { BranchSelect } from '../parts/branch-select';
import { DayField } from '../parts/day-field';
import { FormScreen } from '../parts/form-screen';
import { typedNumber } from '../parts/typed-values';
import { useEveryPage } from '../parts/use-every-page';
import { useRecordForm } from '../parts/use-record-form';
import { useStaffNavigation } from '../routes';
import { CauseSelect } from '../service/cause-select';

interface PlanSelectProps extends FieldBinding<string | null> {
  branchId: string | null;
  /** Stays on offer even when it has been deactivated. */
  currentId: string | undefined;
}

function PlanSelect({ branchId, currentId, ...field }: PlanSelectProps): ReactNode {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const plans = useEveryPage(
    usePagedRead(adminApi.endpoints.plans, { branchId: branchId ?? '' }, { skip: !branchId }),
  );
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

interface CustomerFormProps {
  title: string;
  branches: Branch[];
  customer?: Customer;
  onCreated?: (customer: NewCustomer) => void;
}

export function CustomerForm(props: CustomerFormProps): ReactNode {
  const { title, branches, customer, onCreated } = props;
  const { t } = useTranslation(['staff', 'common']);
  const navigation = useStaffNavigation();
  const [create] = customersApi.useCreateCustomerMutation();
  const [edit] = customersApi.useEditCustomerMutation();
  const likely = useLikelyBranch(branches);
  const form = useRecordForm({
    defaults: {
      name: customer?.name ?? '',
      phone: customer?.phone ?? '',
      branchId: customer?.branchId ?? likely?.id ?? null,
      planId: customer?.planId ?? null,
      dueDay: customer ? String(customer.dueDay) : '',
      firstDueDate: '' as Day | '',
      serviceStatus: 'active' as ServiceStatus,
      statusCause: 'not_installed' as StatusCause,
    },
    toInput: values => ({
      ...values,
      dueDay: typedNumber(values.dueDay),
      firstDueDate: values.firstDueDate || undefined,
    }),
    create: {
      schema: customerCreateRequest,
      send: input => create(input).unwrap().then(onCreated),
    },
    edit: customer && {
      schema: customerEditRequest,
      send: changes => edit({ id: customer.id, ...changes }).unwrap(),
    },
    onSaved() {
      if (!customer) return;
      showToast(t('saved'));
      navigation.goBack();
    },
  });
  const { branchId } = form.values;
  const moveTo = (chosen: string): void => {
    if (chosen !== branchId) form.set('planId', null);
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
      <PlanSelect branchId={branchId} currentId={customer?.planId} {...form.field('planId')} />
      <Field
        label={t('field.dueDay')}
        hint={t(customer ? 'customer.dueDayChange' : 'customer.dueDayHint')}
        inputMode="numeric"
        {...form.field('dueDay')}
      />
      {!customer && (
        <>
          <DayField
            label={t('field.firstDueDate')}
            hint={t('customer.firstDueHint')}
            {...form.field('firstDueDate')}
          />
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
    </FormScreen>
  );
}
