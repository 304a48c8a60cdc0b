import type { Columns, StatementField } from '@portal/contract';
import { suggestColumns } from '../../spreadsheets/headings';
import type { Profile } from './column-profiles';
import { isCurrencyCode, markReader, statusMeaning } from './marks';
import { STATEMENT_VOCABULARY } from './vocabulary';

type Chosen = Columns<StatementField>;

const MOSTLY = 0.8;
const MOST_MARKS = 12;

const unused = (profiles: Profile[], columns: Chosen): Profile[] =>
  profiles.filter(({ position }) => !Object.values(columns).includes(position));
const goesBelowZero = ({ figures }: Profile): boolean => figures.some(one => (one ?? 0) < 0);

/** Account numbers, references and codes are numbers too, but long, padded or all alike. */
function holdsMoney({ amounts, days, cells, filled, distinct }: Profile): boolean {
  if (amounts < MOSTLY || days >= MOSTLY || filled === 0) return false;
  if (cells.some(cell => /[.,]\d{1,3}\D*$|^-\d/.test(cell)))
    return /[1-9]/.test([...distinct].join());
  return distinct.size > 1 && !cells.some(cell => /^0\d|^\d{8,}$/.test(cell));
}

/** Whether `balance` moves by `changes` from row to row, read down or up. */
function runsWith(balance: Profile, changes: (number | null)[], signed: boolean): boolean {
  const fits = (offset: number): number =>
    changes.filter((change, at) => {
      const [now, before] = [balance.figures[at], balance.figures[at + offset]];
      if (!change || typeof now !== 'number' || typeof before !== 'number') return false;
      return signed ? now - before === change : Math.abs(now - before) === Math.abs(change);
    }).length;
  return Math.max(fits(-1), fits(1)) >= Math.max(1, (changes.length - 1) / 2);
}

/** The amount, or the two columns of money in and out, where the contents leave no doubt which. */
function proposeMoney(money: Profile[]): Chosen {
  const others = (...taken: Profile[]): Profile[] => money.filter(one => !taken.includes(one));
  const full = money.filter(one => one.figures.filter(Boolean).length >= MOSTLY * one.cells.length);
  for (const amount of full) {
    if (others(amount).some(balance => runsWith(balance, amount.figures, false)))
      return { amount: amount.position };
  }
  for (const credit of money) {
    for (const debit of others(credit)) {
      if (credit.figures.some((figure, at) => figure && debit.figures[at])) continue;
      const net = credit.figures.map((one, at) => one || -Math.abs(debit.figures[at] ?? 0));
      const balances = others(credit, debit);
      // Equal amounts fit a balance either way round, and then nothing is proposed.
      const [fits, swapped] = [net, net.map(one => -one)].map(changes =>
        balances.some(balance => runsWith(balance, changes, true)),
      );
      if ((fits && !swapped) || (goesBelowZero(debit) && !goesBelowZero(credit)))
        return { credit: credit.position, debit: debit.position };
    }
  }
  const [only, ...rest] = money.length === 1 ? money : full.filter(goesBelowZero);
  // A card's statement may repeat each amount in its original currency.
  return only && rest.every(one => one.figures.join() === only.figures.join())
    ? { amount: only.position }
    : {};
}

/** Fills in the date, the money and the wording from the columns' contents, where no heading gave them. */
export function proposeColumns(profiles: Profile[], known: Chosen): Chosen {
  const columns = { ...known };
  const free = (): Profile[] => unused(profiles, columns);
  const propose = (field: StatementField, profile?: Profile): void => {
    if (profile && columns[field] === undefined) columns[field] = profile.position;
  };
  propose(
    'date',
    free().find(one => one.days >= MOSTLY && one.filled >= MOSTLY),
  );
  if (columns.amount === undefined && columns.credit === undefined) {
    const named = profiles.filter(({ position }) =>
      [known.balance, known.debit].includes(position),
    );
    const proposed = proposeMoney([...free().filter(holdsMoney), ...named]);
    const taken = [proposed.amount, proposed.credit].some(at =>
      named.some(one => one.position === at),
    );
    if (!taken) Object.assign(columns, proposed);
  }
  if (columns.description !== undefined || columns.reference !== undefined) return columns;
  const richness = ({ distinct }: Profile): number => [...distinct].join('').length;
  const [description, details] = free()
    .filter(one => one.days < MOSTLY && one.amounts < MOSTLY && /\p{L}{3}/u.test(one.cells.join()))
    .sort((one, other) => richness(other) - richness(one));
  propose('description', description);
  if (details && details.distinct.size > MOST_MARKS) propose('details', details);
  return columns;
}

/** How surely a column tells money in from money out. 0: not at all. */
function markScore({ heading, distinct, filled, cells }: Profile, signed: boolean): number {
  const values = [...distinct];
  if (values.length === 0 || values.length > MOST_MARKS) return 0;
  const meanings = values.map(markReader(heading, values));
  if (meanings.every(Boolean)) return 5;
  if (meanings.includes('out') && meanings.includes('in')) return 4;
  if (signed) return 0;
  if (values.every(value => /^(\p{L}{1,2}|[-+])$/u.test(value))) return 3;
  if (meanings.some(Boolean) && filled >= MOSTLY) return 2;
  const wordy = values.every(value => /^(\D{1,30}|\d)$/.test(value));
  return wordy && values.length > 1 && values.length < cells.length && filled === 1 ? 1 : 0;
}

/** Adds the columns that can show a line to be no deposit, or tell two deposits apart. */
export function addGuards(profiles: Profile[], chosen: Chosen): Chosen {
  const columns = { ...chosen };
  const free = (): Profile[] => unused(profiles, columns);
  const find = (field: StatementField, test: (profile: Profile) => boolean): void => {
    const found = columns[field] === undefined ? free().find(test) : undefined;
    if (found) columns[field] = found.position;
  };
  for (const field of ['direction', 'balance', 'status', 'currency', 'time', 'bankId'] as const) {
    const vocabulary = { [field]: STATEMENT_VOCABULARY[field] };
    find(field, ({ heading }) => field in suggestColumns([heading], vocabulary));
  }
  const few = ({ distinct }: Profile): string[] =>
    distinct.size > MOST_MARKS ? [] : [...distinct];
  find('status', one =>
    few(one).some(value => value.length <= 20 && statusMeaning(value) === 'out'),
  );
  find(
    'currency',
    one => one.filled === 1 && few(one).length > 0 && few(one).every(isCurrencyCode),
  );
  find('time', one => one.filled === 1 && one.cells.every(cell => /^\d{1,2}:\d\d/.test(cell)));

  const [amount, credit, debit] = [columns.amount, columns.credit, columns.debit].map(
    at => profiles[at ?? -1],
  );
  const changes = (credit ?? amount)?.figures.map((one, at) => one || (debit?.figures[at] ?? null));
  if (changes) find('balance', one => holdsMoney(one) && runsWith(one, changes, false));
  if (credit || !amount) return columns;
  const signed = goesBelowZero(amount);
  // A column called Type may only say "Transfer", beside another that holds the mark.
  const current = profiles[columns.direction ?? -1];
  const floor = current ? Math.max(2, markScore(current, signed)) : 0;
  const [best] = free()
    .map(profile => ({ profile, score: markScore(profile, signed) }))
    .sort((one, other) => other.score - one.score);
  if (best && best.score > floor) columns.direction = best.profile.position;
  return columns;
}
