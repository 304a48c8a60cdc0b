import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/page';

export default function DashboardScreen(): ReactNode {
  const { t } = useTranslation('staff');
  return <Page title={t('dashboard.title')} />;
}
