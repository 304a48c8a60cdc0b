import type { PaymentDetail } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { ListRow } from '../../../components/list-row';
import { PaymentTimeline } from '../../../components/payment-timeline';
import { InvoicePill, PaymentPill } from '../../../components/status-pills';
import { useFormat } from '../../../i18n/format';
import { useInvoiceTitle } from '../../../i18n/invoice-title';
import { CardAftermath } from '../cards/card-aftermath';
import { useStaffNavigation } from '../routes';
import { StatementEvidence } from '../statements/statement-evidence';
import { CorrectionsCard } from './corrections-card';
import { CustomerLink } from './customer-link';
import { PaymentFlags } from './payment-flags';
import { ReceiptCard } from './receipt-card';
import { RelatedPayments } from './related-payments';
import { TransferPhoto, useTransferPhoto } from './transfer-photo';

function Facts({ payment }: { payment: PaymentDetail }): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const format = useFormat();
  const { amount, claimedAmount, unappliedAmount, paidOn, method, failureReason } = payment;
  return (
    <Card title={format.money(amount, payment)} action={<PaymentPill payment={payment} />}>
      <DetailRow label={t('payment.method')} value={t(`common:method.${payment.method}`)} />
      {claimedAmount !== amount && (
        <DetailRow label={t('payment.claimed')} value={format.money(claimedAmount, payment)} />
      )}
      <DetailRow label={t('payment.adjustment')} value={payment.adjustmentReason} />
      <DetailRow
        label={t(method === 'transfer' ? 'field.transferDate' : 'counter.paidOn')}
        value={paidOn && format.day(paidOn)}
      />
      {method !== 'card' && (
        <DetailRow label={t(`counter.reference.${method}`)} value={payment.bankReference} />
      )}
      <DetailRow label={t('field.processorRef')} value={payment.processorRef} />
      <DetailRow
        label={t(payment.recordedBy ? 'payment.taker' : 'payment.reviewer')}
        value={payment.review?.reviewerName}
      />
      <DetailRow label={t('payment.rejection')} value={payment.rejectionReason} />
      <DetailRow
        label={t('field.reason')}
        value={failureReason && t(`payment.failure.${failureReason}`)}
      />
      <DetailRow label={t('payment.reversal')} value={payment.reversalReason} />
      {unappliedAmount > 0 && (
        <DetailRow label={t('payment.credit')} value={format.money(unappliedAmount, payment)} />
      )}
    </Card>
  );
}

/** Everything that staff can know of one payment. */
export function PaymentView({ payment }: { payment: PaymentDetail }): ReactNode {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const titleOf = useInvoiceTitle();
  const navigation = useStaffNavigation();
  const { id, invoices, receipt } = payment;
  const photo = useTransferPhoto(payment.receiptPhotoKey ? id : undefined);
  return (
    <>
      <Facts payment={payment} />
      {payment.status === 'pending' && (
        <Button label={t('payment.review')} onPress={() => navigation.push('ReviewItem', { id })} />
      )}
      <PaymentFlags flags={payment.review?.flags ?? []} />
      <StatementEvidence payment={payment} />
      {payment.receiptPhotoKey && <TransferPhoto photo={photo} />}
      <CustomerLink id={payment.customerId} name={payment.customerName ?? ''} />
      {payment.related?.[0] && (
        <Card spacing="rows">
          <RelatedPayments payment={payment} />
        </Card>
      )}
      {receipt && <ReceiptCard {...{ payment, receipt }} />}
      {payment.method === 'card' && <CardAftermath payment={payment} />}
      <CorrectionsCard payment={payment} />
      {invoices.length > 0 && (
        <Card title={t('customer.invoices')}>
          {invoices.map(invoice => (
            <ListRow
              key={invoice.id}
              icon="file-text"
              title={titleOf(invoice)}
              subtitle={`${invoice.number} · ${t('applied', { amount: format.money(invoice.appliedAmount, payment) })}`}
              trailing={<InvoicePill invoice={invoice} />}
              onPress={() => navigation.push('Invoice', { id: invoice.id })}
            />
          ))}
        </Card>
      )}
      <PaymentTimeline payment={payment} />
    </>
  );
}
