import type { CardAlert } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/page';
import { PagedList } from '../../../components/paged-list';
import { usePagedRead } from '../../../hooks/use-read';
import { billingApi } from '../../../store/staff-billing-api';
import { BranchPicker, useBranchId } from '../branch-choice';
import { AlertCard } from '../cards/alert-card';
import { RemedyDialog } from '../cards/remedy-dialog';
import { ReasonDialog } from '../parts/reason-dialog';

export default function CardAlertsScreen(): ReactNode {
  const { t } = useTranslation(['cardDesk', 'staff']);
  const read = usePagedRead(billingApi.endpoints.cardAlerts, { branchId: useBranchId() });
  const [resolve] = billingApi.useResolveCardAlertMutation();
  const [resolvingId, setResolvingId] = useState<string>();
  const [remedying, setRemedying] = useState<CardAlert>();
  return (
    <Page title={t('staff:alerts.title')} read={read} scroll={false}>
      <BranchPicker />
      <PagedList
        read={read}
        empty={{
          icon: 'check',
          tone: 'good',
          title: t('alerts.none'),
          message: t('alerts.noneHint'),
        }}
        renderItem={alert => (
          <AlertCard
            alert={alert}
            onRemedy={() => setRemedying(alert)}
            onResolve={() => setResolvingId(alert.id)}
          />
        )}
      />
      {remedying && <RemedyDialog alert={remedying} onClose={() => setRemedying(undefined)} />}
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
