import type { IssuePinsRequest, Slip, SlipAudience } from '@portal/contract';
import pLimit from 'p-limit';
import { hashSecret, randomPin } from '../../adapters/secrets';
import type { CustomerRow } from '../../db/tables/customers';
import { transact } from '../../db/transact';
import type { Db } from '../../db/types';
import { notFound } from '../../refusal';
import type { Context } from '../../runtime/context';
import { auditAsOne } from '../audit/record';
import { storeOneTimePin } from '../auth/reset-pin';
import { inScope, type Scope, type StaffCaller } from '../caller';
import { lockCustomer } from '../customers/lock';
import { scanAll } from '../scan';
import { bulkIdOf } from './bulk-id';
import { NO_PIN } from './import-customers';

/** Slips take one of the two hashing slots at most, which leaves the other for sign-ins. */
const oneHashAtATime = pLimit(1);

export type NamedCustomer = Pick<CustomerRow, 'id' | 'name' | 'code' | 'legacyNumber'> & {
  branchPhone: string | null;
};

/** The ids of a branch's customers who need a slip, in order of name. */
export async function slipAudienceOf(
  db: Db,
  branchId: string,
  who: SlipAudience,
): Promise<string[]> {
  const customers = db
    .selectFrom('customers')
    .select(['id', 'searchText'])
    .where('branchId', '=', branchId)
    .where('mustChangePin', '=', 1)
    .$if(who === 'no_pin', query => query.where('pinHash', '=', NO_PIN));
  return (await scanAll(customers, { table: 'customers', by: 'searchText' })).map(({ id }) => id);
}

/** These customers by id, all of whom must be in scope. */
export async function namedCustomers(
  db: Db,
  scope: Scope,
  ids: string[],
): Promise<Map<string, NamedCustomer>> {
  const holders = await db
    .selectFrom('customers')
    .innerJoin('branches', 'branches.id', 'branchId')
    .select([
      'customers.id',
      'customers.name',
      'code',
      'legacyNumber',
      'branches.phone as branchPhone',
    ])
    .where('customers.id', 'in', ids)
    .where(inScope(scope, 'branchId'))
    .execute();
  if (holders.length < new Set(ids).size) throw notFound();
  return new Map(holders.map(holder => [holder.id, holder]));
}

/** Gives new one-time PINs, which only the reply holds. Anyone who has chosen their own is left out. */
export async function issuePins(
  { db, clock }: Context,
  staff: StaffCaller,
  { customerIds, run }: IssuePinsRequest,
): Promise<Slip[]> {
  const bulkId = bulkIdOf(staff.id, clock.now(), run);
  await namedCustomers(db, staff.scope, customerIds);
  const slips: Slip[] = [];
  for (const customerId of new Set(customerIds)) {
    const oneTimePin = randomPin();
    const pinHash = await oneHashAtATime(() => hashSecret(oneTimePin));
    const stored = await transact(db, async trx => {
      auditAsOne(trx, bulkId);
      const { mustChangePin } = await lockCustomer(trx, customerId, staff.scope);
      if (mustChangePin) await storeOneTimePin(trx, clock.now(), staff, customerId, pinHash);
      return mustChangePin;
    });
    if (stored) slips.push({ customerId, oneTimePin });
  }
  return slips;
}
