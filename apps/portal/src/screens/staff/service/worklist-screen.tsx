import { SCHEDULE, type WorklistKind, worklistKind, type WorklistRow } from '@portal/contract';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Page } from '../../../components/page';
import { PageTabs } from '../../../components/page-tabs';
import { PagedList } from '../../../components/paged-list';
import { Text } from '../../../components/text';
import { Checkbox } from '../../../components/toggles';
import { POLL_MS, usePagedRead, useRead } from '../../../hooks/use-read';
import { serviceApi } from '../../../store/service-api';
import { billingApi } from '../../../store/staff-billing-api';
import { useIsWide } from '../../../theme/theme';
import { BranchPicker, useBranchId } from '../branch-choice';
import { useListMoney } from '../parts/use-list-money';
import type { StaffScreenProps } from '../routes';
import { BulkDialog } from './bulk-dialog';
import { isTicked, rowsIn, sectorsOf, type Ticks, type View, withAll, withTick } from './selection';
import { WorklistFilters } from './worklist-filters';
import { WorklistCard } from './worklist-row';

const FIRST_VIEWS: Record<WorklistKind, View> = {
  suspend: { order: 'daysLate', minDaysLate: SCHEDULE.overdueDaysAfter, sector: '' },
  cut_off: { order: 'daysLate', minDaysLate: 30, sector: '' },
  reconnect: { order: 'name', minDaysLate: 0, sector: '' },
};

const ONE_PAGE = { hasMore: false, loadingMore: false, loadMore: () => undefined };

type Props = StaffScreenProps<'Service'>;

function Worklist({
  list,
  navigation,
}: Pick<Props, 'navigation'> & { list: WorklistKind }): ReactNode {
  const { t } = useTranslation('service');
  const branchId = useBranchId();
  const money = useListMoney();
  const wide = useIsWide();
  const reconnecting = list === 'reconnect';
  // A list of debtors holds still while it is being checked. The server checks again at the click.
  const pollMs = reconnecting ? POLL_MS : 0;
  const read = useRead(serviceApi.endpoints.worklist, { list, branchId }, { pollMs, costly: true });
  const waiting = useRead(billingApi.endpoints.dashboard, { branchId }).data?.awaitingReconnection;
  const outages = usePagedRead(serviceApi.endpoints.outages, { branchId, state: 'open' }).data;
  const [view, setView] = useState(FIRST_VIEWS[list]);
  const [ticks, setTicks] = useState<Ticks>({});
  const [asked, setAsked] = useState<WorklistRow[]>();

  const all = read.data?.items;
  const rows = useMemo(() => all && rowsIn(all, view), [all, view]);
  const ticked = rows?.filter(row => isTicked(ticks, row)) ?? [];
  const held = rows?.filter(row => row.holds.length > 0 && !isTicked(ticks, row)).length ?? 0;
  const hidden = (all?.length ?? 0) - (rows?.length ?? 0);
  const onTick = useCallback(
    (row: WorklistRow, on: boolean) => setTicks(current => withTick(current, row, on)),
    [],
  );
  const onOpen = useCallback(
    ({ id }: WorklistRow) => navigation.navigate('Customer', { id }),
    [navigation],
  );

  const header = (
    <>
      <BranchPicker />
      {all && all.length > 0 && !reconnecting && (
        <WorklistFilters view={view} sectors={sectorsOf(all)} onChange={setView} />
      )}
      {read.data && read.data.total > read.data.items.length && (
        <Banner
          message={t('list.cutShort', { shown: read.data.items.length, total: read.data.total })}
        />
      )}
      {rows && rows.length > 0 && (
        <Checkbox
          label={t('list.ticked', { ticked: ticked.length, count: rows.length })}
          detail={held ? t('list.held', { count: held }) : undefined}
          value={ticked.length > 0 && ticked.length + held === rows.length}
          onChange={on => setTicks(withAll(ticks, rows, on))}
          trailing={
            hidden > 0 && (
              <Text variant="caption" tone="quiet">
                {t('list.hidden', { count: hidden })}
              </Text>
            )
          }
        />
      )}
    </>
  );
  const footer = rows && rows.length > 0 && (
    <Button
      label={t(`act.${list}`, { count: ticked.length })}
      disabled={ticked.length === 0 || !read.fresh}
      onPress={() => setAsked(ticked)}
    />
  );
  const toOutages = (
    <Button
      compact
      variant="secondary"
      icon="wifi-off"
      label={outages?.length ? `${t('outages.title')} (${outages.length})` : t('outages.title')}
      onPress={() => navigation.navigate('Outages')}
    />
  );
  return (
    <Page
      {...{ read, footer }}
      title={t('title')}
      action={toOutages}
      scroll={false}
      width={wide ? 'wide' : 'column'}
    >
      <PageTabs
        options={worklistKind.options.map(value => ({
          value,
          label: t(`tab.${value}`) + (value === 'reconnect' && waiting ? ` (${waiting})` : ''),
        }))}
        value={list}
        onChange={next => navigation.setParams({ list: next })}
      />
      <PagedList
        read={{ ...read, ...ONE_PAGE, data: rows }}
        header={header}
        empty={
          hidden > 0
            ? {
                icon: 'filter',
                title: t('list.noMatch'),
                message: t('list.noMatchHint', { count: hidden }),
              }
            : {
                icon: 'check-circle',
                tone: 'good',
                title: t(`empty.${list}`),
                message: t(`emptyHint.${list}`),
              }
        }
        renderItem={row => (
          <WorklistCard
            {...{ row, onTick, onOpen }}
            arrears={money(row.arrears, row)}
            ticked={isTicked(ticks, row)}
          />
        )}
      />
      {asked && <BulkDialog list={list} rows={asked} onClose={() => setAsked(undefined)} />}
    </Page>
  );
}

export default function WorklistScreen({ route, navigation }: Props): ReactNode {
  const list = worklistKind.safeParse(route.params?.list).data ?? 'suspend';
  return <Worklist key={list} {...{ list, navigation }} />;
}
