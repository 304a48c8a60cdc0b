import type { ReportSection } from '@portal/contract';
import { expect } from 'vitest';
import type { Client } from '../support/client';

const sumOf = (rows: { amount: number }[]) => rows.reduce((sum, row) => sum + row.amount, 0);

/** Every page of a list. */
async function readAll(staff: Client, path: string): Promise<any[]> {
  const items = [];
  for (let cursor = ''; ;) {
    const page = await staff.read(`${path}${cursor && `&cursor=${cursor}`}`);
    items.push(...page.items);
    if (!page.nextCursor) return items;
    cursor = page.nextCursor;
  }
}

/**
 * Checks the report of a range in every currency: its equation, its breakdowns, and its closing debt
 * against customers' balances where the range reaches today. `limit` also adds up every figure's rows.
 */
export async function expectTiesOut(staff: Client, range: string, limit?: number) {
  const report = await staff.read(`/report?${range}`);
  const customers = report.to >= report.today ? await readAll(staff, '/customers?limit=200') : null;
  for (const section of report.currencies as ReportSection[]) {
    const { currency, openingDebt, closingDebt, movements: m, takings } = section;
    const billed = m.invoiced - m.voided - m.creditGiven + m.creditCancelled;
    expect(takings).toBe(m.collected - m.reversed - m.refunded + m.refundCancelled);
    expect(openingDebt + billed - takings).toBe(closingDebt);
    expect(section.difference).toBe(0);
    for (const rows of [section.byMethod, section.byStaff, section.byBranch, section.byDay])
      expect(sumOf(rows)).toBe(takings);
    const own = customers?.filter(customer => customer.currency === currency);
    if (own) expect(own.reduce((sum, { balance }) => sum + balance, 0)).toBe(closingDebt);
    if (!limit) continue;

    const { creditHeld, debts, deposits } = section;
    const figures = { openingDebt, closingDebt, takings, creditHeld, ...m, ...debts, ...deposits };
    const filters = [
      ...Object.entries(figures),
      ...section.byStaff.flatMap(({ staffId, byMethod }) =>
        byMethod.map(({ method, amount }) => [
          `takings&method=${method}&takenBy=${staffId ?? 'nobody'}`,
          amount,
        ]),
      ),
    ];
    for (const [filter, amount] of filters) {
      const path = `/report/rows?${range}&currency=${currency}&limit=${limit}&figure=${filter}`;
      expect(sumOf(await readAll(staff, path)), path).toBe(amount);
    }
  }
  return report;
}
