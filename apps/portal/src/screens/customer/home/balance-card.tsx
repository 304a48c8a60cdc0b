import type { Home } from '@portal/contract';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/banner';
import { ButtonRow } from '../../../components/button';
import { Card, type CardSpacing } from '../../../components/card';
import { LazyPart } from '../../../components/crash-boundary';
import { DetailRow } from '../../../components/detail-row';
import { Row } from '../../../components/layout';
import { onDemand } from '../../../components/on-demand';
import { Pill } from '../../../components/pill';
import { Text } from '../../../components/text';
import { useFormat } from '../../../i18n/format';
import { space } from '../../../theme/theme';
import { useCustomerNavigation } from '../routes';
import { comingOf, countdownOf, type PaymentNews, paymentNewsOf } from './standing';

const UnfinishedCheckout = onDemand(() => import('../card/unfinished-checkout'));

function News({ kind, payment, count }: PaymentNews): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormat();
  const navigation = useCustomerNavigation();
  const waiting = kind === 'pending' || kind === 'processing';
  return (
    <Banner
      tone={waiting ? 'brand' : 'bad'}
      icon={waiting ? 'clock' : undefined}
      message={t(`news.${kind}`, { count, amount: format.money(payment.amount, payment) })}
      onPress={() =>
        count > 1
          ? navigation.navigate('HistoryTab', { screen: 'History' })
          : navigation.navigate('Payment', { id: payment.id })
      }
    />
  );
}

/** Why the balance is not simply one invoice's amount. */
function useMakeUp(home: Home): string | undefined {
  const { t } = useTranslation('home');
  const format = useFormat();
  const [invoice, ...others] = home.openInvoices;
  if (others.length) return t('balance.invoices', { count: home.openInvoices.length });
  if (invoice && invoice.remaining < invoice.amount)
    return t('balance.leftOf', { amount: format.money(invoice.amount, home) });
}

/** The due date, or what is late and what is coming, apart, when the balance has both. */
function DueRows({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormat();
  const { nextDueDate, balance, openInvoices } = home;
  const coming = comingOf(home);
  if (!nextDueDate) return null;
  if (!coming) {
    const label = balance <= 0 ? 'nextDue' : openInvoices.length > 1 ? 'oldestDue' : 'due';
    return <DetailRow label={t(`balance.${label}`)} value={format.day(nextDueDate)} />;
  }
  return (
    <View>
      <DetailRow
        label={t('balance.lateSince', { day: format.day(nextDueDate) })}
        value={format.money(home.arrears, home)}
        tone="bad"
      />
      <DetailRow
        label={t(coming.several ? 'balance.comingFrom' : 'balance.comingOn', {
          day: format.day(coming.dueDate),
        })}
        value={format.money(coming.amount, home)}
      />
    </View>
  );
}

function PaidUp({
  home: { paidThrough, today, balance, nextBillDate },
}: {
  home: Home;
}): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormat();
  const until = paidThrough && paidThrough >= today && format.day(paidThrough, 'long');
  const lines = [
    until ? t('balance.paidUntil', { day: until }) : t('balance.nothingOwed'),
    balance < 0 && nextBillDate && t('balance.creditNote'),
  ];
  return <Banner tone="good" message={lines.filter(Boolean).join(' ')} />;
}

interface BalanceCardProps {
  home: Home;
  spacing: CardSpacing;
  onPayByCard: () => void;
}

export function BalanceCard({ home, spacing, onPayByCard }: BalanceCardProps): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormat();
  const navigation = useCustomerNavigation();
  const makeUp = useMakeUp(home);
  const countdown = countdownOf(home);
  const [topNews, ...otherNews] = paymentNewsOf(home);
  const owes = home.balance > 0;
  const checkout = home.unsettledPayments.find(payment => payment.status === 'processing');
  const offerCard = home.cardAvailable && !checkout;
  const inCredit = home.balance < 0;
  const partlyLate = comingOf(home) !== null;
  const toTransfer = (): void => navigation.navigate('Transfer');
  const ahead = { variant: 'secondary', compact: true } as const;
  return (
    <Card spacing={spacing}>
      <View>
        <Row spread wrap gap={space.xs}>
          <Text variant="detail" tone="quiet" level={2}>
            {t(inCredit ? 'balance.credit' : 'balance.owed')}
          </Text>
          {countdown && (
            <View testID="countdown">
              <Pill
                icon={countdown.kind === 'late' ? 'alert-circle' : 'clock'}
                tone={countdown.tone}
                label={t(`countdown.${partlyLate ? 'partLate' : countdown.kind}`, {
                  count: countdown.days,
                  amount: format.money(home.arrears, home),
                })}
              />
            </View>
          )}
        </Row>
        <Row wrap style={styles.amountRow}>
          <Text
            testID="balance"
            variant="amount"
            tone={inCredit ? 'good' : 'text'}
            style={styles.amount}
          >
            {format.money(Math.abs(home.balance), home)}
          </Text>
          {makeUp && (
            <Text variant="detail" tone="quiet">
              {makeUp}
            </Text>
          )}
        </Row>
      </View>
      <DueRows home={home} />
      {topNews && <News {...topNews} />}
      <View style={styles.actions}>
        {checkout && (
          <LazyPart>
            <UnfinishedCheckout payment={checkout} />
          </LazyPart>
        )}
        {owes ? (
          <ButtonRow
            buttons={[
              offerCard && { label: t('payNow'), onPress: onPayByCard },
              {
                label: t(offerCard ? 'recordTransferBeside' : 'recordTransfer'),
                variant: home.cardAvailable ? 'secondary' : 'primary',
                onPress: toTransfer,
              },
            ]}
          />
        ) : (
          <PaidUp home={home} />
        )}
        {!owes && home.nextBillDate && (
          <ButtonRow
            buttons={[
              offerCard && { ...ahead, label: t('payAhead.card'), onPress: onPayByCard },
              { ...ahead, label: t('payAhead.transfer'), onPress: toTransfer },
            ]}
          />
        )}
      </View>
      {otherNews.map(news => (
        <News key={news.kind} {...news} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  amountRow: { alignItems: 'baseline', rowGap: 0, columnGap: space.s },
  amount: { flexShrink: 1 },
  actions: { gap: space.s, marginTop: space.xs },
});
