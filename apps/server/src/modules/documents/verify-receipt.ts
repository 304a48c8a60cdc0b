import { CODE_ALPHABET, normalizeCode, type Verification } from '@portal/contract';
import type { Context } from '../../runtime/context';
import type { Issuer } from '../invoices/issuer';
import { receiptOrigin } from './receipt-origin';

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

/** A code as it is typed or pasted: alone or in its link, and with a sentence's marks around it. */
function codeIn(typed: string): string {
  const [, linked] = /\/verify(?:\/|\?(?:.*&)?code=)([^?#&]*)/i.exec(typed.slice(0, 300)) ?? [];
  return normalizeCode(linked ?? typed).replace(/[^\p{L}\p{N}]/gu, '');
}

/** What anyone who holds a receipt's code may learn about it. Null for an unknown code. */
export async function verifyReceipt(ctx: Context, typed: string): Promise<VerifiedReceipt | null> {
  const code = codeIn(typed);
  if (!WELL_FORMED.test(code)) return null;
  const row = await ctx.db
    .selectFrom('receipts')
    .innerJoin('payments', 'payments.id', 'receipts.paymentId')
    .select(['number', 'voidedAt', 'issuedOn', 'customerName', 'issuer'])
    .select(['paymentId', 'sequence', 'paidOn', 'transferDate', 'approvedOn'])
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
    ...(await receiptOrigin(ctx.db, row, row)),
    maskedName: maskName(row.customerName),
    branch: (JSON.parse(row.issuer) as Issuer).branch,
    sandbox: ctx.sandbox,
    number: row.number,
    code,
  };
}
