import { CODE_ALPHABET, normalizeCode, type Verification } from '@portal/contract';
import type { Context } from '../../runtime/context';
import type { Issuer } from '../invoices/issuer';

const WELL_FORMED = new RegExp(`^[${CODE_ALPHABET}]{12}$`);

export interface VerifiedReceipt extends Verification {
  number: string;
  code: string;
}

/** Each word's first letter. The dots hide its length, and a word of one letter is hidden whole. */
export function maskName(name: string): string {
  const words = name.split(/\s+/).map(word => [...word]);
  return words.map(([first, second]) => `${second ? first : ''}•••`).join(' ');
}

/** What anyone who holds a receipt's code may learn about it. Null for an unknown code. */
export async function verifyReceipt(ctx: Context, typed: string): Promise<VerifiedReceipt | null> {
  const code = normalizeCode(typed);
  if (!WELL_FORMED.test(code)) return null;
  const row = await ctx.db
    .selectFrom('receipts')
    .innerJoin('payments', 'payments.id', 'receipts.paymentId')
    .select(['number', 'voidedAt', 'issuedOn', 'customerName', 'issuer'])
    .select(['amount', 'currency', 'currencyDigits'])
    .where('verificationCode', '=', code)
    .executeTakeFirst();
  if (!row) return null;
  return {
    status: row.voidedAt ? 'voided' : 'valid',
    amount: row.amount,
    currency: row.currency,
    currencyDigits: row.currencyDigits,
    date: row.issuedOn,
    maskedName: maskName(row.customerName),
    branch: (JSON.parse(row.issuer) as Issuer).branch,
    sandbox: ctx.sandbox,
    number: row.number,
    code,
  };
}
