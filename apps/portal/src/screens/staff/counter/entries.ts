import {
  amountToText,
  arrearsOn,
  type Counter,
  type CounterMethod,
  type Customer,
  type Day,
  LIMITS,
} from '@portal/contract';
import { priceAhead } from '../../../components/months-picker';
import type { Photo } from '../../../platform/photo/types';
import { typedAmount } from '../parts/typed-values';
import { allParts, type OtherPart, readSplit, type Split } from './other-parts';

/** What the cashier has entered. A null was left alone, and follows the rest of the form. */
export interface Entries {
  method: CounterMethod | null;
  amount: string | null;
  handed: string;
  paidOn: Day | '' | null;
  bankReference: string | null;
  /** The open invoices that were unticked. */
  invoiceIds: string[];
  monthsAhead: number;
  activateService: boolean | null;
  parts: OtherPart[];
  photo: Photo | null;
}

export const NO_ENTRIES: Entries = {
  method: null,
  amount: null,
  handed: '',
  paidOn: null,
  bankReference: null,
  invoiceIds: [],
  monthsAhead: 0,
  activateService: null,
  parts: [],
  photo: null,
};

/** The fields that the attached picture gave. */
export interface PictureFields {
  amount: number | null;
  transferDate: Day | null;
  bankReference: string | null;
}

/** The payment that the entries stand for, with every blank filled in. */
export interface Draft {
  method: CounterMethod;
  amountText: string;
  /** Null while the amount cannot be read. */
  total: number | null;
  paidOn: Day | '';
  bankReference: string;
  invoiceIds: string[];
  monthsAhead: number;
  activateService: boolean;
  split: Split;
  /** What the ticked invoices, the reconnection and the months ahead come to, less any credit. */
  due: number;
  /** Above what a customer could record themselves, and so perhaps a slip of the finger. */
  unusual: boolean;
}

export function draftOf(
  entries: Entries,
  picture: PictureFields | undefined,
  customer: Customer,
  counter: Counter,
): Draft {
  const digits = customer.currencyDigits;
  const ticked = counter.openInvoices.filter(({ id }) => !entries.invoiceIds.includes(id));
  const invoiced = ticked.reduce((sum, { remaining }) => sum + remaining, 0);
  const split = readSplit(entries.parts, customer);
  const given = entries.amount ?? (picture?.amount ? amountToText(picture.amount, digits) : null);

  // Ticked by itself only when the service is off for not paying, and this clears what is late.
  const arrears = arrearsOn(counter.today, counter.openInvoices);
  const own =
    given === null ? invoiced : (typedAmount(given, digits).amount ?? 0) - split.othersTotal;
  const activateService =
    customer.serviceStatus !== 'active' &&
    (entries.activateService ?? (customer.statusCause === 'unpaid' && own >= arrears));

  const monthsAhead = Math.min(entries.monthsAhead, counter.monthsAhead.charges.length);
  const extras =
    (activateService ? counter.reconnection.total : 0) +
    priceAhead(counter.monthsAhead, monthsAhead);
  const due = Math.max(0, invoiced + extras + Math.min(counter.balance, 0));
  const suggested = due + split.othersTotal;
  const amountText = given ?? (suggested > 0 ? amountToText(suggested, digits) : '');
  const total = typedAmount(amountText, digits).amount;
  const owed = entries.parts.reduce(
    (sum, part) => sum + Math.max(0, part.customer.balance),
    Math.max(0, counter.balance + extras),
  );
  return {
    method: entries.method ?? (entries.photo ? 'transfer' : 'cash'),
    amountText,
    total,
    paidOn: entries.paidOn ?? picture?.transferDate ?? counter.today,
    bankReference: entries.bankReference ?? picture?.bankReference ?? '',
    invoiceIds: ticked.map(({ id }) => id),
    monthsAhead,
    activateService,
    split,
    due,
    unusual: (total ?? 0) > owed * LIMITS.transferBalanceFactor,
  };
}

/** The upload, without its picture. */
export function formOf(draft: Draft, customerId: string, more: Record<string, string>): FormData {
  const { method, paidOn, bankReference, monthsAhead, activateService, split } = draft;
  const amount = draft.total ?? 0;
  const fields = {
    customerId,
    method,
    amount,
    paidOn,
    bankReference,
    monthsAhead,
    activateService,
  };
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...fields, ...more })) form.append(name, `${value}`);
  for (const id of draft.invoiceIds.slice(0, LIMITS.invoicesPerPayment))
    form.append('invoiceIds', id);
  if (split.others.length > 0)
    form.append('parts', JSON.stringify(allParts(customerId, amount, split)));
  return form;
}
