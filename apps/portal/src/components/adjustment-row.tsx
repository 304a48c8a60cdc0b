import type { Adjustment, InvoiceDetail } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/format';
import { Card } from './card';
import { ListRow } from './list-row';
import { Pill } from './pill';

interface AdjustmentRowProps {
  adjustment: Omit<Adjustment, 'method'>;
  onPress?: () => void;
}

/** A credit or a refund. */
export function AdjustmentRow({ adjustment, onPress }: AdjustmentRowProps): ReactNode {
  const { t } = useTranslation('credits');
  const format = useFormat();
  const { kind, periodStart, periodEnd, cancelledAt } = adjustment;
  const days =
    periodStart && periodEnd && `${format.day(periodStart, 'short')} – ${format.day(periodEnd)}`;
  const facts = [
    days ?? format.day(adjustment.createdOn),
    adjustment.reason,
    adjustment.cancelReason,
  ];
  return (
    <ListRow
      icon={kind === 'refund' ? 'corner-up-left' : 'gift'}
      tone={cancelledAt || kind === 'refund' ? 'quiet' : 'good'}
      title={`${t(`kind.${kind}`)} · ${format.money(adjustment.amount, adjustment)}`}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={cancelledAt ? <Pill tone="quiet" label={t('cancelled')} /> : undefined}
      onPress={onPress}
    />
  );
}

/** What credit other than payments paid of an invoice. */
export function CreditApplied({ invoice }: { invoice: InvoiceDetail }): ReactNode {
  const { t } = useTranslation('credits');
  if (invoice.credits.length === 0) return null;
  return (
    <Card title={t('paidHere')}>
      {invoice.credits.map(({ source, appliedAmount, ...credit }) =>
        source === 'payment' ? null : (
          <AdjustmentRow
            key={credit.id}
            adjustment={{ ...credit, kind: source, amount: appliedAmount }}
          />
        ),
      )}
    </Card>
  );
}
