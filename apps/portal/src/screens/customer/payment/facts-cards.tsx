import type { PaymentDetail } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { ListRow } from '../../../components/list-row';
import { PhotoThumb } from '../../../components/photo-thumb';
import { Text } from '../../../components/text';
import { useLoadBytes } from '../../../hooks/use-load-bytes';
import { useFormat } from '../../../i18n/format';
import { useInvoiceTitle } from '../../../i18n/invoice-title';
import { useRemotePhoto } from '../../../platform/photo/remote';
import { recordPath } from '../../../store/pay-api';
import { CodeRow } from '../receipt/code-row';
import { useCustomerNavigation } from '../routes';

function SentPhoto({ paymentId }: { paymentId: string }): ReactNode {
  const loadBytes = useLoadBytes();
  const photo = useRemotePhoto(paymentId, () =>
    loadBytes(recordPath('payments', paymentId, 'photo')),
  );
  return <PhotoThumb uri={photo.uri} size={56} failed={photo.failed} onRetry={photo.retry} />;
}

export function FactsCard({ payment }: { payment: PaymentDetail }): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const { transferDate, receipt } = payment;
  return (
    <Card>
      <DetailRow label={t('payment.method')} value={t(`payment.by.${payment.method}`)} />
      <DetailRow label={t('transfer.date')} value={transferDate && format.day(transferDate)} />
      <DetailRow label={t('transfer.reference')} value={payment.bankReference} />
      {payment.processorRef !== null && (
        <DetailRow label={t('payment.processorRef')}>
          <Text selectable variant="caption" align="right" style={styles.long}>
            {payment.processorRef}
          </Text>
        </DetailRow>
      )}
      {receipt && !receipt.voided && <CodeRow receipt={receipt} />}
      {payment.receiptPhotoKey !== null && (
        <DetailRow label={t('photo.title')}>
          <SentPhoto paymentId={payment.id} />
        </DetailRow>
      )}
    </Card>
  );
}

/** The invoices that the money reached or, until it has, those that the customer chose. */
export function RelatedCard({ payment }: { payment: PaymentDetail }): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const titleOf = useInvoiceTitle();
  const navigation = useCustomerNavigation();
  const { invoices, receipt } = payment;
  if (!receipt && invoices.length === 0) return null;
  return (
    <Card spacing="rows" gap={0}>
      {receipt && (
        <ListRow
          icon="award"
          tone={receipt.voided ? 'quiet' : 'good'}
          title={t(receipt.voided ? 'receipt.viewVoided' : 'receipt.view')}
          subtitle={receipt.number}
          onPress={() => navigation.push('Receipt', { id: receipt.id })}
        />
      )}
      {invoices.map(invoice => (
        <ListRow
          key={invoice.id}
          icon="file-text"
          title={titleOf(invoice)}
          subtitle={t('invoice.numbered', { number: invoice.number })}
          trailing={
            invoice.appliedAmount > 0 ? (
              <Text variant="label">
                {t('payment.applied', { amount: format.money(invoice.appliedAmount, payment) })}
              </Text>
            ) : undefined
          }
          onPress={() => navigation.push('Invoice', { id: invoice.id })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ long: { flexShrink: 1, minWidth: 0 } });
