import type { CardDetail, PaymentDetail } from '@portal/contract';
import type { Read } from '../../../components/read';
import { useRead } from '../../../hooks/use-read';
import { cardsApi } from '../../../store/cards-api';

/** Read only for a card payment that is decided, since nothing in it matters before. */
export function useCardDetail({ id, method, status }: PaymentDetail): Read<CardDetail> {
  const skip = method !== 'card' || status === 'processing';
  return useRead(cardsApi.endpoints.cardDetail, id, { skip });
}
