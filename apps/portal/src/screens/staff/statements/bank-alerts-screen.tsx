import type { BankAlert } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { useConfirm } from '../../../components/confirm';
import { ListRow } from '../../../components/list-row';
import { Page } from '../../../components/page';
import { PagedList } from '../../../components/paged-list';
import { Text } from '../../../components/text';
import { usePagedRead } from '../../../hooks/use-read';
import { statementsApi } from '../../../store/statements-api';
import { space } from '../../../theme/theme';
import { useStaffNavigation } from '../routes';
import { useAction } from '../spreadsheets/use-action';
import { DepositLine } from './deposit-line';

function AlertCard({ alert }: { alert: BankAlert }): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const navigation = useStaffNavigation();
  const confirm = useConfirm();
  const action = useAction();
  const [send] = statementsApi.useDismissBankAlertMutation();

  async function dismiss(): Promise<void> {
    const agreed = await confirm({
      title: t('alerts.dismissTitle'),
      message: t('alerts.dismissMessage'),
      confirmLabel: t('alerts.dismiss'),
    });
    if (agreed) await send({ id: alert.id }).unwrap();
  }

  return (
    <Card title={t(`alerts.${alert.kind}`)} gap={space.s}>
      <Text variant="detail" tone="quiet">
        {t(`alerts.${alert.kind}Hint`)}
      </Text>
      <DepositLine deposit={alert} unit={alert} />
      {alert.payments.map(({ id, customerName }) => (
        <ListRow
          key={id}
          icon="repeat"
          title={customerName}
          subtitle={t('alerts.openPayment')}
          onPress={() => navigation.navigate('Payment', { id })}
        />
      ))}
      <Banner tone="bad" message={action.error} />
      <Button
        compact
        variant="plain"
        label={t('alerts.dismiss')}
        busy={action.busy !== undefined}
        onPress={() => action.run('dismiss', dismiss)}
      />
    </Card>
  );
}

export default function BankAlertsScreen(): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const alerts = usePagedRead(statementsApi.endpoints.bankAlerts, {});
  return (
    <Page title={t('alerts.title')} read={alerts} scroll={false}>
      <PagedList
        read={alerts}
        empty={{ icon: 'check', title: t('alerts.none'), message: t('alerts.noneHint') }}
        renderItem={alert => <AlertCard alert={alert} />}
      />
    </Page>
  );
}
