import type { PaymentDetail } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Banner } from '../../../components/banner';
import { IconDisc } from '../../../components/icon';
import { Text } from '../../../components/text';
import { useFormat } from '../../../i18n/format';
import { useAnnounce } from '../../../platform/announce';
import { makeStyles, space, useTheme } from '../../../theme/theme';
import { CardNotes } from './card-notes';
import { OUTCOME_LOOKS, outcomeOf } from './outcome';

const DISC = 96;

/** What the customer must know beyond the status: a reason, another amount, credit, a new receipt. */
function Notes({ payment }: { payment: PaymentDetail }): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const money = (amount: number): string => format.money(amount, payment);
  const { amount, claimedAmount, unappliedAmount, events } = payment;
  switch (outcomeOf(payment)) {
    case 'rejected':
      return <Banner tone="bad" message={t('note.reason', { reason: payment.rejectionReason })} />;
    case 'failed':
      return <Banner tone="bad" message={t(`failure.${payment.failureReason ?? 'declined'}`)} />;
    case 'reversed':
      return (
        <Banner tone="warning" message={t('note.reversed', { reason: payment.reversalReason })} />
      );
    case 'approved':
      return (
        <>
          {amount !== claimedAmount && (
            <Banner
              tone="warning"
              message={t('note.adjusted', {
                claimed: money(claimedAmount),
                received: money(amount),
                reason: payment.adjustmentReason,
              })}
            />
          )}
          {unappliedAmount > 0 && (
            <Banner tone="good" message={t('note.credit', { amount: money(unappliedAmount) })} />
          )}
          {events.some(({ kind }) => kind === 'receipt_voided') && (
            <Banner message={t('note.replaced')} />
          )}
        </>
      );
    default:
      return null;
  }
}

export function OutcomeHeader({ payment }: { payment: PaymentDetail }): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const styles = useStyles();
  const { colours } = useTheme();
  const outcome = outcomeOf(payment);
  const { icon, tone } = OUTCOME_LOOKS[outcome];
  const waiting = outcome === 'pending' || outcome === 'processing' || outcome === 'cancelling';
  const title = t(`outcome.${outcome}`);
  useAnnounce(title);
  return (
    <>
      <View aria-live="polite" style={styles.header}>
        {payment.status === 'processing' ? (
          <View style={styles.disc}>
            <ActivityIndicator aria-hidden size="large" color={colours.fill} />
          </View>
        ) : (
          <IconDisc name={icon} tone={tone} size={DISC} />
        )}
        <Text variant="title" level={1} align="center" style={styles.title}>
          {title}
        </Text>
        <Text testID="payment-amount" variant="amount" align="center">
          {format.money(payment.amount, payment)}
        </Text>
        {waiting && (
          <Text variant="detail" tone="quiet" align="center" style={styles.explanation}>
            {t(`waiting.${outcome}`)}
          </Text>
        )}
      </View>
      <Notes payment={payment} />
      {payment.method === 'card' && <CardNotes payment={payment} />}
    </>
  );
}

const useStyles = makeStyles(colours => ({
  header: { alignItems: 'center', paddingTop: space.xs },
  disc: {
    justifyContent: 'center',
    width: DISC,
    height: DISC,
    borderRadius: DISC,
    backgroundColor: colours.brandTint,
  },
  title: { marginTop: space.s },
  explanation: { maxWidth: 320, marginTop: space.xs },
}));
