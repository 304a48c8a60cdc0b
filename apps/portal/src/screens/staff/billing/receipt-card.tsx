import { groupCode, type PaymentDetail, type Receipt, receiptVoidRequest } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Choice } from '../../../components/choice';
import { CopyButton } from '../../../components/copy-button';
import { DetailRow } from '../../../components/detail-row';
import { Field } from '../../../components/field';
import { Pill } from '../../../components/pill';
import { showToast } from '../../../components/toast';
import { useForm } from '../../../hooks/use-form';
import { billingApi } from '../../../store/staff-billing-api';
import { space } from '../../../theme/theme';
import { useIsOwner } from '../admin/owner-only';
import { ReceiptActions } from '../counter/receipt-actions';
import { usePrint } from '../counter/use-print';
import { FormDialog } from '../parts/form-dialog';

const OUTCOMES = ['replace', 'reverse'] as const;

function VoidDialog({ receipt, onClose }: { receipt: Receipt; onClose: () => void }): ReactNode {
  const { t } = useTranslation('staff');
  const [voidReceipt] = billingApi.useVoidReceiptMutation();
  const form = useForm({
    defaults: { outcome: null as (typeof OUTCOMES)[number] | null, reason: '' },
    schema: receiptVoidRequest,
    toInput: ({ outcome, reason }) => ({ reason, reversePayment: outcome === 'reverse' }),
    problems: ({ outcome }) => ({ outcome: outcome ? undefined : t('receipt.chooseOutcome') }),
    async onSubmit(input) {
      await voidReceipt({ id: receipt.id, ...input }).unwrap();
      showToast(t(input.reversePayment ? 'receipt.reversed' : 'receipt.replaced'));
      onClose();
    },
  });
  return (
    <FormDialog
      danger
      {...{ form, onClose }}
      title={t('receipt.voidTitle', { number: receipt.number })}
      submitLabel={t('receipt.void')}
    >
      <Choice
        label={t('receipt.outcome')}
        options={OUTCOMES.map(value => ({
          value,
          label: t(`receipt.${value}`),
          detail: t(`receipt.${value}Hint`),
        }))}
        {...form.field('outcome')}
      />
      <Field label={t('field.reason')} {...form.field('reason')} />
    </FormDialog>
  );
}

interface ReceiptCardProps {
  payment: PaymentDetail;
  receipt: Receipt;
}

export function ReceiptCard({ payment, receipt }: ReceiptCardProps): ReactNode {
  const { t } = useTranslation('staff');
  const owner = useIsOwner();
  // The dialog keeps the receipt that it was opened for, even if a refresh brings its replacement.
  const [voiding, setVoiding] = useState<Receipt>();
  const printer = usePrint([receipt.id]);
  const code = groupCode(receipt.verificationCode);
  return (
    <Card
      title={t('receipt.title')}
      gap={space.m}
      action={receipt.voided && <Pill tone="bad" label={t('field.voided')} />}
    >
      <DetailRow label={t('field.number')} value={receipt.number} />
      <DetailRow label={t('receipt.code')} value={code}>
        <CopyButton label={t('receipt.code')} value={code} />
      </DetailRow>
      <ReceiptActions {...{ payment, receipt, printer }} />
      {owner && !receipt.voided && (
        <Button variant="danger" label={t('receipt.void')} onPress={() => setVoiding(receipt)} />
      )}
      {voiding && <VoidDialog receipt={voiding} onClose={() => setVoiding(undefined)} />}
    </Card>
  );
}
