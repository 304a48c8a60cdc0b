import type { Receipt } from '@portal/contract';
import { useTranslation } from 'react-i18next';
import type { Read } from '../components/read';
import { api } from '../store/api';
import { loadReceiptPdf, newestReceipt } from '../store/receipt-files';
import { type Pdf, useBytes, usePdfFrom } from './use-pdf';
import { useAppDispatch } from './use-store';

/** Safari refuses a share that starts long after the press. */
const SHARE_CHECK_MS = 900;

export function useReceiptBytes(receipt: Receipt): Read<ArrayBuffer> {
  const dispatch = useAppDispatch();
  return useBytes(`${receipt.id} ${receipt.voided}`, () => dispatch(loadReceiptPdf(receipt)));
}

/** Saves or shares a payment's receipt: the newest, as it stands, whatever the screen last read. */
export function useReceiptPdf(shown: Pick<Receipt, 'id' | 'paymentId' | 'voided'>): Pdf {
  const { t } = useTranslation(['pay', 'common']);
  const dispatch = useAppDispatch();
  return usePdfFrom(async use => {
    const receipt = await dispatch(
      newestReceipt(shown, use === 'share' ? SHARE_CHECK_MS : undefined),
    );
    const { number, voided } = receipt;
    const changed = receipt.id !== shown.id || voided !== shown.voided;
    if (changed) dispatch(api.util.invalidateTags(['Payment', 'Invoice', 'Home']));
    const news = t(voided ? 'common:receiptNow.voided' : 'common:receiptNow.replaced', { number });
    return {
      name: t('file.receipt', { number }),
      bytes: await dispatch(loadReceiptPdf(receipt)),
      warning: changed ? news : undefined,
    };
  });
}
