import { sql } from 'kysely';
import type { CustomerRow } from '../../db/tables/customers';
import type { Db } from '../../db/types';
import { slicesOf } from '../../runtime/pace';
import { type DatedText, notesByCustomer } from '../customers/notes';
import { scan } from '../scan';
import { type Identity, identityOf, type Marks, routerKeyOf } from './identity';

const IDS_PER_QUERY = 500;

/** A customer of the branch, or one who was imported into it and has since moved. */
export interface OnFile {
  customer: CustomerRow;
  /** As they are now and, if imported, as they were then. */
  identities: [Identity, ...Identity[]];
  rowKey: string | null;
  openingBalance: number;
  notes: DatedText[];
}

type Stored = CustomerRow & { [Key in keyof Marks]: Marks[Key] | null };

function onFileOf({ numberKey, nameKey, phoneKey, rowKey, ...customer }: Stored): OnFile {
  const now = identityOf(customer);
  const then = nameKey === null ? [] : [{ ...now, numberKey, nameKey, phoneKey: phoneKey ?? '' }];
  return { customer, identities: [now, ...then], rowKey, openingBalance: 0, notes: [] };
}

async function addHistory(db: Db, some: OnFile[]): Promise<void> {
  const ids = some.map(({ customer }) => customer.id);
  const openings = await db
    .selectFrom('invoices')
    .select(['customerId', 'amount'])
    .where('customerId', 'in', ids)
    .where('kind', '=', 'opening')
    .unionAll(
      db
        .selectFrom('credits')
        .select(eb => ['customerId', eb.neg('amount').as('amount')])
        .where('customerId', 'in', ids)
        .where('paymentId', 'is', null)
        .where('source', '=', 'opening'),
    )
    .execute();
  const balances = new Map(openings.map(row => [row.customerId, row.amount]));
  const notes = await notesByCustomer(db, ids);
  for (const one of some) {
    one.openingBalance = balances.get(one.customer.id) ?? 0;
    one.notes = notes.get(one.customer.id) ?? [];
  }
}

/** Reads the whole branch, and keeps only the customers whom a file may mean. */
export async function customersOnFile(
  db: Db,
  branchId: string,
  mayBeMeant: (candidate: OnFile) => boolean,
): Promise<OnFile[]> {
  const everyone = db
    .selectFrom('customers')
    .leftJoin('imported_customers as imported', 'imported.id', 'customers.id')
    .selectAll('customers')
    .select(['numberKey', 'nameKey', 'phoneKey', 'rowKey'])
    .where(eb => eb('customers.branchId', '=', branchId).or('imported.branchId', '=', branchId));
  const kept: OnFile[] = [];
  for await (const page of scan(everyone, { table: 'customers', by: 'searchText' }))
    kept.push(...page.map(onFileOf).filter(mayBeMeant));
  for await (const some of slicesOf(kept, IDS_PER_QUERY)) await addHistory(db, some);
  return kept;
}

/** Who has each of these router usernames, in any branch. */
export async function routerUserHolders(db: Db, keys: string[]): Promise<Map<string, string>> {
  const holders = new Map<string, string>();
  for await (const some of slicesOf(keys, IDS_PER_QUERY)) {
    const rows = await db
      .selectFrom('customers')
      .select(['id', 'routerUser'])
      .where('routerUser', 'is not', null)
      .where(sql`lower("routerUser")`, 'in', some)
      .execute();
    for (const { id, routerUser } of rows) holders.set(routerKeyOf(routerUser ?? ''), id);
  }
  return holders;
}
