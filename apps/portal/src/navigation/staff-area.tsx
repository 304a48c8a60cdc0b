import { lazy, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffScreens, StaffTab } from '../screens/staff/routes';
import { type ScreenTable, TabbedArea, type TabTable } from './tabbed-area';

const screens: ScreenTable<StaffScreens, StaffTab> = {
  Dashboard: {
    path: 'staff',
    tab: 'DashboardTab',
    component: lazy(() => import('../screens/staff/dashboard/dashboard-screen')),
  },
  Statements: {
    path: 'staff/statements',
    tab: 'DashboardTab',
    component: lazy(() => import('../screens/staff/statements/statements-screen')),
  },
  Import: {
    path: 'staff/import',
    tab: 'DashboardTab',
    component: lazy(() => import('../screens/staff/import/import-screen')),
  },
};

export default function StaffArea(): ReactNode {
  const { t } = useTranslation('staff');
  const tabs: TabTable<StaffScreens, StaffTab> = {
    DashboardTab: { first: 'Dashboard', icon: 'grid', label: t('dashboard.title') },
  };
  return <TabbedArea screens={screens} tabs={tabs} />;
}
