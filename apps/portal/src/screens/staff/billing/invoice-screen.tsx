import type { InvoiceDetail } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CreditApplied } from '../../../components/adjustment-row';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { Page } from '../../../components/page';
import { PaymentRow } from '../../../components/payment-row';
import { Loaded } from '../../../components/states';
import { InvoicePill } from '../../../components/status-pills';
import { usePdf } from '../../../hooks/use-pdf';
import { useRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { useInvoiceTitle } from '../../../i18n/invoice-title';
import { billingApi } from '../../../store/staff-billing-api';
import { recordUrl } from '../../../store/staff-requests';
import { type StaffScreenProps, useStaffNavigation } from '../routes';
import { CustomerLink } from './customer-link';
import { VoidInvoiceDialog } from './void-invoice-dialog';

function InvoiceView({ invoice }: { invoice: InvoiceDetail }): ReactNode {
  const { t } = useTranslation(['staff', 'credits']);
  const format = useFormat();
  const titleOf = useInvoiceTitle();
  const navigation = useStaffNavigation();
  const [voiding, setVoiding] = useState(false);
  const { id, number, periodStart, periodEnd, status } = invoice;
  const pdf = usePdf(recordUrl('/invoices', id, 'pdf'), number);
  const money = (amount: number): string | null => (amount ? format.money(amount, invoice) : null);
  return (
    <>
      <Card title={titleOf(invoice)} action={<InvoicePill invoice={invoice} />}>
        <DetailRow label={t('field.amount')} value={money(invoice.amount)} />
        <DetailRow label={t('field.remaining')} value={money(invoice.remaining)} />
        <DetailRow
          label={t('invoice.period')}
          value={
            periodStart && periodEnd && `${format.day(periodStart)} – ${format.day(periodEnd)}`
          }
        />
        <DetailRow label={t('field.planId')} value={invoice.planName} />
        <DetailRow label={t('field.dueDate')} value={format.day(invoice.dueDate)} />
        <DetailRow label={t('invoice.issued')} value={format.day(invoice.issuedOn)} />
        <DetailRow
          label={t('invoice.voidReason')}
          value={invoice.voidedAt && (invoice.voidReason ?? t('credits:voiding.unpaidAhead'))}
        />
      </Card>
      <CustomerLink id={invoice.customerId} name={invoice.customerName} />
      {invoice.payments.length > 0 && (
        <Card title={t('customer.payments')}>
          {invoice.payments.map(payment => (
            <PaymentRow
              key={payment.id}
              payment={{ ...invoice, ...payment }}
              note={
                payment.appliedAmount
                  ? t('applied', { amount: money(payment.appliedAmount) })
                  : undefined
              }
              onPress={() => navigation.push('Payment', { id: payment.id })}
            />
          ))}
        </Card>
      )}
      <CreditApplied invoice={invoice} />
      <Button
        variant="secondary"
        icon="download"
        label={t('invoice.download')}
        busy={Boolean(pdf.busy)}
        onPress={pdf.download}
      />
      {status !== 'void' && (
        <Button variant="danger" label={t('invoice.void')} onPress={() => setVoiding(true)} />
      )}
      {voiding && <VoidInvoiceDialog invoice={invoice} onClose={() => setVoiding(false)} />}
    </>
  );
}

export default function InvoiceScreen({ route }: StaffScreenProps<'Invoice'>): ReactNode {
  const { t } = useTranslation('staff');
  const read = useRead(billingApi.endpoints.staffInvoice, route.params.id);
  return (
    <Page title={t('invoice.title')} subtitle={read.data?.number} read={read}>
      <Loaded read={read}>{invoice => <InvoiceView invoice={invoice} />}</Loaded>
    </Page>
  );
}
