import { type Day, daysBetween, isDay } from './days';
import { LIMITS } from './limits';
import type { FieldProblems, Problem } from './problems';
import { hasHiddenCharacters } from './text';

export interface TransferClaim {
  amount: number;
  transferDate: string;
  bankReference: string;
  hasPhoto: boolean;
}

export interface TransferStanding {
  balance: number;
  today: Day;
  formatAmount: (amount: number) => string;
}

export type TransferField = 'amount' | 'transferDate' | 'bankReference' | 'photo';

function amountProblem(
  amount: number,
  { balance, formatAmount }: TransferStanding,
): Problem | null {
  if (amount <= 0) return { key: 'amountPositive' };
  if (balance <= 0) return { key: 'nothingOwed' };
  const cap = Math.min(balance * LIMITS.transferBalanceFactor, LIMITS.amount);
  return amount > cap ? { key: 'amountOverCap', params: { cap: formatAmount(cap) } } : null;
}

export function dateProblem(transferDate: string, today: Day): Problem | null {
  if (!isDay(transferDate)) return { key: transferDate ? 'dayInvalid' : 'required' };
  const age = daysBetween(transferDate, today);
  if (age < 0) return { key: 'dayInFuture' };
  return age > LIMITS.transferAgeDays
    ? { key: 'dayTooOld', params: { days: LIMITS.transferAgeDays } }
    : null;
}

function referenceProblem(reference: string): Problem | null {
  if (!reference) return { key: 'required' };
  if (hasHiddenCharacters(reference)) return { key: 'hiddenCharacters' };
  return [...reference].length > LIMITS.bankReference
    ? { key: 'tooLong', params: { max: LIMITS.bankReference } }
    : null;
}

/** The rules of a recorded transfer. The form and the server both run this; empty means valid. */
export function checkTransfer(
  claim: TransferClaim,
  standing: TransferStanding,
): FieldProblems<TransferField> {
  const problems: Record<TransferField, Problem | null> = {
    amount: amountProblem(claim.amount, standing),
    transferDate: dateProblem(claim.transferDate, standing.today),
    bankReference: referenceProblem(claim.bankReference.trim()),
    photo: claim.hasPhoto ? null : { key: 'photoRequired' },
  };
  return Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));
}
