import { type CustomerFilter, type Dashboard, SCHEDULE } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/banner';
import { ButtonRow } from '../../../components/button';
import { ListCard } from '../../../components/card';
import { Icon, IconDisc, type IconName } from '../../../components/icon';
import { Column, Row } from '../../../components/layout';
import { Page } from '../../../components/page';
import { Loaded } from '../../../components/states';
import { Text } from '../../../components/text';
import { POLL_MS, useRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { billingApi } from '../../../store/staff-billing-api';
import type { Tone } from '../../../theme/palette';
import { radius, space } from '../../../theme/theme';
import { BranchPicker, useBranchId } from '../branch-choice';
import { Warnings } from '../operations/warnings';
import { useListMoney } from '../parts/use-list-money';
import { useStaffNavigation } from '../routes';
import { BankAlertsBanner } from '../statements/bank-alerts-banner';
import { FirstSteps } from './first-steps';

interface FigureProps {
  icon: IconName;
  tone: Tone;
  label: string;
  /** One line for each currency, where the figure is money. */
  values: string[];
  note: string;
  onPress: () => void;
}

function Figure({ icon, tone, label, values, note, onPress }: FigureProps): ReactNode {
  return (
    <ListCard onPress={onPress} style={styles.figure}>
      <IconDisc name={icon} tone={tone} size={48} />
      <Column grow gap={0}>
        <Text variant="label">{label}</Text>
        {values.map(value => (
          <Text key={value} variant={values.length > 1 ? 'title' : 'amount'}>
            {value}
          </Text>
        ))}
        <Text variant="caption" tone="quiet">
          {note}
        </Text>
      </Column>
      <Icon name="chevron-right" tone="quiet" />
    </ListCard>
  );
}

function Figures({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const money = useListMoney();
  const navigation = useStaffNavigation();
  const { pendingPayments, overdueCustomers, awaitingReconnection, todayCollections } = dashboard;
  const counted = (count: number, tone: Tone): Pick<FigureProps, 'values' | 'tone'> => ({
    values: [count.toLocaleString(format.locale)],
    tone: count ? tone : 'quiet',
  });
  const openCustomers = (filter: CustomerFilter) => (): void =>
    navigation.navigate('CustomersTab', { screen: 'Customers', params: { filter }, pop: true });
  const totals = todayCollections.map(row => money(row.amount, row));
  const [approvals, reversals, refunds] = (['count', 'reversals', 'refunds'] as const).map(name =>
    todayCollections.reduce((sum, row) => sum + row[name], 0),
  );
  const counts = [
    t('dashboard.approvals', { count: approvals }),
    reversals && t('dashboard.reversals', { count: reversals }),
    refunds && t('dashboard.refunds', { count: refunds }),
  ];
  return (
    <>
      {dashboard.cardAlerts > 0 && (
        <Banner
          tone="bad"
          message={t('dashboard.alerts', { count: dashboard.cardAlerts })}
          onPress={() => navigation.navigate('CardAlerts')}
        />
      )}
      <Row wrap gap={space.m + 2} style={styles.figures}>
        <Figure
          icon="check-square"
          label={t('dashboard.pending')}
          note={t('dashboard.pendingNote')}
          {...counted(pendingPayments, 'brand')}
          onPress={() => navigation.navigate('ReviewTab', { screen: 'Review', pop: true })}
        />
        <Figure
          icon="trending-up"
          tone="good"
          label={t('collections.title')}
          values={totals.length ? totals : ['0']}
          note={counts.filter(Boolean).join(' · ')}
          // Only the report lists refunds beside payments.
          onPress={() =>
            refunds ? navigation.navigate('Report') : navigation.navigate('Collections')
          }
        />
        <Figure
          icon="alert-circle"
          label={t('dashboard.overdue')}
          note={t('dashboard.overdueNote', { days: SCHEDULE.overdueDaysAfter })}
          {...counted(overdueCustomers, 'bad')}
          onPress={openCustomers('overdue')}
        />
        <Figure
          icon="power"
          label={t('dashboard.reconnect')}
          note={t('dashboard.reconnectNote')}
          {...counted(awaitingReconnection, 'warning')}
          onPress={openCustomers('reconnect')}
        />
      </Row>
    </>
  );
}

export default function DashboardScreen(): ReactNode {
  const { t } = useTranslation('staff');
  const navigation = useStaffNavigation();
  const branchId = useBranchId();
  const read = useRead(billingApi.endpoints.dashboard, { branchId }, { pollMs: POLL_MS });
  return (
    <Page title={t('dashboard.title')} read={read} width="wide">
      <Warnings />
      <BranchPicker />
      <FirstSteps />
      <BankAlertsBanner />
      <ButtonRow
        buttons={[
          { icon: 'plus', label: t('counter.title'), onPress: () => navigation.push('Counter') },
          {
            icon: 'bar-chart-2',
            variant: 'secondary',
            label: t('report.title'),
            onPress: () => navigation.push('Report'),
          },
        ]}
      />
      <Loaded read={read}>{dashboard => <Figures dashboard={dashboard} />}</Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'stretch' },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 310,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    borderRadius: radius.card,
  },
});
