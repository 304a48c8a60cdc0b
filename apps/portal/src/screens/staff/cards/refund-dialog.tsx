import { amountToText, type CardRefund, cardRefundRequest, type Currency } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Dialog } from '../../../components/dialog';
import { Field } from '../../../components/field';
import { Text } from '../../../components/text';
import { showToast } from '../../../components/toast';
import { useForm } from '../../../hooks/use-form';
import { useFormat } from '../../../i18n/format';
import { cardDeskApi } from '../../../store/card-desk-api';
import { FormDialog } from '../parts/form-dialog';
import { typedAmount } from '../parts/typed-values';

/**
 * Taken when the dialog opens and never refreshed, so that pressing again after a lost reply is the
 * same request, and a colleague's refund meanwhile is refused.
 */
export interface RefundOffer {
  how: 'send' | 'record';
  paymentId: string;
  unit: Currency;
  amount: number;
  refundedBefore: number;
  reason?: string;
}

export function RefundDialog({
  offer,
  onClose,
}: {
  offer: RefundOffer;
  onClose: () => void;
}): ReactNode {
  const { how, paymentId: id, unit, refundedBefore } = offer;
  const { t } = useTranslation(['cardDesk', 'staff', 'common']);
  const format = useFormat();
  const [send] = cardDeskApi.useSendCardRefundMutation();
  const [record] = cardDeskApi.useRecordCardRefundMutation();
  const [setback, setSetback] = useState<CardRefund>();
  const typed = (text: string): ReturnType<typeof typedAmount> =>
    typedAmount(text, unit.currencyDigits);
  const form = useForm({
    defaults: {
      amount: amountToText(offer.amount, unit.currencyDigits),
      reason: offer.reason ?? '',
    },
    schema: cardRefundRequest,
    toInput: values => ({ ...values, amount: typed(values.amount).amount, refundedBefore }),
    problems: ({ amount }) => ({ amount: typed(amount).problem }),
    async onSubmit(input) {
      const refund = await (how === 'send' ? send : record)({ id, ...input }).unwrap();
      if (refund.status === 'unknown' || refund.status === 'not_made') return setSetback(refund);
      showToast(t(`refunds.outcome.${refund.status}`));
      onClose();
    },
  });
  const title = t(`refunds.${how}`);

  if (setback) {
    const refused = setback.status === 'not_made';
    const footer = <Button label={t('common:action.close')} onPress={onClose} />;
    return (
      <Dialog open {...{ title, footer, onClose }}>
        <Banner
          tone={refused ? 'bad' : 'warning'}
          message={
            refused
              ? t('refunds.refused', { reason: setback.cancelReason })
              : t('refunds.outcome.unknown')
          }
        />
      </Dialog>
    );
  }
  const { amount } = typed(form.values.amount);
  const label = amount ? t(`refunds.${how}Amount`, { amount: format.money(amount, unit) }) : title;
  return (
    <FormDialog submitLabel={label} danger={how === 'send'} {...{ title, form, onClose }}>
      <Text tone="quiet">{t(`refunds.${how}Effect`)}</Text>
      <Field
        label={`${t('staff:field.amount')} (${unit.currency})`}
        hint={t('refunds.most', { amount: format.money(offer.amount, unit) })}
        inputMode="decimal"
        {...form.field('amount')}
      />
      <Field autoFocus label={t('staff:field.reason')} {...form.field('reason')} />
    </FormDialog>
  );
}
