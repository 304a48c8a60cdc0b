import type { PaymentDetail, Review } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { CopyButton } from '../../../components/copy-button';
import { DetailRow } from '../../../components/detail-row';
import { Row } from '../../../components/layout';
import { Pill } from '../../../components/pill';
import { PaymentPill, ServicePill } from '../../../components/status-pills';
import { Text } from '../../../components/text';
import { useFormat } from '../../../i18n/format';
import { useInvoiceTitle } from '../../../i18n/invoice-title';

const MATCH_LOOKS = {
  exact: { tone: 'good', icon: 'check' },
  under: { tone: 'warning', icon: 'arrow-down' },
  over: { tone: 'warning', icon: 'arrow-up' },
  none: { tone: 'warning', icon: 'alert-triangle' },
} as const;

/** What the customer says that they paid, beside what they owe. */
export function ClaimCard(props: { payment: PaymentDetail; review: Review }): ReactNode {
  const { payment, review } = props;
  const { t } = useTranslation('staff');
  const format = useFormat();
  const titleOf = useInvoiceTitle();
  const { transferDate, bankReference } = payment;
  const pending = payment.status === 'pending';
  const chosen = payment.invoices.filter(invoice => invoice.selected);
  const match = t(`review.match.${review.invoiceMatch}`, {
    count: chosen.length,
    amount: format.money(Math.abs(payment.amount - review.selectedRemaining), payment),
  });
  return (
    <Card title={payment.customerName} action={<ServicePill status={review.serviceStatus} />}>
      <Text variant="amount">
        {format.money(payment.amount, payment)}
        <Text variant="label" tone="quiet">{` ${payment.currency}`}</Text>
      </Text>
      <DetailRow label={t('field.transferDate')} value={transferDate && format.day(transferDate)} />
      {bankReference && (
        <DetailRow label={t('field.bankReference')} value={bankReference}>
          <CopyButton label={t('field.bankReference')} value={bankReference} />
        </DetailRow>
      )}
      {chosen.map(invoice => (
        <DetailRow
          key={invoice.id}
          label={invoice.number}
          value={`${titleOf(invoice)} · ${format.money(pending ? invoice.remaining : invoice.amount, payment)}`}
        />
      ))}
      <Row>
        {pending ? (
          <Pill label={match} {...MATCH_LOOKS[review.invoiceMatch]} />
        ) : (
          <PaymentPill payment={payment} />
        )}
      </Row>
    </Card>
  );
}
