import type { Day } from '@portal/contract';

export interface Step {
  day: Day | null;
  time: string | null;
  /** As written. 0 for a line that only states the balance. */
  amount: number;
  balance: number | null;
}

type Directions<Line> = Map<Line, 'in' | 'out'>;

/** The lines, taken in this order, whose amount is the change from the balance before them. */
function provenIn<Line extends Step>(lines: Line[]): Directions<Line> {
  const proven: Directions<Line> = new Map();
  for (const [at, line] of lines.entries()) {
    const before = lines[at - 1]?.balance ?? null;
    if (before === null || line.balance === null || line.amount === 0) continue;
    const change = line.balance - before;
    if (Math.abs(change) === Math.abs(line.amount)) proven.set(line, change > 0 ? 'in' : 'out');
  }
  return proven;
}

/**
 * Which way each line moved the balance, for those that show it. Banks list lines oldest first or
 * newest first, and a run of equal amounts fits both, so the dates decide, then the fit, then the signs.
 */
export function proveByBalance<Line extends Step>(lines: Line[]): Directions<Line> {
  const [forwards, backwards] = [provenIn(lines), provenIn(lines.toReversed())];
  const dated = lines.filter(line => line.day);
  const [first = '', last = ''] = [dated[0], dated.at(-1)].map(one => `${one?.day} ${one?.time}`);
  if (first !== last) return first < last ? forwards : backwards;
  if (forwards.size !== backwards.size)
    return forwards.size > backwards.size ? forwards : backwards;
  if (!lines.some(line => line.amount < 0)) return new Map();
  const agreeing = (proven: Directions<Line>): number =>
    [...proven].filter(([line, way]) => line.amount > 0 === (way === 'in')).length;
  return agreeing(forwards) >= agreeing(backwards) ? forwards : backwards;
}
