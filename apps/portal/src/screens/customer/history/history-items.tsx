import type { Invoice, Payment } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/button';
import { ListCard } from '../../../components/card';
import { InvoiceRow } from '../../../components/invoice-row';
import { PaymentRow } from '../../../components/payment-row';
import { type Pdf, usePdf } from '../../../hooks/use-pdf';
import { useReceiptPdf } from '../../../hooks/use-receipt-pdf';
import { useFormat } from '../../../i18n/format';
import { useInvoiceTitle } from '../../../i18n/invoice-title';
import { recordPath } from '../../../store/pay-api';
import { size } from '../../../theme/theme';
import { useCustomerNavigation } from '../routes';

function Download({ pdf: { download, busy }, label }: { pdf: Pdf; label: string }): ReactNode {
  return (
    <IconButton filled icon="download" label={label} busy={Boolean(busy)} onPress={download} />
  );
}

export function PaymentItem({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const navigation = useCustomerNavigation();
  const { id, receiptId, createdOn, paidFor = [] } = payment;
  const titles = paidFor.map(useInvoiceTitle());
  const many = { first: titles[0], count: titles.length - 1 };
  const pdf = useReceiptPdf({ id: receiptId ?? '', paymentId: id, voided: false });
  const download = receiptId !== null && (
    <Download pdf={pdf} label={t('history.downloadReceipt', { day: format.day(createdOn) })} />
  );
  return (
    <ListCard>
      <PaymentRow
        payment={payment}
        note={titles.length > 2 ? t('history.paidMany', many) : titles.join(', ')}
        action={download || <View style={styles.noDownload} />}
        onPress={() => navigation.navigate('Payment', { id })}
      />
    </ListCard>
  );
}

export function InvoiceItem({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation('pay');
  const navigation = useCustomerNavigation();
  const { id, number } = invoice;
  const pdf = usePdf(recordPath('invoices', id, 'pdf'), t('file.invoice', { number }));
  const download = <Download pdf={pdf} label={t('history.downloadInvoice', { number })} />;
  return (
    <ListCard>
      <InvoiceRow
        invoice={invoice}
        action={download}
        onPress={() => navigation.navigate('Invoice', { id })}
      />
    </ListCard>
  );
}

// Keeps the statuses in one column, whether or not a payment has a receipt.
const styles = StyleSheet.create({ noDownload: { width: size.touch } });
