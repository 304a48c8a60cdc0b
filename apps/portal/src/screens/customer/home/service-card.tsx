import type { Home } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, type CardSpacing } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { Icon } from '../../../components/icon';
import { Pill } from '../../../components/pill';
import { ServicePill } from '../../../components/status-pills';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { serverNow } from '../../../hooks/use-home';
import { useNow } from '../../../hooks/use-now';
import { useFormat } from '../../../i18n/format';
import { space } from '../../../theme/theme';
import { callBranch } from '../call-branch';
import { OutageNotice } from './outage-notice';
import { comingOf, outageStage, reconnectionStep } from './standing';

function WhyOff({ home, status }: { home: Home; status: 'suspended' | 'cut_off' }): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormat();
  const { statusSince, today } = home;
  const step = reconnectionStep(home);
  const day = format.day(
    statusSince,
    statusSince.slice(0, 4) === today.slice(0, 4) ? 'short' : 'full',
  );
  return (
    <Text
      variant="label"
      tone={step === 'pay' ? (status === 'cut_off' ? 'bad' : 'warning') : 'text'}
    >
      {step !== 'not_installed' && `${t(`service.since.${status}`, { day })} `}
      {t(`service.step.${step}`, { amount: format.money(home.arrears, home) })}
    </Text>
  );
}

interface ServiceCardProps {
  home: Home;
  fetchedAt: number | undefined;
  spacing: CardSpacing;
}

export function ServiceCard({ home, fetchedAt, spacing }: ServiceCardProps): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormat();
  const now = useNow(30_000);
  const { serviceStatus, plan, outage } = home;
  const { phone } = home.branch;
  const stage = outage && outageStage(outage, serverNow(home, fetchedAt ?? now, now));
  const active = serviceStatus === 'active';
  const planText = t('service.planValue', { name: plan.name, speed: plan.speedMbps });
  const price = format.money(plan.monthlyPrice, home);
  const tight = spacing === 'tight';
  const pill =
    active && stage && stage !== 'planned' ? (
      <Pill tone="warning" icon="wifi-off" label={t('outage.pill')} />
    ) : (
      <ServicePill status={serviceStatus} />
    );
  return (
    <Card title={t('service.title')} action={pill} spacing={spacing}>
      {!active && <WhyOff home={home} status={serviceStatus} />}
      {outage && stage && (
        <OutageNotice
          utcOffsetMinutes={home.utcOffsetMinutes}
          {...{ outage, stage, phone }}
          brief={tight && !active}
        />
      )}
      {tight && (outage || comingOf(home)) ? (
        <DetailRow label={planText} value={t('service.perMonth', { price })} />
      ) : (
        <>
          <DetailRow label={t('service.plan')} value={planText} />
          <DetailRow label={t('service.price')} value={price} />
        </>
      )}
      {!active && phone && !(tight && outage) ? (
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
