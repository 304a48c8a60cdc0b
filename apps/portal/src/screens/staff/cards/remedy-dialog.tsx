import type { CardAlert } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';
import { ReverseDialog } from '../billing/reverse-dialog';
import { RefundDialog } from './refund-dialog';
import { SettleRefundDialog } from './settle-refund-dialog';

/** The one step that an alert offers, with its amount and reason filled in. */
export function RemedyDialog({
  alert: { kind, remedy, expected: unit, customerName },
  onClose,
}: {
  alert: CardAlert;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('cardDesk');
  const format = useFormat();
  if (!remedy || !unit) return null;
  const { action, id, amount, refundedBefore } = remedy;
  const reason = t(kind === 'late_capture' ? 'refunds.lateReason' : `alerts.kind.${kind}`);
  const facts = { amount: format.money(amount, unit), name: customerName ?? undefined };
  if (action === 'settle_refund')
    return <SettleRefundDialog id={id} amount={facts.amount} onClose={onClose} />;
  if (action === 'reverse')
    return <ReverseDialog payment={{ id, method: 'card' }} {...{ facts, reason, onClose }} />;
  const how = action === 'refund' ? 'send' : 'record';
  return (
    <RefundDialog
      offer={{ how, paymentId: id, unit, amount, refundedBefore, reason }}
      onClose={onClose}
    />
  );
}
