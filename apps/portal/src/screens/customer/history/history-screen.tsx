import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdjustmentRow } from '../../../components/adjustment-row';
import { ListCard } from '../../../components/card';
import { Page } from '../../../components/page';
import { PageTabs } from '../../../components/page-tabs';
import { PagedList } from '../../../components/paged-list';
import type { EmptyProps } from '../../../components/states';
import type { CustomerScreenProps } from '../routes';
import { InvoiceItem, PaymentItem } from './history-items';
import { LABELS, StatusFilter } from './status-filter';
import { SummaryCard } from './summary-card';
import { useHistory } from './use-history';

const TABS = ['payments', 'invoices', 'credits'] as const;

export default function HistoryScreen(props: CustomerScreenProps<'History'>): ReactNode {
  const { route, navigation } = props;
  const { t } = useTranslation(['pay', 'credits']);
  const tab = TABS.find(one => one === route.params?.tab) ?? 'payments';
  const status = LABELS.find(one => one === route.params?.status);
  const { payments, invoices, credits, home } = useHistory(tab, status);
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
      read={{ payments, invoices, credits }[tab]}
      scroll={false}
      action={tab === 'payments' && <StatusFilter value={status} onChange={filter} />}
    >
      <PageTabs
        options={[
          { value: 'payments', label: t('history.payments') },
          { value: 'invoices', label: t('history.invoices') },
          { value: 'credits', label: t('credits:tab') },
        ]}
        value={tab}
        onChange={next => navigation.setParams({ tab: next === 'payments' ? undefined : next })}
      />
      {tab === 'credits' && (
        <PagedList
          read={credits}
          header={<SummaryCard home={home} />}
          renderItem={adjustment => (
            <ListCard>
              <AdjustmentRow adjustment={adjustment} />
            </ListCard>
          )}
          empty={{ icon: 'gift', title: t('credits:none'), message: t('credits:noneHint') }}
        />
      )}
      {tab === 'invoices' && (
        <PagedList
          key="invoices"
          read={invoices}
          header={<SummaryCard home={home} />}
          renderItem={invoice => <InvoiceItem invoice={invoice} />}
          empty={{
            icon: 'file-text',
            title: t('history.noInvoices'),
            message: t('history.noInvoicesHint'),
          }}
        />
      )}
      {tab === 'payments' && (
        <PagedList
          key={status}
          read={payments}
          header={<SummaryCard home={home} />}
          renderItem={payment => <PaymentItem payment={payment} />}
          empty={noPayments}
        />
      )}
    </Page>
  );
}
