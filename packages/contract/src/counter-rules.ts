import type { Problem } from './problems';
import type { PaymentPart } from './schemas/counter';

/** The rules of a payment for several customers. The form and the server both run this. */
export function partsProblem(
  parts: PaymentPart[],
  total: number,
  formatAmount: (amount: number) => string,
): Problem | null {
  if (new Set(parts.map(part => part.customerId)).size < parts.length)
    return { key: 'partsRepeat' };
  const sum = parts.reduce((sum, part) => sum + part.amount, 0);
  if (sum === total) return null;
  return { key: 'partsSum', params: { sum: formatAmount(sum), total: formatAmount(total) } };
}
