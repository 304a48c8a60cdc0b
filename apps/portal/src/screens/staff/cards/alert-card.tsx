import type { CardAlert, CardRemedy } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { ButtonRow } from '../../../components/button';
import { Card } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { Text } from '../../../components/text';
import { useFormat } from '../../../i18n/format';
import { useIsOwner } from '../admin/owner-only';
import { useStaffNavigation } from '../routes';

interface AlertCardProps {
  alert: CardAlert;
  onRemedy: () => void;
  onResolve: () => void;
}

const REMEDY_LABELS = {
  refund: 'refunds.sendAmount',
  record_refund: 'refunds.recordAmount',
  reverse: 'alerts.reverse',
  settle_refund: 'refunds.settle',
} as const satisfies Record<CardRemedy['action'], string>;

export function AlertCard({ alert, onRemedy, onResolve }: AlertCardProps): ReactNode {
  const { t } = useTranslation(['cardDesk', 'staff']);
  const format = useFormat();
  const navigation = useStaffNavigation();
  const { kind, paymentId, expected, remedy } = alert;
  const allowed = useIsOwner() || remedy?.action === 'record_refund';
  const takenBack = kind === 'chargeback' || kind === 'outside_refund';
  const goingBack = takenBack || kind === 'refund_unknown';
  const money = (sum: CardAlert['expected']): string | null =>
    sum && `${format.money(sum.amount, sum)} ${sum.currency}`;
  const offered = allowed && remedy && expected;
  return (
    <Card title={t(`alerts.kind.${kind}`)}>
      <Text variant="detail" tone="quiet">
        {t(`alerts.advice.${kind}`)}
      </Text>
      <DetailRow label={t('staff:field.customer')} value={alert.customerName} />
      <DetailRow
        label={t(goingBack ? 'alerts.payment' : 'alerts.expected')}
        value={money(expected)}
      />
      <DetailRow
        label={t(`alerts.reported.${goingBack ? kind : 'took'}`)}
        value={money(alert.reported)}
      />
      <DetailRow label={t('staff:field.processorRef')} value={alert.processorRef} />
      <DetailRow label={t('alerts.raised')} value={format.dateTime(alert.createdAt)} />
      {takenBack && !remedy && <Banner message={t('alerts.noReversal')} />}
      {remedy && !allowed && <Banner message={t('alerts.ownerOnly')} />}
      <ButtonRow
        buttons={[
          offered && {
            label: t(REMEDY_LABELS[remedy.action], {
              amount: format.money(remedy.amount, expected),
            }),
            onPress: onRemedy,
          },
          paymentId !== null && {
            label: t('alerts.openPayment'),
            variant: 'secondary',
            onPress: () => navigation.push('Payment', { id: paymentId }),
          },
          kind !== 'refund_unknown' && {
            label: t('alerts.resolve'),
            variant: remedy ? 'secondary' : 'primary',
            onPress: onResolve,
          },
        ]}
      />
    </Card>
  );
}
