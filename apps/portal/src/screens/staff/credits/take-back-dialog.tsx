import { type Adjustment, reasonRequest } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/field';
import { Text } from '../../../components/text';
import { showToast } from '../../../components/toast';
import { Checkbox } from '../../../components/toggles';
import { useForm } from '../../../hooks/use-form';
import { useFormat } from '../../../i18n/format';
import { creditsApi } from '../../../store/credits-api';
import { FormDialog } from '../parts/form-dialog';

/** Unused days are undone by reconnecting, and a card's refund is its processor's. */
export function canTakeBack({ kind, method, cancelledAt }: Adjustment, owner: boolean): boolean {
  if (cancelledAt || kind === 'unused_days') return false;
  return kind !== 'refund' || (owner && method !== 'card');
}

export function TakeBackDialog({
  adjustment,
  onClose,
}: {
  adjustment: Adjustment;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['credits', 'staff']);
  const amount = useFormat().money(adjustment.amount, adjustment);
  const [cancelCredit] = creditsApi.useCancelCreditMutation();
  const [cancelBatch] = creditsApi.useCancelCreditBatchMutation();
  const [cancelRefund] = creditsApi.useCancelRefundMutation();
  const { id, batchId } = adjustment;
  const kind = adjustment.kind === 'refund' ? 'refund' : 'credit';
  const form = useForm({
    defaults: { reason: '', wholeBatch: false },
    schema: reasonRequest,
    async onSubmit({ reason }, { wholeBatch }) {
      if (wholeBatch && batchId) {
        const { customers: count } = await cancelBatch({ id: batchId, reason }).unwrap();
        if (count > 0) showToast(t('cancel.batchLeft', { count }));
      } else {
        await (kind === 'refund' ? cancelRefund : cancelCredit)({ id, reason }).unwrap();
      }
      onClose();
    },
  });
  const title = t(`cancel.${kind}`);
  return (
    <FormDialog danger submitLabel={title} {...{ title, form, onClose }}>
      <Text tone="quiet">{t(`cancel.${kind}Effect`, { amount })}</Text>
      <Field
        label={t('staff:field.reason')}
        hint={t('give.reasonHint')}
        {...form.field('reason')}
      />
      {batchId && <Checkbox label={t('cancel.batch')} {...form.field('wholeBatch')} />}
    </FormDialog>
  );
}
