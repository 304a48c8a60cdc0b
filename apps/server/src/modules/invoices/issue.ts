import type { Day, Instant, InvoiceKind } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import { newId } from '../../db/ids';
import { insertMany } from '../../db/insert-many';
import type { CustomerRow } from '../../db/tables/core';
import type { Trx } from '../../db/types';
import { takeNumbers } from '../branches/numbers';
import { branchOf } from '../branches/queries';
import { refreshStanding, settle } from '../ledger/settle';
import { moneyOf } from '../notifications/facts';
import { type NoticeDraft, notify } from '../notifications/notify';
import { documentNumber, issuerJson } from './issuer';

export interface InvoiceDraft {
  /** Locked, and as they stand before any of the drafts is issued. */
  customer: Pick<CustomerRow, 'id' | 'name' | 'balance'>;
  kind: InvoiceKind;
  amount: number;
  dueDate: Day;
  periodStart?: Day | null;
  periodEnd?: Day | null;
  planName?: string | null;
  description?: string | null;
}

/** Numbers, stores and announces invoices of one branch, and spends any credit on them. Gives their ids. */
export async function issueInvoices(
  trx: Trx,
  now: Instant,
  branchId: string,
  drafts: InvoiceDraft[],
): Promise<string[]> {
  if (drafts.length === 0) return [];
  const first = await takeNumbers(trx, branchId, 'invoice', drafts.length);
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
    remaining: draft.amount,
    currency: branch.currency,
    currencyDigits: branch.currencyDigits,
    dueDate: draft.dueDate,
    status: 'open' as const,
    customerName: draft.customer.name,
    planName: draft.planName ?? null,
    issuer,
    issuedAt: now,
    issuedOn: today,
  }));
  await insertMany(trx, 'invoices', invoices);

  const credit = new Map(drafts.map(({ customer }) => [customer.id, -customer.balance]));
  for (const [customerId, amount] of credit) if (amount > 0) await settle(trx, now, customerId);
  await refreshStanding(trx, [...credit.keys()]);

  const notices = invoices.map((invoice): NoticeDraft => {
    const { id, customerId, number, dueDate } = invoice;
    const creditLeft = (credit.get(customerId) ?? 0) - invoice.amount;
    credit.set(customerId, creditLeft);
    const facts = {
      event: 'invoice',
      number,
      dueDate,
      paidByCredit: creditLeft >= 0,
      ...moneyOf(invoice),
    } as const;
    return { ownerId: customerId, facts, targetRoute: `/invoices/${id}` };
  });
  await notify(trx, now, notices);
  return invoices.map(invoice => invoice.id);
}
