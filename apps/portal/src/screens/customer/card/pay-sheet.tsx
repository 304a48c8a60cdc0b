import type { Home } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/detail-row';
import { Sheet } from '../../../components/sheet';
import { useFormat } from '../../../i18n/format';

interface PaySheetProps {
  home: Home;
  onClose: () => void;
}

export default function PaySheet({ home, onClose }: PaySheetProps): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  return (
    <Sheet open title={t('card.title')} onClose={onClose}>
      <DetailRow label={t('card.total')} value={format.money(home.balance, home)} />
    </Sheet>
  );
}
