import { addDays, type Day, daysBetween, MATCHING, type Suggestion } from '@portal/contract';
import { literal } from '../../db/literal';
import type { Db } from '../../db/types';
import { eachPaced, slicesOf } from '../../runtime/pace';
import { scan, scanAll } from '../scan';
import { accountIdsIn, branchesSharingWith } from './accounts';
import { type Clue, Directory, type Person } from './clues';
import { cautionOf, giveWay, type Lead, leadsOf } from './judge';
import {
  BY_DAY,
  BY_TRANSFER_DATE,
  freeDepositsOf,
  readDeposits,
  type StoredDeposit,
  transfersOf,
} from './queries';
import { isTelling, ReferenceSet } from './references';
import { readWording, type Wording } from './wording';

/** Long enough to know a payer who pays once a quarter. */
const PAYER_MEMORY_DAYS = 130;
const IDS_PER_QUERY = 500;
const CANDIDATES = 5;

export const NO_SUGGESTION: Suggestion = {
  suggestedCustomerId: null,
  candidates: [],
  sure: false,
  caution: null,
  otherBranch: false,
};

/** Lines, oldest first, of accounts that `branchIds` pay into. */
interface Lines {
  deposits: StoredDeposit[];
  branchIds: string[];
  first: Day;
  last: Day;
}

async function readDirectory(
  db: Db,
  { branchIds, last }: Lines,
  wordings: Wording[],
): Promise<Directory> {
  const directory = new Directory();
  await eachPaced(wordings, wording => directory.addLine(wording));
  const customers = db
    .selectFrom('customers')
    .select(['id', 'branchId', 'name', 'code', 'legacyNumber', 'idNumber', 'balance'])
    .where('branchId', 'in', branchIds);
  for await (const page of scan(customers, { table: 'customers', by: 'id' }))
    await eachPaced(page, person => directory.addPerson(person));
  await eachPaced(wordings, wording => directory.countMentions(wording));
  for await (const sequences of slicesOf([...directory.sequences], IDS_PER_QUERY)) {
    const invoices = await db
      .selectFrom('invoices')
      .select(['customerId', 'number', 'sequence', 'status'])
      .where('sequence', 'in', sequences)
      .where('branchId', 'in', branchIds)
      .execute();
    for (const invoice of invoices) directory.addInvoice(invoice);
  }
  const paid = db
    .selectFrom('deposits')
    .innerJoin('deposit_shares', 'depositId', 'deposits.id')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .select(['deposits.id', 'day', 'text', 'customerId'])
    .where('accountId', 'in', accountIdsIn(db, branchIds))
    .where('day', '>=', addDays(last, -PAYER_MEMORY_DAYS))
    .where('freedAt', 'is', null);
  for await (const page of scan(paid, BY_DAY))
    await eachPaced(page, ({ text, customerId }) => directory.addPaid(text, customerId));
  return directory;
}

/** By customer: each open invoice's remainder, and the sums of the oldest ones. */
async function amountsOwed(db: Db, people: Set<Person>): Promise<Map<string, number[]>> {
  const owed = new Map<string, number[]>();
  const ids = [...people].filter(({ balance }) => balance > 0).map(({ id }) => id);
  for await (const slice of slicesOf(ids, IDS_PER_QUERY)) {
    const invoices = await db
      .selectFrom('invoices')
      .select(['customerId', 'remaining'])
      .where('customerId', 'in', slice)
      .where('status', '=', literal('open'))
      .orderBy('dueDate')
      .execute();
    for (const { customerId, remaining } of invoices) {
      const earlier = owed.get(customerId) ?? [];
      owed.set(customerId, [...earlier, remaining, (earlier.at(-1) ?? 0) + remaining]);
    }
  }
  return owed;
}

const isNear = (one: Day, other: Day): boolean =>
  Math.abs(daysBetween(one, other)) <= MATCHING.doubtDays;

