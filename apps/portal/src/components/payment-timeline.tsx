import type { PaymentDetail, PaymentEventKind } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/format';
import type { Tone } from '../theme/palette';
import { space } from '../theme/theme';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

interface Look {
  icon: IconName;
  tone: Tone;
}

const DONE: Look = { icon: 'check-circle', tone: 'good' };
const STOPPED: Look = { icon: 'x-circle', tone: 'bad' };

const LOOKS: Record<PaymentEventKind, Look> = {
  recorded: DONE,
  checkout_started: DONE,
  approved: DONE,
  receipt_issued: DONE,
  rejected: STOPPED,
  failed: STOPPED,
  cancel_requested: { icon: 'slash', tone: 'quiet' },
  receipt_voided: { icon: 'slash', tone: 'warning' },
  reversed: { icon: 'rotate-ccw', tone: 'warning' },
};

interface StepProps extends Look {
  label: string;
  when?: string;
  note?: string | null;
}

function Step({ icon, tone, label, when, note }: StepProps): ReactNode {
  return (
    <View role="listitem" style={styles.step}>
      <Icon name={icon} tone={tone} />
      <Column grow gap={0}>
        <Row spread wrap style={styles.line}>
          <Text variant={when ? 'label' : 'detail'} tone={when ? 'text' : 'quiet'}>
            {label}
          </Text>
          <Text variant="detail" tone="quiet">
            {when}
          </Text>
        </Row>
        {note ? (
          <Text variant="detail" tone="quiet">
            {note}
          </Text>
        ) : null}
      </Column>
    </View>
  );
}

/** What has happened to a payment, and the steps that an undecided one still has ahead. */
export function PaymentTimeline({ payment }: { payment: PaymentDetail }): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const { events, status, failureReason } = payment;
  return (
    <Card role="list" aria-label={t('timeline.title')} gap={space.m}>
      {events.map(({ kind, at, utcOffsetMinutes, note }, position) => {
        const step = kind === 'failed' && failureReason === 'cancelled' ? 'cancelled' : kind;
        return (
          <Step
            key={position}
            {...LOOKS[step === 'cancelled' ? 'cancel_requested' : step]}
            label={t(`timeline.${step}`)}
            when={format.dateTime(at, utcOffsetMinutes)}
            // Every other reason is a field of the payment, which its page shows prominently.
            note={kind === 'receipt_voided' ? note : null}
          />
        );
      })}
      {(status === 'pending' || status === 'processing') && (
        <>
          <Step icon="clock" tone="brand" label={t(`timeline.${status}`)} />
          <Step icon="circle" tone="quiet" label={t('timeline.receiptToCome')} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.m },
  line: { rowGap: 0 },
});
