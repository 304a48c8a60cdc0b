import type { Day, Instant, InvoiceKind } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import { newId } from '../../db/ids';
import type { CustomerRow } from '../../db/tables/customers';
import type { Trx } from '../../db/types';
import { found } from '../../refusal';
import { takeNumbers } from '../branches/numbers';
import { branchOf } from '../branches/queries';
import { addDebts } from '../ledger/debts';
import { moneyOf } from '../notifications/facts';
import { type NoticeDraft, notify } from '../notifications/notify';
import { documentNumber, issuerJson } from './issuer';

export interface InvoiceDraft {
  /** Locked. */
  customer: Pick<CustomerRow, 'id' | 'name'>;
  kind: InvoiceKind;
  amount: number;
  dueDate: Day;
  periodStart?: Day | null;
  periodEnd?: Day | null;
  planName?: string | null;
  description?: string | null;
}

export interface IssueOptions {
  /** No notice, for invoices that the customer is paying as they are issued. */
  quiet?: boolean;
}

/** Numbers, stores and announces invoices of one branch, and spends any credit on them. Gives their ids. */
export async function issueInvoices(
  trx: Trx,
  now: Instant,
  branchId: string,
  drafts: InvoiceDraft[],
  { quiet }: IssueOptions = {},
): Promise<string[]> {
  if (drafts.length === 0) return [];
  const first = await takeNumbers(trx, now, branchId, 'invoice', drafts.length);
  const branch = await branchOf(trx, { branchId });
  const issuer = await issuerJson(trx, branch);
  const { today } = branchTime(now, branch.timezone);

  const invoices = drafts.map((draft, index) => ({
    id: newId(),
    customerId: draft.customer.id,
    branchId,
    sequence: first + index,
    number: documentNumber(branch, 'invoice', first + index),
    kind: draft.kind,
    description: draft.description || null,
    periodStart: draft.periodStart ?? null,
    periodEnd: draft.periodEnd ?? null,
    amount: draft.amount,
    currency: branch.currency,
    currencyDigits: branch.currencyDigits,
    dueDate: draft.dueDate,
    customerName: draft.customer.name,
    planName: draft.planName ?? null,
    issuer,
    issuedAt: now,
    issuedOn: today,
  }));
  const remaining = await addDebts(trx, now, invoices);

  const notices = invoices.map((invoice): NoticeDraft => {
    const { id, customerId, number, dueDate } = invoice;
    const facts = {
      event: 'invoice',
      number,
      dueDate,
      remaining: found(remaining.get(id)),
      ...moneyOf(invoice),
    } as const;
    return { ownerId: customerId, facts, targetRoute: `/invoices/${id}` };
  });
  if (!quiet) await notify(trx, now, notices);
  return invoices.map(invoice => invoice.id);
}
