import type { Currency, ProofField, ProofReading } from '@portal/contract';
import type { Format } from './format';

/** What was read from a photo, as a person reads it. */
export function readingWords(
  { amount, transferDate, bankReference }: ProofReading,
  unit: Currency,
  format: Format,
): Record<ProofField, string | null> {
  return {
    amount: amount === null ? null : format.money(amount, unit),
    transferDate: transferDate && format.day(transferDate),
    bankReference,
  };
}
