import type { PaymentDetail } from '@portal/contract';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { IconDisc } from '../../../components/icon';
import { Column } from '../../../components/layout';
import { Page } from '../../../components/page';
import { Loaded } from '../../../components/states';
import { PaymentPill, ServicePill } from '../../../components/status-pills';
import { Text } from '../../../components/text';
import { useRead } from '../../../hooks/use-read';
import { useScreenFocused } from '../../../hooks/use-screen-focused';
import { useFormat } from '../../../i18n/format';
import { billingApi } from '../../../store/staff-billing-api';
import { space, useIsWide } from '../../../theme/theme';
import { RelatedPayments } from '../billing/related-payments';
import { useBalanceText } from '../parts/use-balance-text';
import { type StaffScreenProps, useStaffNavigation } from '../routes';
import { CustomerSearch } from './customer-search';
import { ReceiptActions } from './receipt-actions';
import { type Printer, usePrint } from './use-print';

interface RecordedProps {
  payment: PaymentDetail;
  change: number;
  printer: Printer;
}

function Recorded({ payment, change, printer }: RecordedProps): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const format = useFormat();
  const balanceText = useBalanceText();
  const navigation = useStaffNavigation();
  const { id, receipt, review, reversedAt } = payment;
  return (
    <Card gap={space.m}>
      <Column role="status" aria-live="polite" gap={space.xs} style={styles.outcome}>
        {reversedAt ? (
          <PaymentPill payment={payment} />
        ) : (
          <IconDisc name="check" tone="good" size={48} />
        )}
        <Text variant="heading" level={2} align="center">
          {t('counter.recorded', { name: payment.customerName })}
        </Text>
        <Text variant="amount">{format.money(payment.amount, payment)}</Text>
        {change > 0 && (
          <Text variant="strong" tone="good">
            {t('counter.giveChange', { amount: format.money(change, payment) })}
          </Text>
        )}
      </Column>
      <Column gap={space.s}>
        <DetailRow label={t('receipt.title')} value={receipt?.number} />
        <DetailRow label={t('payment.method')} value={t(`common:method.${payment.method}`)} />
        {review && (
          <>
            <DetailRow label={t('field.balance')} value={balanceText(review.balance, payment)} />
            <DetailRow label={t('field.serviceStatus')}>
              <ServicePill status={review.serviceStatus} />
            </DetailRow>
          </>
        )}
      </Column>
      <RelatedPayments payment={payment} />
      {receipt && <ReceiptActions {...{ payment, receipt, printer }} />}
      <Button
        compact
        variant="plain"
        label={t('counter.openPayment')}
        onPress={() => navigation.push('Payment', { id })}
      />
    </Card>
  );
}

/** The search box that starts a payment, over the receipt of the one before. */
export default function CounterScreen({
  route,
  navigation,
}: StaffScreenProps<'Counter'>): ReactNode {
  const { t } = useTranslation('staff');
  const { paid, change, q } = route.params ?? {};
  const wide = useIsWide();
  const focused = useScreenFocused();
  const box = useRef<TextInput>(null);
  const read = useRead(billingApi.endpoints.staffPayment, paid ?? '', { skip: !paid });
  const receipts = read.data ? [read.data, ...(read.data.related ?? [])] : [];
  const printer = usePrint(receipts.flatMap(({ receiptId }) => receiptId ?? []));

  // An Enter that comes before the receipt does is kept for it.
  const [wanted, setWanted] = useState<string>();
  useEffect(() => {
    if (!wanted || wanted !== read.data?.id) return;
    setWanted(undefined);
    void printer.print(printer.usual);
  }, [wanted, read.data?.id, printer]);

  // On a phone, the keyboard would cover the receipt.
  const ready = focused && !printer.busy && (wide || !paid);
  useEffect(() => (ready ? box.current?.focus() : undefined), [ready, paid]);

  const hint = paid ? t(`counter.enterPrints.${printer.usual}`) : t('counter.enterChooses');
  return (
    <Page title={t('counter.title')}>
      <CustomerSearch
        key={q}
        entered={q}
        focusRef={box}
        label={t(paid ? 'counter.next' : 'counter.who')}
        hint={wide ? hint : undefined}
        onChoose={({ id }) => navigation.push('RecordPayment', { id })}
        onEmptyEnter={wide ? () => setWanted(paid) : undefined}
      />
      {paid && (
        <Loaded read={read}>
          {payment => <Recorded {...{ payment, printer }} change={Number(change ?? 0)} />}
        </Loaded>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ outcome: { alignItems: 'center' } });
