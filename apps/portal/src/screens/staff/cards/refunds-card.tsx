import type { CardDetail, CardRefund, PaymentDetail, RefundRoom } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components/button';
import { Card } from '../../../components/card';
import { ListRow } from '../../../components/list-row';
import { Pill } from '../../../components/pill';
import { Text } from '../../../components/text';
import { useFormat } from '../../../i18n/format';
import { cardDeskApi } from '../../../store/card-desk-api';
import type { Tone } from '../../../theme/palette';
import { useIsOwner } from '../admin/owner-only';
import { ReasonDialog } from '../parts/reason-dialog';
import { RefundDialog, type RefundOffer } from './refund-dialog';
import { SettleRefundDialog } from './settle-refund-dialog';

const TONES: Record<CardRefund['status'], Tone> = {
  unknown: 'bad',
  pending: 'warning',
  refunded: 'good',
  recorded: 'good',
  not_made: 'quiet',
};

function RefundRow({ refund, owner }: { refund: CardRefund; owner: boolean }): ReactNode {
  const { t } = useTranslation('cardDesk');
  const format = useFormat();
  const [settle] = cardDeskApi.useSettleCardRefundMutation();
  const [dialog, setDialog] = useState<'settle' | 'takeBack'>();
  const { id, status, createdAt, reason, cancelReason } = refund;
  const amount = format.money(refund.amount, refund);
  const onClose = (): void => setDialog(undefined);
  const step = status === 'recorded' ? 'takeBack' : 'settle';
  return (
    <>
      <ListRow
        title={amount}
        subtitle={[format.dateTime(createdAt), reason, cancelReason].filter(Boolean).join(' · ')}
        trailing={<Pill tone={TONES[status]} label={t(`refunds.status.${status}`)} />}
      />
      {owner && status !== 'refunded' && status !== 'not_made' && (
        <Button
          compact
          variant={step === 'settle' ? 'secondary' : 'plain'}
          label={t(`refunds.${step}`)}
          onPress={() => setDialog(step)}
        />
      )}
      {dialog === 'settle' && <SettleRefundDialog {...{ id, amount, onClose }} />}
      {dialog === 'takeBack' && (
        <ReasonDialog
          danger
          title={t('refunds.takeBackTitle', { amount })}
          message={t('refunds.takeBackEffect')}
          submitLabel={t('refunds.takeBack')}
          send={why => settle({ id, made: false, reason: why }).unwrap()}
          onClose={onClose}
        />
      )}
    </>
  );
}

/** Why there is no button to send a refund, where that needs saying. */
function hintFor(
  { refunded, credit, sendable }: RefundRoom,
  { amount }: PaymentDetail,
  owner: boolean,
): 'noCredit' | 'byHand' | 'askOwner' | null {
  if (refunded >= amount) return null;
  if (credit === 0) return 'noCredit';
  if (sendable === null) return 'byHand';
  return sendable > 0 && !owner ? 'askOwner' : null;
}

export function RefundsCard({
  payment,
  detail: { refunds, room },
}: {
  payment: PaymentDetail;
  detail: CardDetail;
}): ReactNode {
  const { t } = useTranslation('cardDesk');
  const owner = useIsOwner();
  const [offer, setOffer] = useState<RefundOffer>();
  if (!room && refunds.length === 0) return null;

  const hint = room && hintFor(room, payment, owner);
  const button = (how: RefundOffer['how'], amount: number, refundedBefore: number) =>
    amount > 0 && {
      label: t(`refunds.${how}`),
      variant: 'secondary' as const,
      onPress: () =>
        setOffer({ how, amount, refundedBefore, paymentId: payment.id, unit: payment }),
    };
  return (
    <Card title={t('refunds.title')}>
      {refunds.map(refund => (
        <RefundRow key={refund.id} refund={refund} owner={owner} />
      ))}
      {hint && (
        <Text variant="detail" tone="quiet">
          {t(`refunds.${hint}`)}
        </Text>
      )}
      {room && room.recordable > 0 && (
        <ButtonRow
          buttons={[
            owner && button('send', room.sendable ?? 0, room.refunded),
            button('record', room.recordable, room.refunded),
          ]}
        />
      )}
      {offer && <RefundDialog offer={offer} onClose={() => setOffer(undefined)} />}
    </Card>
  );
}
