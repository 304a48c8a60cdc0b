import type { CardDetail, CardPayer } from '@portal/contract';
import { api } from './api';
import { recordUrl } from './staff-requests';

export const cardsApi = api.injectEndpoints({
  endpoints: build => ({
    cardDetail: build.query<CardDetail, string>({
      query: id => recordUrl('/payments', id, 'card'),
      providesTags: ['Payment'],
    }),
    cardPayer: build.query<CardPayer, void>({
      query: () => ({ url: '/card-payer', save: false }),
    }),
  }),
});
