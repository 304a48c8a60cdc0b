import type { CustomerRow } from '../../db/tables/customers';
import type { Trx } from '../../db/types';
import { found } from '../../refusal';
import { inScope, type Scope } from '../caller';

/**
 * Opens every money transaction. The update changes nothing, but holds the customers' rows until
 * the commit, so that two actions on one customer take turns. Read their other records after it.
 */
export function lockCustomers(trx: Trx, ids: string[], scope: Scope): Promise<CustomerRow[]> {
  return trx
    .updateTable('customers')
    .set(eb => ({ remindersOn: eb.ref('remindersOn') }))
    .where('id', 'in', ids)
    .where(inScope(scope, 'branchId'))
    .returningAll()
    .execute();
}

export async function lockCustomer(trx: Trx, id: string, scope: Scope): Promise<CustomerRow> {
  return found((await lockCustomers(trx, [id], scope))[0]);
}
