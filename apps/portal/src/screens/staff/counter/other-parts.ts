import { type Currency, type Customer, type PaymentPart, type Problem } from '@portal/contract';
import { typedAmount } from '../parts/typed-values';

/** What another customer gets of a payment, as it was typed. The payer gets the rest. */
export interface OtherPart {
  customer: Customer;
  amount: string;
  activateService: boolean;
}

export interface Split {
  others: PaymentPart[];
  othersTotal: number;
  /** The first mistake in a typed part, with whose it is. */
  mistake?: { name: string; problem: Problem };
}

export function readSplit(typed: OtherPart[], { currencyDigits }: Currency): Split {
  const split: Split = { others: [], othersTotal: 0 };
  for (const { customer, amount: text, activateService } of typed) {
    const { amount, problem = { key: 'amountPositive' } } = typedAmount(text, currencyDigits);
    if (!amount || amount < 0) split.mistake ??= { name: customer.name, problem };
    else {
      split.others.push({ customerId: customer.id, amount, activateService });
      split.othersTotal += amount;
    }
  }
  return split;
}

/** Every part of a payment of `total`, the payer's first. */
export function allParts(payerId: string, total: number, split: Split): PaymentPart[] {
  return [{ customerId: payerId, amount: total - split.othersTotal }, ...split.others];
}
