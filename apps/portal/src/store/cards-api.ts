import type { CardDetail, CardPayer, CardPaymentRequest, PaymentDetail } from '@portal/contract';
import { api } from './api';
import { postTo, postToRecord, recordUrl } from './staff-requests';

const invalidatesTags = ['Payment', 'Invoice', 'Home'] as const;

export const cardsApi = api.injectEndpoints({
  endpoints: build => ({
    cardDetail: build.query<CardDetail, string>({
      query: id => recordUrl('/payments', id, 'card'),
      providesTags: ['Payment'],
    }),
    cardPayer: build.query<CardPayer, void>({
      query: () => ({ url: '/card-payer', save: false }),
      providesTags: ['Home'],
    }),
    startCardPayment: build.mutation<PaymentDetail, CardPaymentRequest>({
      query: postTo('/payments/card'),
      invalidatesTags,
    }),
    cancelCardPayment: build.mutation<PaymentDetail, { id: string }>({
      query: postToRecord('/payments', 'cancel'),
      invalidatesTags,
    }),
  }),
});
