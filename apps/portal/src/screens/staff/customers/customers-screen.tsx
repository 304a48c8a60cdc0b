import { customerFilter } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Freshness } from '../../../components/freshness';
import { PageTabs } from '../../../components/page-tabs';
import { Loaded } from '../../../components/states';
import { ServicePill } from '../../../components/status-pills';
import { usePagedRead, useRead } from '../../../hooks/use-read';
import { customersApi } from '../../../store/staff-customers-api';
import { useIsWide } from '../../../theme/theme';
import { BranchPicker, useBranchId } from '../branch-choice';
import { Directory } from '../parts/directory';
import { useListMoney } from '../parts/use-list-money';
import type { StaffScreenProps } from '../routes';
import { CustomerDetail } from './customer-detail';
import { SearchBox } from './search-box';

const VIEWS = ['all', ...customerFilter.options] as const;

export default function CustomersScreen({
  route,
  navigation,
}: StaffScreenProps<'Customers' | 'Customer'>): ReactNode {
  const { t } = useTranslation('staff');
  const money = useListMoney();
  const wide = useIsWide();
  // On a phone the tab's first page is always the list, since it has no way back.
  const id = wide || route.name === 'Customer' ? route.params?.id : undefined;
  const filter = customerFilter.safeParse(route.params?.filter).data;
  const [q, setQ] = useState<string>();
  const list = usePagedRead(
    customersApi.endpoints.customers,
    { q, filter, branchId: useBranchId() },
    { keepPrevious: true, skip: Boolean(id) && !wide },
  );
  const read = useRead(customersApi.endpoints.customer, id ?? '', { skip: !id });
  const view = filter ?? 'all';
  const why = q ? 'search' : view;

  function recordPayment(typed: string): void {
    const [sole, second] = (list.fresh && typed.trim() === q && list.data) || [];
    if (sole && !second) navigation.push('RecordPayment', { id: sole.id });
    else navigation.push('Counter', { q: typed });
  }

  const filters = (
    <>
      <BranchPicker />
      <SearchBox onSearch={setQ} onEnter={wide ? recordPayment : undefined} />
      <PageTabs
        options={VIEWS.map(value => ({ value, label: t(`customers.view.${value}`) }))}
        value={view}
        onChange={chosen => navigation.setParams({ filter: chosen === 'all' ? undefined : chosen })}
      />
    </>
  );
  const content = (
    <>
      {wide && <Freshness read={read} />}
      <Loaded read={read}>{customer => <CustomerDetail customer={customer} />}</Loaded>
    </>
  );
  return (
    <Directory
      title={t('customers.title')}
      read={list}
      filters={filters}
      add={{ label: t('customers.new'), onPress: () => navigation.navigate('NewCustomer') }}
      empty={{
        icon: 'users',
        title: t(`customers.none.${why}`),
        message: t(`customers.noneHint.${why}`),
      }}
      entry={customer => ({
        title: customer.name,
        figure: money(customer.balance, customer),
        note: `${customer.code} · ${customer.overdue ? t('customers.view.overdue') : customer.plan.name}`,
        noteTone: customer.overdue ? 'bad' : 'quiet',
        pill: customer.serviceStatus !== 'active' && (
          <ServicePill status={customer.serviceStatus} />
        ),
      })}
      open={chosen => navigation.push('Customer', { id: chosen })}
      detail={id ? { id, title: t('field.customer'), read, content } : undefined}
    />
  );
}
