import type { PaymentDetail } from '@portal/contract';
import { useRef } from 'react';
import { randomId } from '../../../platform/random-id';
import { payApi } from '../../../store/pay-api';

interface CardPayment {
  start: () => void;
  starting: boolean;
  error: string | undefined;
  /** The server holds the payment but got no sheet for it. Starting again asks for that sheet. */
  stalled: boolean;
}

/** Starts a card payment of these invoices. A double tap, or a retry after no reply, starts one. */
export function useCardPayment(
  invoiceIds: string[],
  onStarted: (payment: PaymentDetail) => void,
): CardPayment {
  const [send, { isLoading, error }] = payApi.useStartCardPaymentMutation();
  const keys = useRef(new Map<string, string>());

  async function start(): Promise<void> {
    const choice = invoiceIds.join();
    const idempotencyKey = keys.current.get(choice) ?? randomId();
    keys.current.set(choice, idempotencyKey);
    const reply = await send({ invoiceIds, idempotencyKey });
    if (reply.data) onStarted(reply.data);
  }

  return {
    start: () => void start(),
    starting: isLoading,
    error: error?.message,
    stalled: error?.code === 'processor_unavailable',
  };
}
