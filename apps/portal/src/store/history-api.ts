import type { Home, Invoice, Page, Payment } from '@portal/contract';
import { api } from './api';

/** The balance and the first page of each list, as they stood at one moment. */
export interface HistoryCopy {
  home: Home;
  payments: Payment[];
  invoices: Invoice[];
}

export const historyApi = api.injectEndpoints({
  endpoints: build => ({
    historyCopy: build.query<HistoryCopy, void>({
      async queryFn(_arg, _api, _options, ask) {
        const replies = await Promise.all(['/home', '/payments', '/invoices'].map(url => ask(url)));
        const error = replies.find(reply => reply.error)?.error;
        if (error) return { error };
        const [home, payments, invoices] = replies.map(reply => reply.data) as [
          Home,
          Page<Payment>,
          Page<Invoice>,
        ];
        const data = { home, payments: payments.items, invoices: invoices.items };
        return { data, meta: { save: true } };
      },
      providesTags: ['Payment', 'Invoice'],
    }),
  }),
});
