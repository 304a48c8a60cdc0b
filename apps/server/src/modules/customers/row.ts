import type { CustomerRow } from '../../db/tables/customers';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { inScope, type Scope } from '../caller';

/** A customer as stored, with no lock. */
export async function customerRow(db: Db, scope: Scope, id: string): Promise<CustomerRow> {
  return found(
    await db
      .selectFrom('customers')
      .selectAll()
      .where('id', '=', id)
      .where(inScope(scope, 'branchId'))
      .executeTakeFirst(),
  );
}
