import { type Day, daysBetween, MATCHING } from '@portal/contract';
import type { WithdrawalRow } from '../../db/tables/statements';
import { fold } from '../../fold';
import { eachPaced } from '../../runtime/pace';
import { textKeyOf } from '../deposits/references';
import { isBankWord, wordsOf } from '../deposits/wording';

interface Line {
  day: Day;
  amount: number;
  text: string;
}
export type Withdrawal = Line & Pick<WithdrawalRow, 'kind'>;

const RETURN_WORD =
  /^(return|revers|revert|recall|refund|chargeback|bounce|unpaid|dishonou?r|reject|cancel|devol|devuel|anula|rechaz|contracargo|extorno|estorno|storno|retour|ruckbuch|rucklast)/;

/** With nothing to name it, a return is taken for a deposit only this soon after, and if there is one. */
const NAMELESS_DAYS = 10;
/** A number in more deposits of one amount than this is the account's or the bank's own. */
const COMMON_ABOVE = 3;

const referencesOf = (text: string): string[] =>
  (text.toUpperCase().match(/[A-Z\d]{5,}/g) ?? []).flatMap(word => {
    const digits = word.match(/\d{5,}/g);
    return digits ?? (/\d.*\d/.test(word) && /[A-Z].*\d.*[A-Z]/.test(word) ? [word] : []);
  });

export interface Returns<Deposit, Out> {
  returned: Map<Deposit, Out>;
  /** Lines that say that money went back, and that fit more than one deposit. */
  unplaced: Out[];
}

/**
 * Finds the deposits that the bank took back, with no I/O. A line of the same amount takes one back
 * when it repeats its reference, or says that it is a return and can mean no other.
 * Both lists are in order of day.
 */
export async function findReturns<Deposit extends Line, Out extends Withdrawal>(
  deposits: Deposit[],
  withdrawals: Out[],
): Promise<Returns<Deposit, Out>> {
  const amounts = new Set(withdrawals.map(({ amount }) => amount));
  const filed = new Map<string, Deposit[]>();
  const fileUnder = (keysOf: (deposit: Deposit) => string[]): Promise<void> =>
    eachPaced(deposits, deposit => {
      if (!amounts.has(deposit.amount)) return;
      for (const key of new Set(keysOf(deposit).map(key => `${deposit.amount} ${key}`))) {
        const shelf = filed.get(key);
        if (shelf) shelf.push(deposit);
        else filed.set(key, [deposit]);
      }
    });
  await fileUnder(({ text }) => referencesOf(text));
  if (withdrawals.some(({ kind }) => kind === 'undone'))
    await fileUnder(({ day, text }) => [`${day} ${textKeyOf(text)}`]);

  const returned = new Map<Deposit, Out>();
  const under = ({ amount }: Out, key: string): Deposit[] => filed.get(`${amount} ${key}`) ?? [];
  const before = (out: Out, found: Deposit[], days: number = MATCHING.returnDays): Deposit[] =>
    found.filter(deposit => {
      const age = deposit.day <= out.day ? daysBetween(deposit.day, out.day) : Infinity;
      return age <= days && !returned.has(deposit);
    });

  const nameless: Out[] = [];
  await eachPaced(withdrawals, out => {
    const sameLine = under(out, `${out.day} ${textKeyOf(out.text)}`);
    const named = referencesOf(out.text)
      .map(reference => under(out, reference))
      .filter(found => found.length > 0 && found.length <= COMMON_ABOVE)
      .sort((one, other) => one.length - other.length)[0];
    const saysReturn = fold(out.text)
      .split(/[^a-z]+/)
      .some(word => RETURN_WORD.test(word));
    const deposit = before(out, out.kind === 'undone' ? sameLine : (named ?? [])).at(-1);
    if (deposit) returned.set(deposit, out);
    else if (saysReturn && !named && out.kind === 'outgoing') nameless.push(out);
  });

  const unplaced: Out[] = [];
  if (nameless.length > 0) await fileUnder(({ text }) => ['', ...wordsOf(text)]);
  await eachPaced(nameless, out => {
    const [rarest, ...others] = wordsOf(out.text)
      .filter(word => !isBankWord(word) && !RETURN_WORD.test(word))
      .map(word => under(out, word))
      .sort((one, other) => one.length - other.length);
    const byName = before(out, rarest ?? []).filter(one => others.every(all => all.includes(one)));
    const fitting = byName.length > 0 ? byName : before(out, under(out, ''), NAMELESS_DAYS);
    const [only, second] = fitting;
    // A return that names another payer or reference is not this deposit's for want of a better.
    const fits = byName.length > 0 || (!rarest && referencesOf(out.text).length === 0);
    if (only && !second && fits) returned.set(only, out);
    else if (only) unplaced.push(out);
  });
  return { returned, unplaced };
}
