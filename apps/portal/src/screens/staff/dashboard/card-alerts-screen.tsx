import type { CardAlert } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/button';
import { Card } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { Page } from '../../../components/page';
import { PagedList } from '../../../components/paged-list';
import { Text } from '../../../components/text';
import { usePagedRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { billingApi } from '../../../store/staff-billing-api';
import { BranchPicker, useBranchId } from '../branch-choice';
import { ReasonDialog } from '../parts/reason-dialog';
import { useStaffNavigation } from '../routes';

function AlertCard({ alert, onResolve }: { alert: CardAlert; onResolve: () => void }): ReactNode {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const navigation = useStaffNavigation();
  const { kind, paymentId } = alert;
  const money = (sum: CardAlert['expected']): string | null =>
    sum && `${format.money(sum.amount, sum)} ${sum.currency}`;
  return (
    <Card title={t(`alerts.kind.${kind}`)}>
      <Text variant="detail" tone="quiet">
        {t(`alerts.advice.${kind}`)}
      </Text>
      <DetailRow label={t('field.customer')} value={alert.customerName} />
      <DetailRow label={t('alerts.expected')} value={money(alert.expected)} />
      <DetailRow label={t('alerts.reported')} value={money(alert.reported)} />
      <DetailRow label={t('field.processorRef')} value={alert.processorRef} />
      <DetailRow label={t('alerts.raised')} value={format.dateTime(alert.createdAt)} />
      <ButtonRow
        buttons={[
          paymentId !== null && {
            label: t('alerts.openPayment'),
            variant: 'secondary',
            onPress: () => navigation.push('Payment', { id: paymentId }),
          },
          { label: t('alerts.resolve'), onPress: onResolve },
        ]}
      />
    </Card>
  );
}

export default function CardAlertsScreen(): ReactNode {
  const { t } = useTranslation('staff');
  const read = usePagedRead(billingApi.endpoints.cardAlerts, { branchId: useBranchId() });
  const [resolve] = billingApi.useResolveCardAlertMutation();
  const [resolvingId, setResolvingId] = useState<string>();
  return (
    <Page title={t('alerts.title')} read={read} scroll={false}>
      <BranchPicker />
      <PagedList
        read={read}
        empty={{
          icon: 'check',
          tone: 'good',
          title: t('alerts.none'),
          message: t('alerts.noneHint'),
        }}
        renderItem={alert => <AlertCard alert={alert} onResolve={() => setResolvingId(alert.id)} />}
      />
      {resolvingId && (
        <ReasonDialog
          title={t('alerts.resolveTitle')}
          message={t('alerts.resolveEffect')}
          submitLabel={t('alerts.resolve')}
          send={reason => resolve({ id: resolvingId, reason }).unwrap()}
          onClose={() => setResolvingId(undefined)}
        />
      )}
    </Page>
  );
}
