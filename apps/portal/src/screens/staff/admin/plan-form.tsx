import {
  amountToText,
  type Branch,
  type Currency,
  type Plan,
  planCreateRequest,
  planEditRequest,
} from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/detail-row';
import { Field } from '../../../components/field';
import { Switch } from '../../../components/toggles';
import { adminApi } from '../../../store/staff-admin-api';
import { useLikelyBranch } from '../branch-choice';
import { BranchSelect } from '../parts/branch-select';
import { typedAmount, typedNumber } from '../parts/typed-values';
import { useRecordForm } from '../parts/use-record-form';
import { RecordForm, useRecordSaved } from './record-directory';

interface PlanFormProps {
  plan: Plan | undefined;
  branches: Branch[];
}

export function PlanForm({ plan, branches }: PlanFormProps): ReactNode {
  const { t } = useTranslation('staff');
  const [create] = adminApi.useCreatePlanMutation();
  const [edit] = adminApi.useEditPlanMutation();
  const likely = useLikelyBranch(branches);
  const defaults = {
    branchId: plan?.branchId ?? likely?.id ?? null,
    name: plan?.name ?? '',
    speedMbps: plan ? String(plan.speedMbps) : '',
    monthlyPrice: plan ? amountToText(plan.monthlyPrice, plan.currencyDigits) : '',
    active: plan?.active ?? true,
  };
  const branchOf = (values: typeof defaults): Branch | undefined =>
    branches.find(branch => branch.id === values.branchId);
  const priceOf = (values: typeof defaults): ReturnType<typeof typedAmount> => {
    const unit: Currency | undefined = plan ?? branchOf(values);
    return typedAmount(values.monthlyPrice, unit?.currencyDigits ?? 2);
  };
  const form = useRecordForm({
    defaults,
    toInput: values => ({
      ...values,
      speedMbps: typedNumber(values.speedMbps),
      monthlyPrice: priceOf(values).amount,
    }),
    problems: values => ({ monthlyPrice: priceOf(values).problem }),
    create: { schema: planCreateRequest, send: input => create(input).unwrap() },
    edit: plan && {
      schema: planEditRequest,
      send: changes => edit({ id: plan.id, ...changes }).unwrap(),
    },
    onSaved: useRecordSaved(),
  });
  const branch = branchOf(form.values);
  return (
    <RecordForm title={plan?.name ?? t('plans.new')} form={form}>
      {plan ? (
        <DetailRow label={t('field.branchId')} value={branch?.name} />
      ) : (
        <BranchSelect branches={branches} {...form.field('branchId')} />
      )}
      <Field label={t('field.name')} {...form.field('name')} />
      <Field label={t('field.speedMbps')} inputMode="numeric" {...form.field('speedMbps')} />
      <Field
        label={`${t('field.monthlyPrice')}${branch ? ` (${branch.currency})` : ''}`}
        hint={plan && t('plans.priceHint')}
        inputMode="decimal"
        {...form.field('monthlyPrice')}
      />
      {plan && (
        <Switch
          label={t('field.active')}
          detail={t('plans.activeHint')}
          {...form.field('active')}
        />
      )}
    </RecordForm>
  );
}
