import type { PaymentDetail, Receipt } from '@portal/contract';
import { currentLocale } from '../i18n/i18n';
import type { ApiError } from '../services/http';
import { api } from './api';
import { filesApi } from './files-api';
import { recordPath } from './pay-api';
import { receiptSaved, type SavedReceipt } from './saved-receipts';
import type { AppThunk, RootState } from './store';

const encode = (bytes: ArrayBuffer): string =>
  btoa(Array.from(new Uint8Array(bytes), byte => String.fromCharCode(byte)).join(''));

const decode = (text: string): ArrayBuffer =>
  Uint8Array.from(atob(text), character => character.charCodeAt(0)).buffer;

const savedFor = (state: RootState, paymentId: string): SavedReceipt | undefined =>
  state.savedReceipts?.find(({ receipt }) => receipt.paymentId === paymentId);

const receiptsApi = api.injectEndpoints({
  endpoints: build => ({
    // A mutation, so that it is always asked and never cached.
    paymentNow: build.mutation<PaymentDetail, { id: string; timeoutMs?: number }>({
      query: ({ id, timeoutMs }) => ({ url: recordPath('payments', id), timeoutMs }),
    }),
  }),
});

/** A receipt's PDF, from the device when it holds that very one. Rejects with an `ApiError`. */
export function loadReceiptPdf(receipt: Receipt): AppThunk<Promise<ArrayBuffer>> {
  return async (dispatch, getState) => {
    const locale = currentLocale();
    const saved = savedFor(getState(), receipt.paymentId);
    const same = saved?.receipt.id === receipt.id && saved.receipt.voided === receipt.voided;
    if (same && saved.locale === locale) return decode(saved.pdf);
    const path = recordPath('receipts', receipt.id, 'pdf');
    try {
      const load = filesApi.endpoints.loadBytes.initiate(path, { track: false });
      const bytes = await dispatch(load).unwrap();
      const superseded = saved && saved.receipt.issuedAt > receipt.issuedAt;
      if (!superseded) dispatch(receiptSaved({ receipt, locale, pdf: encode(bytes) }));
      return bytes;
    } catch (error) {
      if (same && (error as ApiError).status === 0) return decode(saved.pdf);
      throw error;
    }
  };
}

/**
 * A payment's receipt as it stands now, since the one on screen may have been replaced or voided.
 * Without a reply it is the saved one, if that is the one on screen.
 */
export function newestReceipt(
  shown: Pick<Receipt, 'id' | 'paymentId'>,
  timeoutMs?: number,
): AppThunk<Promise<Receipt>> {
  return async (dispatch, getState) => {
    const saved = savedFor(getState(), shown.paymentId)?.receipt;
    const fallback = saved?.id === shown.id ? saved : undefined;
    const call = { id: shown.paymentId, timeoutMs: fallback && timeoutMs };
    try {
      const ask = receiptsApi.endpoints.paymentNow.initiate(call, { track: false });
      return (await dispatch(ask).unwrap()).receipt as Receipt;
    } catch (error) {
      if (fallback && (error as ApiError).status === 0) return fallback;
      throw error;
    }
  };
}
