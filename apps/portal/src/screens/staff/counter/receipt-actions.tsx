import type { PaymentDetail, Receipt } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components/button';
import { ShareMessage } from '../../../components/share-message';
import { usePdf } from '../../../hooks/use-pdf';
import { usePortal } from '../../../hooks/use-portal';
import { useFormat } from '../../../i18n/format';
import { recordUrl } from '../../../store/staff-requests';
import { PAPERS, type Printer } from './use-print';

interface ReceiptActionsProps {
  payment: PaymentDetail;
  receipt: Receipt;
  printer: Printer;
}

/** Print, share and download. The message's link opens the public page that proves the receipt. */
export function ReceiptActions({ payment, receipt, printer }: ReceiptActionsProps): ReactNode {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const portal = usePortal();
  const pdf = usePdf(recordUrl('/receipts', receipt.id, 'pdf'), receipt.number);
  const message = t('print.message', {
    name: payment.customerName,
    provider: portal?.providerName,
    amount: format.money(payment.amount, payment),
    number: receipt.number,
    link: `${portal?.publicUrl}/verify/${receipt.verificationCode}`,
  });
  return (
    <>
      <ButtonRow
        buttons={PAPERS.map(paper => ({
          icon: 'printer',
          label: t(`print.${paper}`),
          variant: paper === printer.usual ? 'primary' : 'secondary',
          busy: paper === printer.busy,
          onPress: () => void printer.print(paper),
        }))}
      />
      {!receipt.voided && <ShareMessage text={message} />}
      <Button
        variant="secondary"
        icon="download"
        label={t('receipt.download')}
        busy={Boolean(pdf.busy)}
        onPress={pdf.download}
      />
    </>
  );
}
