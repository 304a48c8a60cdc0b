import { lazy, type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { onDemand } from '../components/on-demand';
import { useUnreadCount } from '../hooks/use-unread-count';
import HomeScreen from '../screens/customer/home/home-screen';
import type { CustomerScreens, CustomerTab } from '../screens/customer/routes';
import { paymentScreens } from './payment-screens';
import { type ScreenTable, TabbedArea, type TabTable } from './tabbed-area';

const screens: ScreenTable<CustomerScreens, CustomerTab> = {
  ...paymentScreens,
  Home: { path: 'home', tab: 'HomeTab', component: HomeScreen },
  Inbox: {
    path: 'inbox',
    tab: 'InboxTab',
    component: onDemand(() => import('../screens/customer/inbox/inbox-screen')),
  },
  Settings: {
    path: 'settings',
    tab: 'SettingsTab',
    component: onDemand(() => import('../screens/customer/settings/settings-screen')),
  },
  ChangePin: {
    path: 'settings/pin',
    tab: 'SettingsTab',
    component: onDemand(() => import('../screens/customer/settings/change-pin-screen')),
  },
};

const NAMESPACES = ['pay', 'card', 'proof', 'problems', 'device', 'credits', 'account'] as const;

// Without this code the screens still work, and its work starts at the next load.
const NoticeSync = lazy(() => import('./notice-sync').catch(() => ({ default: () => null })));
const OfflineCopy = lazy(() => import('./offline-copy').catch(() => ({ default: () => null })));

export function CustomerArea(): ReactNode {
  const { t } = useTranslation();
  const tabs: TabTable<CustomerScreens, CustomerTab> = {
    HomeTab: { first: 'Home', icon: 'home', label: t('tabs.home') },
    HistoryTab: { first: 'History', icon: 'file-text', label: t('tabs.history') },
    InboxTab: { first: 'Inbox', icon: 'bell', label: t('tabs.inbox'), badge: useUnreadCount() },
    SettingsTab: { first: 'Settings', icon: 'menu', label: t('tabs.settings') },
  };
  return (
    <TabbedArea screens={screens} tabs={tabs} namespaces={NAMESPACES}>
      {openPath => (
        <Suspense>
          <NoticeSync openPath={openPath} />
          <OfflineCopy />
        </Suspense>
      )}
    </TabbedArea>
  );
}
