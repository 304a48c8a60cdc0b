import type {
  Invoice,
  InvoiceDetail,
  Page,
  Payment,
  PaymentDetail,
  PaymentLabel,
  Receipt,
} from '@portal/contract';
import { api, pagedQuery, showsAs } from './api';
import { MULTIPART } from './proofs-api';

interface Keyed {
  idempotencyKey: string;
}

interface TransferUpload extends Keyed {
  form: FormData;
  onProgress: (share: number) => void;
}

type Kind = 'payments' | 'invoices' | 'receipts';

/** An id may come from the address bar, so it is escaped. */
export function recordPath(kind: Kind, id: string, part?: 'pdf' | 'photo'): string {
  return `/${kind}/${encodeURIComponent(id)}${part ? `/${part}` : ''}`;
}

const MONEY = ['Payment', 'Invoice', 'Home'] as const;

/** The customer's payments, invoices and receipts. */
export const payApi = api.injectEndpoints({
  endpoints: build => ({
    payments: build.infiniteQuery<Page<Payment>, { label?: PaymentLabel }, string>({
      ...pagedQuery('/payments'),
      providesTags: ['Payment'],
    }),
    payment: build.query<PaymentDetail, string>({
      query: id => recordPath('payments', id),
      providesTags: ['Payment'],
    }),
    paymentWithKey: build.query<Payment | null, string>({
      query: idempotencyKey => ({ url: '/payments', params: { idempotencyKey }, save: false }),
      transformResponse: ({ items }: Page<Payment>) => items[0] ?? null,
      providesTags: ['Payment'],
    }),
    invoices: build.infiniteQuery<Page<Invoice>, void, string>({
      ...pagedQuery('/invoices'),
      providesTags: ['Invoice'],
    }),
    invoice: build.query<InvoiceDetail, string>({
      query: id => recordPath('invoices', id),
      providesTags: ['Invoice'],
    }),
    receipt: build.query<Receipt, string>({
      query: id => recordPath('receipts', id),
      providesTags: ['Payment'],
    }),
    recordTransfer: build.mutation<PaymentDetail, TransferUpload>({
      query: ({ form, idempotencyKey, onProgress }) => ({
        url: '/payments/transfer',
        method: 'POST',
        data: form,
        headers: { 'Idempotency-Key': idempotencyKey, ...MULTIPART },
        onProgress,
      }),
      // A refusal often means that the balance or an invoice has changed meanwhile.
      invalidatesTags: (_payment, error) => (error?.status === 0 ? [] : MONEY),
      onQueryStarted: showsAs('payment'),
    }),
  }),
});
