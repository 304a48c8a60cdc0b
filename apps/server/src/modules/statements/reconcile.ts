import type { Claim, Day, Deposit, Doubt, Findings } from '@portal/contract';
import { eachPaced } from '../../runtime/pace';
import { depositDays } from '../deposits/closeness';
import { appearsWhole, isTelling, textKeyOf } from '../deposits/references';
import { DepositShelf, shelveByReference } from './deposit-shelf';

const SUGGESTIONS = 3;
/** A reference found in this many lines is a common word, and names none of them. */
const COMMON_FROM = 20;

export interface Books {
  /** Pending transfers, and approved ones that no deposit backs yet. */
  claims: Claim[];
  deposits: Deposit[];
}

/** What one claim's reference points at, among the deposits of its amount and days. */
interface Lead<Line = Deposit> {
  claim: Claim;
  key: string;
  whole: Line[];
  partial: Line[];
  telling: boolean;
}

export interface Reconciled {
  /** By claim id, for pending claims. */
  exact: Map<string, Deposit>;
  /** Ids of the deposits that some claim's reference points at. */
  mentioned: Set<string>;
  findingsOf(claim: Claim): Findings;
}

const payerOn = ({ customerId, amount }: Claim, day: Day): string =>
  `${customerId} ${amount} ${day}`;

const isFree = (deposit: Deposit): boolean => deposit.remaining > 0 && !deposit.creditedElsewhere;

function leadOf<Line extends Deposit>(claim: Claim, shelf: DepositShelf<Line>): Lead<Line> {
  const key = textKeyOf(claim.bankReference);
  const near = shelf.near(`${key} ${claim.amount}`, claim.transferDate, COMMON_FROM);
  const whole = near.filter(deposit => appearsWhole(claim.bankReference, deposit.text));
  const partial = near.filter(deposit => !whole.includes(deposit));
  const telling = isTelling(claim.bankReference) && near.length < COMMON_FROM;
  return { claim, key, whole, partial, telling };
}

/** A vague reference lays claim to a deposit only when it points at no other. */
function contended({ whole, partial, telling }: Lead): Deposit[] {
  const all = [...whole, ...partial];
  return telling || all.length === 1 ? all : [];
}

/**
 * Matches claims to deposits, with no I/O. A match is exact only when it is the sole candidate
 * from both sides. Used deposits and approved claims count as candidates, so neither is paid twice.
 */
export async function reconcile({ claims, deposits: all }: Books): Promise<Reconciled> {
  const deposits = all.filter(deposit => !deposit.returnedOn);
  const takenBack = await shelveByReference(
    claims,
    all.filter(deposit => deposit.returnedOn),
  );
  const byReference = await shelveByReference(claims, deposits);
  const leads = new Map<string, Lead>();
  const claimants = new Map<string, number>();
  // A transfer approved under a mistyped reference may be the money that its customer now claims again.
  const credited = new Set<string>();
  await eachPaced(claims, claim => {
    if (claim.status === 'approved')
      for (const day of depositDays(claim.transferDate)) credited.add(payerOn(claim, day));
    const lead = leadOf(claim, byReference);
    leads.set(claim.id, lead);
    for (const { id } of contended(lead)) claimants.set(id, (claimants.get(id) ?? 0) + 1);
  });

  const exact = new Map<string, Deposit>();
  const matched = new Set<Deposit>();
  await eachPaced(leads.values(), ({ claim, whole: [deposit, second], partial, telling }) => {
    if (claim.status !== 'pending' || !telling || !deposit || second || partial.length > 0) return;
    if (!isFree(deposit) || deposit.remaining < deposit.amount) return;
    if (claimants.get(deposit.id) !== 1) return;
    if (credited.has(payerOn(claim, deposit.day))) return;
    exact.set(claim.id, deposit);
    matched.add(deposit);
  });

  const isSpare = (deposit: Deposit): boolean => isFree(deposit) && !matched.has(deposit);
  const byAmount = new DepositShelf();
  await eachPaced(deposits, deposit => {
    if (isSpare(deposit)) byAmount.add(String(deposit.remaining), deposit);
  });

  function findingsOf(claim: Claim): Findings {
    const match = exact.get(claim.id);
    if (match) return { exact: match, suggestions: [], used: [], returned: [] };
    const lead = leads.get(claim.id) ?? leadOf(claim, byReference);
    const named = lead.telling ? byReference.near(lead.key, claim.transferDate, COMMON_FROM) : [];
    const ranked: [Doubt, Deposit[]][] = [
      [lead.telling ? 'two_candidates' : 'short_reference', lead.whole],
      ['partial_reference', lead.partial],
      ['other_amount', named.filter(deposit => deposit.remaining !== claim.amount)],
    ];
    const byName = ranked.flatMap(([doubt, found]) =>
      found.filter(isSpare).map(deposit => ({ deposit, doubt })),
    );
    const suggestions = byName.length
      ? byName
      : byAmount
          .near(String(claim.amount), claim.transferDate, SUGGESTIONS)
          .map(deposit => ({ deposit, doubt: 'amount_only' as const }));
    const used = [...new Set([...contended(lead), ...named])].filter(deposit => !isFree(deposit));
    return {
      exact: null,
      suggestions: suggestions.slice(0, SUGGESTIONS),
      used: used.slice(0, SUGGESTIONS),
      returned: lead.telling ? takenBack.near(lead.key, claim.transferDate, SUGGESTIONS) : [],
    };
  }

  return { exact, mentioned: new Set(claimants.keys()), findingsOf };
}

/** Gives each approved claim the closest free deposit that holds its reference, or else a returned one. */
export async function pairApproved<Approved extends Claim, Line extends Deposit>(
  approved: Approved[],
  deposits: Line[],
): Promise<Map<Line, Approved>> {
  const pairs = new Map<Line, Approved>();
  const shelf = await shelveByReference(approved, deposits.filter(isFree));
  await eachPaced(approved, claim => {
    const { whole, telling } = leadOf(claim, shelf);
    const spare = telling ? whole.filter(candidate => !pairs.has(candidate)) : [];
    const deposit = spare.find(candidate => !candidate.returnedOn) ?? spare[0];
    if (deposit) pairs.set(deposit, claim);
  });
  return pairs;
}
