import type { Day } from '@portal/contract';

/** What is unspent of one credit. */
export interface Funds {
  creditId: string;
  available: number;
}

export interface Debt {
  id: string;
  dueDate: Day;
  remaining: number;
}

export interface Allocation {
  creditId: string;
  invoiceId: string;
  amount: number;
}

/**
 * Spends funds in their order: on the chosen invoices first, then on the others, and within each
 * group by oldest due date. Afterwards either no funds or no debts remain.
 */
export function allocate(funds: Funds[], debts: Debt[], chosen: ReadonlySet<string>): Allocation[] {
  const rank = (debt: Debt): string => `${chosen.has(debt.id) ? 0 : 1} ${debt.dueDate} ${debt.id}`;
  const queue = debts.map(debt => ({ ...debt })).sort((a, b) => (rank(a) < rank(b) ? -1 : 1));
  const allocations: Allocation[] = [];
  let next = 0;
  for (const { creditId, available } of funds) {
    let left = available;
    for (let debt = queue[next]; debt && left > 0; debt = queue[next]) {
      const amount = Math.min(left, debt.remaining);
      allocations.push({ creditId, invoiceId: debt.id, amount });
      left -= amount;
      debt.remaining -= amount;
      if (debt.remaining === 0) next++;
    }
  }
  return allocations;
}
