import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountSync } from '../hooks/use-account-sync';
import { POLL_MS, useRead } from '../hooks/use-read';
import { useAppDispatch, useAppSelector } from '../hooks/use-store';
import { catalogues, type Namespace } from '../i18n/catalogues';
import { BranchChoice } from '../screens/staff/branch-choice';
import type { StaffScreens, StaffTab } from '../screens/staff/routes';
import { PaidUpNotice } from '../screens/staff/service/paid-up-notice';
import { billingApi } from '../store/staff-billing-api';
import { staffChose } from '../store/staff-choices';
import { staffScreens } from './staff-screens';
import { TabbedArea, type TabTable } from './tabbed-area';

const NAMESPACES = Object.keys(catalogues) as Namespace[];

export default function StaffArea(): ReactNode {
  // The text of dialogs and of the photo viewer loads now, so that opening one never blanks a page.
  const { t } = useTranslation(['staff', 'problems', 'device', 'service']);
  useAccountSync();
  const dispatch = useAppDispatch();
  const branchId = useAppSelector(state => state.staffChoices?.branchId);
  const branchChoice = useMemo(
    () => ({ branchId, choose: (id?: string) => void dispatch(staffChose({ branchId: id })) }),
    [branchId, dispatch],
  );
  const dashboard = useRead(billingApi.endpoints.dashboard, { branchId }, { pollMs: POLL_MS });
  // An owner may have taken the chosen branch away from this account.
  const outOfScope = dashboard.error?.status === 404;
  useEffect(() => {
    if (outOfScope) branchChoice.choose(undefined);
  }, [outOfScope, branchChoice]);
  const badge = dashboard.data?.pendingPayments;
  const tabs: TabTable<StaffScreens, StaffTab> = {
    DashboardTab: { first: 'Dashboard', icon: 'grid', label: t('dashboard.title') },
    ReviewTab: { first: 'Review', icon: 'check-square', label: t('review.title'), badge },
    ServiceTab: {
      first: 'Service',
      icon: 'power',
      label: t('service:title'),
      badge: dashboard.data?.awaitingReconnection,
    },
    CustomersTab: { first: 'Customers', icon: 'users', label: t('customers.title') },
    MoreTab: { first: 'More', icon: 'menu', label: t('more.title') },
  };
  return (
    <BranchChoice value={branchChoice}>
      <TabbedArea screens={staffScreens} tabs={tabs} namespaces={NAMESPACES} />
      <PaidUpNotice />
    </BranchChoice>
  );
}
