import type { Home } from '@portal/contract';
import { useEffect, useRef } from 'react';
import { api } from '../store/api';
import { historyApi } from '../store/history-api';
import { homeApi } from '../store/home-api';
import { payApi } from '../store/pay-api';
import { loadReceiptPdf } from '../store/receipt-files';
import type { AppThunk } from '../store/store';
import { useBackOnline } from './use-back-online';
import { useAppDispatch, useAppSelector } from './use-store';

const selectHome = homeApi.endpoints.home.select();

const moneyOf = (home: Home): string =>
  JSON.stringify([home.balance, home.openInvoices, home.recentPayments, home.unsettledPayments]);

/** Reads what the way to a receipt shows, unless the device holds that receipt already. */
function keepReceipt(paymentId: string, receiptId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().savedReceipts?.some(({ receipt }) => receipt.id === receiptId)) return;
    const once = { subscribe: false, forceRefetch: true };
    const [receipt] = await Promise.all([
      dispatch(payApi.endpoints.receipt.initiate(receiptId, once)).unwrap(),
      dispatch(payApi.endpoints.payment.initiate(paymentId, once)).unwrap(),
    ]);
    await dispatch(loadReceiptPdf(receipt));
  };
}

/**
 * Keeps recent payments, invoices and the latest receipt on the device. Home is the one read that
 * is polled, so whenever its money changes, everything else about money is read again.
 */
export function useOfflineCopy(): void {
  const dispatch = useAppDispatch();
  const money = useAppSelector(state => {
    const home = selectHome(state).data;
    return home && moneyOf(home);
  });
  const { data, error, refetch } = historyApi.useHistoryCopyQuery();
  useBackOnline(() => void (error && refetch()));

  const lastMoney = useRef(money);
  useEffect(() => {
    if (lastMoney.current && money && money !== lastMoney.current)
      dispatch(api.util.invalidateTags(['Payment', 'Invoice']));
    lastMoney.current = money;
  }, [money, dispatch]);

  useEffect(() => {
    const latest = data?.payments.find(payment => payment.receiptId);
    // Nobody asked for it, and the next copy tries again.
    if (latest?.receiptId)
      dispatch(keepReceipt(latest.id, latest.receiptId)).catch(() => undefined);
  }, [data, dispatch]);
}
