import type { Outage } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button, ButtonRow } from '../../../components/button';
import { Card } from '../../../components/card';
import { useConfirm } from '../../../components/confirm';
import { DetailRow } from '../../../components/detail-row';
import { Page } from '../../../components/page';
import { PageTabs } from '../../../components/page-tabs';
import { PagedList } from '../../../components/paged-list';
import { Pill } from '../../../components/pill';
import { Text } from '../../../components/text';
import { showToast } from '../../../components/toast';
import { POLL_MS, usePagedRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { serviceApi } from '../../../store/service-api';
import { BranchPicker, useBranches, useBranchId } from '../branch-choice';
import { useStaffNavigation } from '../routes';

const TONES = { planned: 'brand', ongoing: 'warning', resolved: 'good' } as const;
const TABS = ['open', 'resolved'] as const;

function OutageCard({ outage, branchName }: { outage: Outage; branchName?: string }): ReactNode {
  const { t } = useTranslation('service');
  const format = useFormat();
  const navigation = useStaffNavigation();
  const confirm = useConfirm();
  const [resolve, resolving] = serviceApi.useResolveOutageMutation();
  const { id, state, sector, expectedEnd, resolvedAt } = outage;
  const ending = state === 'planned' ? 'callOff' : 'resolve';

  async function end(): Promise<void> {
    const agreed = await confirm({
      title: t(`outages.${ending}.title`),
      message: t(`outages.${ending}.message`),
      confirmLabel: t(`outages.${ending}.label`),
    });
    if (agreed && !(await resolve({ id })).error) showToast(t('outages.told'));
  }

  return (
    <Card
      title={[branchName, sector].filter(Boolean).join(' · ')}
      action={<Pill tone={TONES[state]} label={t(`outages.state.${state}`)} />}
    >
      <Text>{outage.message}</Text>
      <DetailRow label={t('outages.start')} value={format.dateTime(outage.startsAt)} />
      {resolvedAt ? (
        <DetailRow label={t('outages.state.resolved')} value={format.dateTime(resolvedAt)} />
      ) : (
        <>
          <DetailRow
            label={t('outages.end')}
            value={expectedEnd ? format.dateTime(expectedEnd) : t('outages.unknown')}
          />
          <Banner tone="bad" message={resolving.error?.message} />
          <ButtonRow
            buttons={[
              {
                compact: true,
                variant: 'secondary',
                label: t('outages.update'),
                onPress: () => navigation.navigate('Outage', { id }),
              },
              {
                compact: true,
                label: t(`outages.${ending}.label`),
                busy: resolving.isLoading,
                onPress: end,
              },
            ]}
          />
        </>
      )}
    </Card>
  );
}

export default function OutagesScreen(): ReactNode {
  const { t } = useTranslation('service');
  const navigation = useStaffNavigation();
  const branchId = useBranchId();
  const branches = useBranches().data;
  const [state, setState] = useState<(typeof TABS)[number]>('open');
  const read = usePagedRead(serviceApi.endpoints.outages, { branchId, state }, { pollMs: POLL_MS });
  const post = (
    <Button
      icon="plus"
      label={t('outages.post')}
      onPress={() => navigation.navigate('Outage', { id: 'new' })}
    />
  );
  return (
    <Page title={t('outages.title')} read={read} scroll={false} footer={post}>
      <PageTabs
        options={TABS.map(value => ({ value, label: t(`outages.tab.${value}`) }))}
        value={state}
        onChange={setState}
      />
      <PagedList
        read={read}
        header={<BranchPicker />}
        empty={{
          icon: 'wifi',
          tone: 'good',
          title: t(`outages.none.${state}`),
          message: t('outages.noneHint'),
        }}
        renderItem={outage => (
          <OutageCard
            outage={outage}
            branchName={branches?.find(({ id }) => id === outage.branchId)?.name}
          />
        )}
      />
    </Page>
  );
}
