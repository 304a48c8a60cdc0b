import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/page';
import { PageTabs } from '../../../components/page-tabs';
import { PagedList } from '../../../components/paged-list';
import type { EmptyProps } from '../../../components/states';
import { usePagedRead } from '../../../hooks/use-read';
import { payApi } from '../../../store/pay-api';
import type { CustomerScreenProps } from '../routes';
import { InvoiceItem, PaymentItem } from './history-items';
import { STATUSES, StatusFilter } from './status-filter';
import { SummaryCard } from './summary-card';

export default function HistoryScreen(props: CustomerScreenProps<'History'>): ReactNode {
  const { route, navigation } = props;
  const { t } = useTranslation('pay');
  const onInvoices = route.params?.tab === 'invoices';
  const status = STATUSES.find(one => one === route.params?.status);
  const payments = usePagedRead(payApi.endpoints.payments, { status }, { skip: onInvoices });
  const invoices = usePagedRead(payApi.endpoints.invoices, undefined, { skip: !onInvoices });
  const filter = (next: typeof status): void => navigation.setParams({ status: next });

  const noPayments: EmptyProps = status
    ? {
        icon: 'filter',
        title: t('history.noMatch'),
        action: { label: t('history.showAll'), onPress: () => filter(undefined) },
      }
    : { icon: 'credit-card', title: t('history.noPayments'), message: t('history.noPaymentsHint') };
  return (
    <Page
      title={t('history.title')}
      read={onInvoices ? invoices : payments}
      scroll={false}
      action={!onInvoices && <StatusFilter value={status} onChange={filter} />}
    >
      <PageTabs
        options={[
          { value: 'payments', label: t('history.payments') },
          { value: 'invoices', label: t('history.invoices') },
        ]}
        value={onInvoices ? 'invoices' : 'payments'}
        onChange={tab => navigation.setParams({ tab: tab === 'invoices' ? tab : undefined })}
      />
      {onInvoices ? (
        <PagedList
          key="invoices"
          read={invoices}
          header={<SummaryCard />}
          renderItem={invoice => <InvoiceItem invoice={invoice} />}
          empty={{
            icon: 'file-text',
            title: t('history.noInvoices'),
            message: t('history.noInvoicesHint'),
          }}
        />
      ) : (
        <PagedList
          key={status}
          read={payments}
          header={<SummaryCard />}
          renderItem={payment => <PaymentItem payment={payment} />}
          empty={noPayments}
        />
      )}
    </Page>
  );
}
