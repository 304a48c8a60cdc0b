import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { InvoiceRow } from '../../../components/invoice-row';
import { PageTabs } from '../../../components/page-tabs';
import { PaymentRow } from '../../../components/payment-row';
import { usePagedRead } from '../../../hooks/use-read';
import { billingApi } from '../../../store/staff-billing-api';
import { CustomerCredits } from '../credits/customer-credits';
import { PagedRows } from '../parts/paged-rows';
import { useStaffNavigation } from '../routes';

const TABS = ['invoices', 'payments', 'credits'] as const;
const YEAR_OF_ROWS = 12;

/** A customer's invoices, payments and credits, newest first. */
export function CustomerLedger({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation(['staff', 'credits']);
  const navigation = useStaffNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('invoices');
  const filter = { customerId, limit: YEAR_OF_ROWS };
  const invoices = usePagedRead(billingApi.endpoints.staffInvoices, filter);
  const payments = usePagedRead(billingApi.endpoints.staffPayments, filter);
  return (
    <Card spacing="rows">
      <PageTabs
        options={TABS.map(value => ({
          value,
          label: t(value === 'credits' ? 'credits:tab' : `customer.${value}`),
        }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'credits' && <CustomerCredits customerId={customerId} />}
      {tab === 'invoices' && (
        <PagedRows
          read={invoices}
          empty={{ icon: 'file-text', title: t('customer.noInvoices') }}
          row={invoice => (
            <InvoiceRow
              invoice={invoice}
              onPress={() => navigation.push('Invoice', { id: invoice.id })}
            />
          )}
        />
      )}
      {tab === 'payments' && (
        <PagedRows
          read={payments}
          empty={{ icon: 'repeat', title: t('customer.noPayments') }}
          row={payment => (
            <PaymentRow
              payment={payment}
              onPress={() => navigation.push('Payment', { id: payment.id })}
            />
          )}
        />
      )}
    </Card>
  );
}
