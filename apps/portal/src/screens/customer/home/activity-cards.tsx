import type { Home } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { InvoiceRow } from '../../../components/invoice-row';
import { ListRow } from '../../../components/list-row';
import { PaymentRow } from '../../../components/payment-row';
import { space } from '../../../theme/theme';
import { useCustomerNavigation } from '../routes';

const INVOICES_SHOWN = 6;

/** Shown when the balance is more than one whole invoice can explain. */
export function OpenInvoicesCard({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useCustomerNavigation();
  const { openInvoices, currency, currencyDigits } = home;
  if (openInvoices.length < 2) return null;
  const hidden = openInvoices.length - INVOICES_SHOWN;
  return (
    <Card title={t('openInvoices')} gap={space.xs}>
      {openInvoices.slice(0, INVOICES_SHOWN).map(invoice => (
        <InvoiceRow
          key={invoice.id}
          invoice={{ ...invoice, currency, currencyDigits }}
          onPress={() => navigation.navigate('Invoice', { id: invoice.id })}
        />
      ))}
      {hidden > 0 && (
        <ListRow
          title={t('moreInvoices', { count: hidden })}
          onPress={() =>
            navigation.navigate('HistoryTab', {
              screen: 'History',
              params: { tab: 'invoices' },
              pop: true,
            })
          }
        />
      )}
    </Card>
  );
}

export function LastPaymentsCard({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useCustomerNavigation();
  const { recentPayments } = home;
  const seeAll = recentPayments.length > 0 && (
    <Button
      compact
      variant="plain"
      label={t('payments.seeAll')}
      style={styles.seeAll}
      onPress={() =>
        navigation.navigate('HistoryTab', { screen: 'History', params: {}, pop: true })
      }
    />
  );
  return (
    <Card title={t('payments.title')} action={seeAll} gap={space.xs}>
      {recentPayments.map(payment => (
        <PaymentRow
          key={payment.id}
          payment={payment}
          onPress={() => navigation.navigate('Payment', { id: payment.id })}
        />
      ))}
      {!seeAll && (
        <ListRow
          icon="file-text"
          tone="quiet"
          title={t('payments.none')}
          subtitle={t('payments.noneHint')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ seeAll: { marginVertical: -10, marginRight: -space.m } });
