import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/page';

export default function StatementsScreen(): ReactNode {
  const { t } = useTranslation('tables');
  return <Page title={t('statements.title')} />;
}
