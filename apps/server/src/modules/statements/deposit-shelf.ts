import type { Claim, Day, Deposit } from '@portal/contract';
import { eachPaced } from '../../runtime/pace';
import { depositDays } from '../deposits/closeness';
import { runsOf, textKeyOf } from '../deposits/references';

/** Deposits filed by day under any key, so that looking one up costs the same in any statement. */
export class DepositShelf {
  private readonly filed = new Map<string, Map<Day, Deposit[]>>();
  private readonly closeDays = new Map<Day, Day[]>();

  add(key: string, deposit: Deposit): void {
    const byDay = this.filed.get(key) ?? new Map<Day, Deposit[]>();
    const deposits = byDay.get(deposit.day) ?? [];
    // A line can repeat its reference.
    if (deposits.at(-1) !== deposit) deposits.push(deposit);
    this.filed.set(key, byDay.set(deposit.day, deposits));
  }

  /** At most `limit` deposits dated close to a transfer, the closest first. */
  near(key: string, transferDate: Day, limit: number): Deposit[] {
    const byDay = this.filed.get(key);
    if (!byDay) return [];
    const days = this.closeDays.get(transferDate) ?? depositDays(transferDate);
    this.closeDays.set(transferDate, days);
    const found: Deposit[] = [];
    for (const day of days) found.push(...(byDay.get(day)?.slice(0, limit - found.length) ?? []));
    return found;
  }
}

/**
 * Files each deposit under the claims' references that its text spells out: once by the reference,
 * and once by the reference and amount. It reads each line once, however many claims there are.
 */
export async function shelveByReference(
  claims: Claim[],
  deposits: Deposit[],
): Promise<DepositShelf> {
  const references = new Set<string>();
  const lengths = new Set<number>();
  await eachPaced(claims, ({ bankReference }) => {
    const key = textKeyOf(bankReference);
    references.add(key);
    lengths.add(key.length);
  });
  const longest = Math.max(0, ...lengths);

  const shelf = new DepositShelf();
  await eachPaced(deposits, deposit => {
    const runs = runsOf(deposit.text);
    for (let start = 0; start < runs.length; start++) {
      let key = '';
      for (let end = start; end < runs.length && key.length < longest; end++) {
        key += runs[end];
        if (!lengths.has(key.length) || !references.has(key)) continue;
        shelf.add(key, deposit);
        shelf.add(`${key} ${deposit.amount}`, deposit);
      }
    }
  });
  return shelf;
}
