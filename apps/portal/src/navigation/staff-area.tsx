import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { POLL_MS, useRead } from '../hooks/use-read';
import { BranchChoice } from '../screens/staff/branch-choice';
import { KeysSetting } from '../screens/staff/review/use-keys-setting';
import type { StaffScreens, StaffTab } from '../screens/staff/routes';
import { billingApi } from '../store/staff-billing-api';
import { staffScreens } from './staff-screens';
import { TabbedArea, type TabTable } from './tabbed-area';

export default function StaffArea(): ReactNode {
  // The text of dialogs and of the photo viewer loads now, so that opening one never blanks a page.
  const { t } = useTranslation(['staff', 'problems', 'device']);
  const [branchId, choose] = useState<string>();
  const [on, set] = useState(true);
  const branchChoice = useMemo(() => ({ branchId, choose }), [branchId]);
  const keysSetting = useMemo(() => ({ on, set }), [on]);
  const dashboard = useRead(billingApi.endpoints.dashboard, { branchId }, { pollMs: POLL_MS });
  const badge = dashboard.data?.pendingPayments;
  const tabs: TabTable<StaffScreens, StaffTab> = {
    DashboardTab: { first: 'Dashboard', icon: 'grid', label: t('dashboard.title') },
    ReviewTab: { first: 'Review', icon: 'check-square', label: t('review.title'), badge },
    CustomersTab: { first: 'Customers', icon: 'users', label: t('customers.title') },
    MoreTab: { first: 'More', icon: 'menu', label: t('more.title') },
  };
  return (
    <BranchChoice value={branchChoice}>
      <KeysSetting value={keysSetting}>
        <TabbedArea screens={staffScreens} tabs={tabs} />
      </KeysSetting>
    </BranchChoice>
  );
}
