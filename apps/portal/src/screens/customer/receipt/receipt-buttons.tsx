import type { Receipt } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/button';
import { useReceiptPdf } from '../../../hooks/use-receipt-pdf';

export function ReceiptButtons({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation('pay');
  const { download, share, busy } = useReceiptPdf(receipt);
  return (
    <ButtonRow
      buttons={[
        {
          label: t('receipt.download'),
          icon: 'download',
          busy: busy === 'download',
          onPress: download,
        },
        {
          label: t('receipt.share'),
          icon: 'share-2',
          variant: 'secondary',
          busy: busy === 'share',
          onPress: share,
        },
      ]}
    />
  );
}
