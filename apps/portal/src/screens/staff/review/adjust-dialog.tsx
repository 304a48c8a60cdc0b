import { type ApproveRequest, approveRequest, type Payment, reasonRequest } from '@portal/contract';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/detail-row';
import { Field } from '../../../components/field';
import { useForm } from '../../../hooks/use-form';
import { useFormat } from '../../../i18n/format';
import { type FooterQuestion, FormDialog } from '../parts/form-dialog';
import { typedAmount } from '../parts/typed-values';

/** The call takes both as optional, and this form needs both. */
const adjustment = reasonRequest.extend({
  receivedAmount: approveRequest.shape.receivedAmount.unwrap().unwrap(),
});

interface AdjustDialogProps {
  payment: Payment;
  approve: (request: ApproveRequest) => Promise<void>;
  onClose: () => void;
}

/** Approves what the bank received, where that is not what the customer claimed. */
export function AdjustDialog({ payment, approve, onClose }: AdjustDialogProps): ReactNode {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const claimed = payment.claimedAmount;
  const read = (text: string): ReturnType<typeof typedAmount> =>
    typedAmount(text, payment.currencyDigits);
  const money = (amount: number): string => format.money(amount, payment);
  const [questioned, setQuestioned] = useState<number>();
  const confirmed = useRef<number>(undefined);

  const form = useForm({
    defaults: { receivedAmount: '', reason: '' },
    schema: adjustment,
    toInput: values => ({ ...values, receivedAmount: read(values.receivedAmount).amount }),
    problems({ receivedAmount }) {
      const { amount, problem } = read(receivedAmount);
      return { receivedAmount: amount === claimed ? t('adjust.same') : problem };
    },
    async onSubmit(request) {
      const amount = request.receivedAmount;
      if (amount > claimed && amount !== confirmed.current) return setQuestioned(amount);
      await approve(request);
      onClose();
    },
  });

  const typed = read(form.values.receivedAmount).amount;
  const question: FooterQuestion | undefined =
    typed === questioned
      ? {
          message: t('adjust.above', { amount: money(typed), claimed: money(claimed) }),
          confirmLabel: t('adjust.confirm', { amount: money(typed) }),
          onAnswer(agreed) {
            setQuestioned(undefined);
            if (!agreed) return;
            confirmed.current = typed;
            form.submit();
          },
        }
      : undefined;
  const dirty = !form.submitting && Object.values(form.values).some(Boolean);
  return (
    <FormDialog
      {...{ question, onClose }}
      form={{ ...form, dirty }}
      title={t('adjust.title')}
      submitLabel={typed ? t('adjust.approve', { amount: money(typed) }) : t('review.approve')}
    >
      <DetailRow label={t('payment.claimed')} value={money(claimed)} />
      <Field
        label={`${t('adjust.received')} (${payment.currency})`}
        inputMode="decimal"
        autoFocus
        {...form.field('receivedAmount')}
      />
      <Field label={t('field.reason')} hint={t('adjust.reasonHint')} {...form.field('reason')} />
    </FormDialog>
  );
}
