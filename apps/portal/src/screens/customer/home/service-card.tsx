import type { Home } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, type CardSpacing } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { Icon } from '../../../components/icon';
import { ServicePill } from '../../../components/status-pills';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { useFormat } from '../../../i18n/format';
import { space } from '../../../theme/theme';
import { callBranch } from '../call-branch';
import { reconnectionStep } from './standing';

export function ServiceCard({ home, spacing }: { home: Home; spacing: CardSpacing }): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormat();
  const { serviceStatus, plan, statusSince, today } = home;
  const { phone } = home.branch;
  const step = reconnectionStep(home);
  const since = format.day(
    statusSince,
    statusSince.slice(0, 4) === today.slice(0, 4) ? 'short' : 'full',
  );
  return (
    <Card
      title={t('service.title')}
      action={<ServicePill status={serviceStatus} />}
      spacing={spacing}
    >
      {serviceStatus !== 'active' && (
        <Text
          variant="label"
          tone={step === 'pay' ? (serviceStatus === 'cut_off' ? 'bad' : 'warning') : 'text'}
        >
          {t(`service.since.${serviceStatus}`, { day: since })}{' '}
          {t(`service.step.${step}`, { amount: format.money(home.balance, home) })}
        </Text>
      )}
      <DetailRow
        label={t('service.plan')}
        value={t('service.planValue', { name: plan.name, speed: plan.speedMbps })}
      />
      <DetailRow label={t('service.price')} value={format.money(plan.monthlyPrice, home)} />
      {serviceStatus !== 'active' && phone ? (
        <DetailRow label={t('service.phone')}>
          <Touchable
            aria-label={t('service.call', { phone })}
            onPress={() => callBranch(phone)}
            style={styles.call}
          >
            <Icon name="phone" size={14} tone="brand" />
            <Text variant="label" tone="brand" style={styles.number}>
              {phone}
            </Text>
          </Touchable>
        </DetailRow>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  call: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.m,
    marginVertical: -space.m,
  },
  number: { flexShrink: 1 },
});
