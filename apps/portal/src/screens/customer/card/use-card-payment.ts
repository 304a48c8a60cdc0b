import type { CardPaymentRequest, Home, PaymentDetail } from '@portal/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackOnline } from '../../../hooks/use-back-online';
import { type ApiError, isApiError } from '../../../services/http';
import { mayHaveArrived } from '../../../services/idempotency';
import { cardsApi } from '../../../store/cards-api';

interface Listeners {
  onStarted: (payment: PaymentDetail) => void;
  /** Its reply was lost, but Home shows that the payment exists. */
  onFound: (id: string) => void;
  onRefused: (error: ApiError) => void;
}

interface CardPayment<Figures> {
  start: (request: CardPaymentRequest) => void;
  /** The customer has changed what they are paying. */
  forget: () => void;
  starting: boolean;
  error: string | undefined;
  /**
   * The figures as they stood at the press, for as long as a payment may exist. Home changes under
   * the sheet once it does, and a second press must ask for the very same thing.
   */
  pressedOn: Figures | undefined;
}

function cardPaymentsIn({ recentPayments, unsettledPayments }: Home): string[] {
  return [...unsettledPayments, ...recentPayments]
    .filter(({ method }) => method === 'card')
    .map(({ id }) => id);
}

/** Starts a card payment. A double tap, or a retry after no reply, starts one. */
export function useCardPayment<Figures extends { home: Home }>(
  figures: Figures,
  { onStarted, onFound, onRefused }: Listeners,
): CardPayment<Figures> {
  const { t } = useTranslation();
  const [send, { isLoading, error: failure, reset }] = cardsApi.useStartCardPaymentMutation();
  const error = isApiError(failure) ? failure : undefined;
  const [pressedOn, setPressedOn] = useState<Figures>();
  const [backOnline, setBackOnline] = useState(false);
  useBackOnline(() => setBackOnline(true));

  async function start(request: CardPaymentRequest): Promise<void> {
    setPressedOn(pressedOn ?? figures);
    const reply = await send(request);
    setBackOnline(false);
    if (reply.data) return onStarted(reply.data);
    if (!isApiError(reply.error) || mayHaveArrived(reply.error)) return;
    setPressedOn(undefined);
    onRefused(reply.error);
  }

  // When only the processor was silent, the payment has no sheet yet, and a press asks for one.
  const lost = mayHaveArrived(error) && error?.code !== 'processor_unavailable';
  const known = pressedOn && cardPaymentsIn(pressedOn.home);
  const foundId = lost && known && cardPaymentsIn(figures.home).find(id => !known.includes(id));
  const found = useEffectEvent(onFound);
  useEffect(() => {
    if (foundId) found(foundId);
  }, [foundId]);

  return {
    start: request => void start(request),
    forget() {
      setPressedOn(undefined);
      reset();
    },
    starting: isLoading,
    error: backOnline && error?.status === 0 ? t('error.backOnline') : failure?.message,
    pressedOn,
  };
}
