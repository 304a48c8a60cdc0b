import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/page';

export default function TransferScreen(): ReactNode {
  const { t } = useTranslation('pay');
  return <Page title={t('transfer.title')} />;
}
