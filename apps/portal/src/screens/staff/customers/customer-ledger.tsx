import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { InvoiceRow } from '../../../components/invoice-row';
import { PageTabs } from '../../../components/page-tabs';
import { PaymentRow } from '../../../components/payment-row';
import type { PagedRead } from '../../../components/read';
import { Empty, type EmptyProps, Loaded } from '../../../components/states';
import { usePagedRead } from '../../../hooks/use-read';
import { billingApi } from '../../../store/staff-billing-api';
import { useStaffNavigation } from '../routes';

const TABS = ['invoices', 'payments'] as const;
const YEAR_OF_ROWS = 12;

interface RowsProps<Item> {
  read: PagedRead<Item>;
  empty: EmptyProps;
  row: (item: Item) => ReactNode;
}

function Rows<Item extends { id: string }>({ read, empty, row }: RowsProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Loaded read={read}>
        {items =>
          items.length ? (
            items.map(item => <Fragment key={item.id}>{row(item)}</Fragment>)
          ) : (
            <Empty {...empty} />
          )
        }
      </Loaded>
      {read.hasMore && (
        <Button
          variant="plain"
          label={t('action.showMore')}
          busy={read.loadingMore}
          onPress={read.loadMore}
        />
      )}
    </>
  );
}

/** A customer's invoices and payments, newest first. */
export function CustomerLedger({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation('staff');
  const navigation = useStaffNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('invoices');
  const filter = { customerId, limit: YEAR_OF_ROWS };
  const invoices = usePagedRead(billingApi.endpoints.staffInvoices, filter);
  const payments = usePagedRead(billingApi.endpoints.staffPayments, filter);
  return (
    <Card spacing="rows">
      <PageTabs
        options={TABS.map(value => ({ value, label: t(`customer.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'invoices' ? (
        <Rows
          read={invoices}
          empty={{ icon: 'file-text', title: t('customer.noInvoices') }}
          row={invoice => (
            <InvoiceRow
              invoice={invoice}
              onPress={() => navigation.push('Invoice', { id: invoice.id })}
            />
          )}
        />
      ) : (
        <Rows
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
