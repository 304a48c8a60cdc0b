import type { Claim, Day, Deposit } from '@portal/contract';
import { eachPaced } from '../../runtime/pace';
import { depositDays } from '../deposits/closeness';
import { ReferenceSet } from '../deposits/references';

/** Deposits filed by day under any key, so that looking one up costs the same in any statement. */
export class DepositShelf<Line extends Deposit = Deposit> {
  private readonly filed = new Map<string, Map<Day, Line[]>>();

  add(key: string, deposit: Line): void {
    const byDay = this.filed.get(key) ?? new Map<Day, Line[]>();
    const deposits = byDay.get(deposit.day) ?? [];
    // A line can repeat its reference.
    if (deposits.at(-1) !== deposit) deposits.push(deposit);
    this.filed.set(key, byDay.set(deposit.day, deposits));
  }

  /** At most `limit` deposits dated close to a transfer, the closest first. */
  near(key: string, transferDate: Day, limit: number): Line[] {
    const byDay = this.filed.get(key);
    if (!byDay) return [];
    const found: Line[] = [];
    for (const day of depositDays(transferDate))
      found.push(...(byDay.get(day)?.slice(0, limit - found.length) ?? []));
    return found;
  }
}

/**
 * Files each deposit under the claims' references that its text spells out: once by the reference,
 * and once by the reference and amount. It reads each line once, however many claims there are.
 */
export async function shelveByReference<Line extends Deposit>(
  claims: Claim[],
  deposits: Line[],
): Promise<DepositShelf<Line>> {
  const references = new ReferenceSet();
  await eachPaced(claims, ({ bankReference }) => references.add(bankReference));
  const shelf = new DepositShelf<Line>();
  await eachPaced(deposits, deposit => {
    for (const key of references.spelledIn(deposit.text)) {
      shelf.add(key, deposit);
      shelf.add(`${key} ${deposit.remaining || deposit.amount}`, deposit);
    }
  });
  return shelf;
}
