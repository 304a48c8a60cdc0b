import {
  type Branch,
  type CreditBatch,
  creditBatchKind,
  creditBatchRequest,
  type CreditBatchRequest,
} from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Choice } from '../../../components/choice';
import { useConfirm } from '../../../components/confirm';
import { Field } from '../../../components/field';
import { showToast } from '../../../components/toast';
import { useForm } from '../../../hooks/use-form';
import { useFormat } from '../../../i18n/format';
import { randomId } from '../../../platform/random-id';
import { creditsApi } from '../../../store/credits-api';
import { useBranches, useBranchId } from '../branch-choice';
import { BranchSelect } from '../parts/branch-select';
import { FormScreen, PageOnceLoaded } from '../parts/form-screen';
import { typedAmount } from '../parts/typed-values';
import { useStaffNavigation } from '../routes';

function CreditManyForm({ branches }: { branches: Branch[] }): ReactNode {
  const { t } = useTranslation(['credits', 'staff']);
  const format = useFormat();
  const confirm = useConfirm();
  const navigation = useStaffNavigation();
  const [preview, previewed] = creditsApi.usePreviewCreditBatchMutation();
  const [give] = creditsApi.useGiveCreditBatchMutation();
  // One batch for as long as the form is open, so that sending it again credits nobody twice.
  const [batchId] = useState(randomId);
  const chosenBranch = useBranchId() ?? (branches.length === 1 ? branches[0]?.id : undefined);
  const branchOf = (id: string | null): Branch | undefined =>
    branches.find(branch => branch.id === id);
  const typed = (values: {
    amount: string;
    branchId: string | null;
  }): ReturnType<typeof typedAmount> =>
    typedAmount(values.amount, branchOf(values.branchId)?.currencyDigits ?? 2);
  const figures = (batch: CreditBatch): { count: number; total: string } => ({
    count: batch.customers,
    total: format.money(batch.total, batch),
  });
  const form = useForm({
    defaults: {
      branchId: chosenBranch ?? null,
      sector: '',
      kind: 'each' as CreditBatchRequest['kind'],
      amount: '',
      reason: '',
    },
    schema: creditBatchRequest,
    toInput: values => ({ ...values, batchId, amount: typed(values).amount }),
    problems: values => ({ amount: typed(values).problem }),
    async onSubmit(batch) {
      const { branchId, sector, kind, amount } = batch;
      const planned = await preview({ branchId, sector, kind, amount }).unwrap();
      if (planned.customers === 0) return;
      const question = { title: t('many.title'), message: t('many.question', figures(planned)) };
      if (!(await confirm({ ...question, confirmLabel: t('give.title') }))) return;
      showToast(t('many.done', figures(await give(batch).unwrap())));
      navigation.goBack();
    },
  });
  const { kind, branchId } = form.values;
  const currency = branchOf(branchId)?.currency;
  return (
    <FormScreen
      title={t('many.title')}
      subtitle={t('many.subtitle')}
      form={form}
      submitLabel={t('many.submit')}
    >
      <BranchSelect branches={branches} {...form.field('branchId')} />
      <Field label={t('many.sector')} hint={t('many.sectorHint')} {...form.field('sector')} />
      <Choice
        label={t('many.kind')}
        options={creditBatchKind.options.map(value => ({
          value,
          label: t(`many.${value}`),
          detail: t(`many.${value}Hint`),
        }))}
        {...form.field('kind')}
      />
      <Field
        label={t(`many.amount.${kind}`) + (currency ? ` (${currency})` : '')}
        inputMode="decimal"
        {...form.field('amount')}
      />
      <Field
        label={t('staff:field.reason')}
        hint={t('give.reasonHint')}
        {...form.field('reason')}
      />
      {previewed.data?.customers === 0 && <Banner tone="warning" message={t('many.nobody')} />}
    </FormScreen>
  );
}

export default function CreditManyScreen(): ReactNode {
  const title = useTranslation('credits').t('many.title');
  return (
    <PageOnceLoaded title={title} read={useBranches()}>
      {branches => <CreditManyForm branches={branches} />}
    </PageOnceLoaded>
  );
}