/** Tells whether a line may be money that was already recorded, for this customer or another. */
async function sameMoneyTest(
  db: Db,
  { branchIds, first, last }: Lines,
): Promise<(deposit: StoredDeposit, customerId: string) => boolean> {
  const query = transfersOf(db, branchIds)
    .leftJoin('deposit_shares', 'paymentId', 'payments.id')
    .select(['depositId', 'reversedAt'])
    .where('transferDate', '>=', addDays(first, -MATCHING.doubtDays))
    .where('transferDate', '<=', addDays(last, MATCHING.doubtDays));
  const references = new ReferenceSet();
  const transfers = new Map<string, { day: Day; amount: number; unbacked: boolean }[]>();
  await eachPaced(await scanAll(query, BY_TRANSFER_DATE), transfer => {
    const { customerId, transferDate: day, amount, bankReference } = transfer;
    const unbacked = !transfer.depositId && !transfer.reversedAt;
    if (unbacked && isTelling(bankReference)) references.add(bankReference);
    transfers.set(customerId, [...(transfers.get(customerId) ?? []), { day, amount, unbacked }]);
  });

  return ({ day, amount, remaining, text, creditedElsewhere }, customerId) =>
    creditedElsewhere ||
    remaining < amount ||
    references.spelledIn(text).length > 0 ||
    (transfers.get(customerId) ?? []).some(
      one => isNear(one.day, day) && (one.amount === amount || one.unbacked),
    );
}

async function readLeads(db: Db, lines: Lines): Promise<Map<StoredDeposit, Lead[]>> {
  const wordings = new Map<StoredDeposit, Wording>();
  await eachPaced(lines.deposits, deposit => wordings.set(deposit, readWording(deposit.text)));
  const directory = await readDirectory(db, lines, [...wordings.values()]);
  const clues = new Map<StoredDeposit, Clue[]>();
  await eachPaced(wordings, ([deposit, wording]) => clues.set(deposit, directory.cluesIn(wording)));
  const owed = await amountsOwed(db, new Set([...clues.values()].flat().map(clue => clue.person)));
  const leads = new Map<StoredDeposit, Lead[]>();
  await eachPaced(clues, ([deposit, found]) => {
    const owes = ({ id }: Person): boolean => owed.get(id)?.includes(deposit.remaining) ?? false;
    leads.set(deposit, leadsOf(found, owes));
  });
  giveWay(leads.values());
  return leads;
}

/**
 * Says whose each of a branch's unclaimed deposits is, by deposit id. Customers of a branch that
 * shares the account count as rivals, and are never named.
 */
export async function suggestCustomers(
  db: Db,
  branchId: string,
  deposits: StoredDeposit[],
): Promise<Map<string, Suggestion>> {
  const suggestions = new Map<string, Suggestion>();
  const [first, last] = [deposits[0]?.day, deposits.at(-1)?.day];
  if (!first || !last) return suggestions;
  const lines = { deposits, first, last, branchIds: await branchesSharingWith(db, branchId) };
  const leads = await readLeads(db, lines);
  const maybeRecorded = await sameMoneyTest(db, lines);
  const linesOf = new Map<Person, number>();
  for (const [lead] of leads.values())
    if (lead) linesOf.set(lead.person, (linesOf.get(lead.person) ?? 0) + 1);

  await eachPaced(leads, ([deposit, all]) => {
    const [lead, ...rivals] = all;
    if (!lead) return;
    const own = all.filter(({ person }) => person.branchId === branchId);
    const leading = own[0] === lead && lead.score !== rivals[0]?.score;
    const caution = maybeRecorded(deposit, lead.person.id)
      ? 'same_money'
      : (cautionOf(lead, rivals) ?? (linesOf.get(lead.person) === 1 ? null : 'several_deposits'));
    suggestions.set(deposit.id, {
      suggestedCustomerId: leading ? lead.person.id : null,
      candidates: own
        .slice(0, CANDIDATES)
        .map(({ person: { id, name, code, balance }, clues }) => ({
          ...{ customerId: id, name, code, balance },
          clues: clues.map(({ kind, value }) => ({ kind, value })),
        })),
      sure: leading && caution === null,
      caution: own[0] === lead ? caution : own.length > 0 ? 'other_customer' : null,
      otherBranch: own[0] !== lead,
    });
  });
  return suggestions;
}

/** The customers of these branches that an unclaimed deposit looks like, namesakes included. */
export async function customersWithLikelyDeposit(
  db: Db,
  branchIds: string[],
): Promise<Set<string>> {
  const customers = new Set<string>();
  for (const branchId of branchIds) {
    const open = await readDeposits(freeDepositsOf(db, [branchId]).where('state', '=', 'open'));
    for (const { suggestedCustomerId, candidates, otherBranch } of (
      await suggestCustomers(db, branchId, open)
    ).values()) {
      if (suggestedCustomerId) customers.add(suggestedCustomerId);
      else if (!otherBranch) for (const { customerId } of candidates) customers.add(customerId);
    }
  }
  return customers;
}
