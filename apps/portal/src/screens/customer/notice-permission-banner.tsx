import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '../../components/banner';
import { useNoticePermission } from '../../hooks/use-notice-permission';

/** Offers notifications until the customer has decided, and says so if they are denied. */
export function NoticePermissionBanner(): ReactNode {
  const { t } = useTranslation('home');
  const [permission, request] = useNoticePermission();
  if (permission === 'undecided')
    return <Banner icon="bell" message={t('notices.offer')} onPress={request} />;
  if (permission !== 'denied') return null;
  // A phone can open its own settings; a page cannot open the browser's.
  return Platform.OS === 'web' ? (
    <Banner tone="quiet" icon="bell-off" message={t('notices.deniedInBrowser')} />
  ) : (
    <Banner tone="quiet" icon="bell-off" message={t('notices.denied')} onPress={request} />
  );
}
