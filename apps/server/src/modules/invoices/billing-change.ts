import type { BillingChange, Currency } from '@portal/contract';
import type { Charge } from '../../billing/cycle';

const sum = (rows: Charge[]): number => rows.reduce((total, row) => total + row.amount, 0);

export function billingChange(
  { currency, currencyDigits }: Currency,
  charges: Charge[],
  credits: Charge[] = [],
): BillingChange {
  return { charges, credits, total: sum(charges) - sum(credits), currency, currencyDigits };
}
