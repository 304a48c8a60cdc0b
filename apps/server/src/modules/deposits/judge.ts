import type { CautionKind, ClueKind } from '@portal/contract';
import type { Clue, Person } from './clues';

/** What each clue is worth: when it is firm, and when it could be chance. */
const WEIGHTS: Record<ClueKind, [firm: number, loose: number]> = {
  invoice: [1000, 65],
  code: [1000, 1000],
  old_number: [1000, 10],
  id_number: [90, 40],
  payer: [80, 70],
  name: [50, 50],
  part_of_name: [20, 20],
};
const OWES_IT = 25;

/** These say whom the money is for. The others say who sent it, which may be a relative. */
const FOR_WHOM = new Set<ClueKind>(['invoice', 'code', 'old_number']);

export interface Lead {
  person: Person;
  clues: Clue[];
  /** The amount is what they owe: their balance, one invoice, or their oldest few. */
  owesIt: boolean;
  score: number;
  /** They lead only because other lines fit their rivals better. */
  byElimination?: boolean;
}

const has = ({ clues }: Lead, ...kinds: ClueKind[]): boolean =>
  clues.some(clue => kinds.includes(clue.kind));
const isAddressed = ({ clues }: Lead): boolean =>
  clues.some(clue => clue.firm && FOR_WHOM.has(clue.kind));
/** Any short number in a line is somebody's old number. */
const isChance = ({ clues }: Lead): boolean =>
  clues.every(clue => clue.kind === 'old_number' && !clue.firm);

/** The customers that a line's clues point at, the likeliest first. */
export function leadsOf(clues: Clue[], owes: (person: Person) => boolean): Lead[] {
  const byPerson = new Map<Person, Map<ClueKind, Clue>>();
  for (const clue of clues) {
    const kinds = byPerson.get(clue.person) ?? new Map<ClueKind, Clue>();
    if (!kinds.get(clue.kind)?.firm) kinds.set(clue.kind, clue);
    byPerson.set(clue.person, kinds);
  }
  return [...byPerson]
    .map(([person, kinds]) => {
      const [own, owesIt] = [[...kinds.values()], owes(person)];
      const score = own.reduce((sum, { kind, firm }) => sum + WEIGHTS[kind][firm ? 0 : 1], 0);
      return { person, clues: own, owesIt, score: score + (owesIt ? OWES_IT : 0) };
    })
    .filter(lead => lead.owesIt || !isChance(lead))
    .sort((one, other) => other.score - one.score);
}

/** Whether the line could as well be `rival`'s, given what points at `first`. */
function contests(rival: Lead, first: Lead): boolean {
  if (isChance(rival)) return false;
  if (isAddressed(rival) || has(rival, 'invoice')) return true;
  // A relative who has paid for them before, and now says so again.
  if (isAddressed(first) && has(first, 'payer')) return false;
  const namesake = has(first, 'name', 'part_of_name') && !has(rival, 'id_number', 'payer');
  return !(namesake && (isAddressed(first) || has(first, 'id_number')));
}

/** Why the first lead is not sure, going by the line alone. A name by itself never is. */
export function cautionOf(first: Lead, rivals: Lead[]): CautionKind | null {
  if (first.byElimination || rivals.some(rival => contests(rival, first))) return 'other_customer';
  if (!first.owesIt) return 'other_amount';
  // Invoices are numbered in a row and often have one amount, so one wrong digit fits a neighbour.
  const telling = first.clues.some(clue => clue.firm && clue.kind !== 'invoice');
  return first.clues.length > 1 || telling ? null : 'weak_clue';
}

/**
 * A customer whom another line fits better gives way to a rival who owes the amount and has no
 * line yet. That settles a namesake or a mistyped number, though never for sure.
 */
export function giveWay(lines: Iterable<Lead[]>): void {
  const all = [...lines];
  const best = new Map<Person, number>();
  for (const [lead, rival] of all) {
    if (lead && lead.score !== rival?.score)
      best.set(lead.person, Math.max(lead.score, best.get(lead.person) ?? 0));
  }
  for (const leads of all) {
    const [lead] = leads;
    const waiting = leads.filter(one => one.owesIt && !best.has(one.person) && !isChance(one));
    const [heir, second] = waiting;
    if (!lead || !heir || heir.score === second?.score) continue;
    const ahead = leads.filter(one => one !== heir && one.score >= heir.score);
    if (!ahead.every(one => (best.get(one.person) ?? 0) > one.score)) continue;
    if (ahead.length > 0) Object.assign(heir, { score: lead.score + 1, byElimination: true });
    leads.sort((one, other) => other.score - one.score);
  }
}
