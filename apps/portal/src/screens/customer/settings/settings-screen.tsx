import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/page';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation('account');
  return <Page title={t('settings.title')} />;
}
