import type { Receipt } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/button';
import { usePdf } from '../../../hooks/use-pdf';
import { recordPath } from '../../../store/pay-api';

interface ReceiptButtonsProps {
  receipt: Receipt;
  /** The PDF, once it has been fetched. */
  bytes: ArrayBuffer | undefined;
}

export function ReceiptButtons({ receipt, bytes }: ReceiptButtonsProps): ReactNode {
  const { t } = useTranslation('pay');
  const name = t('file.receipt', { number: receipt.number });
  const { download, share, busy } = usePdf(recordPath('receipts', receipt.id, 'pdf'), name, bytes);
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
