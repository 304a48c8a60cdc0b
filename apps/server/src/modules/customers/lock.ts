import type { CustomerRow } from '../../db/tables/customers';
import type { Trx } from '../../db/types';
import { found } from '../../refusal';
import { inScope, type Scope } from '../caller';

/**
 * Opens every money transaction. The update changes nothing, but holds the customer's row until
 * the commit, so that two actions on one customer take turns. Read their other records after it.
 */
export async function lockCustomer(trx: Trx, id: string, scope: Scope): Promise<CustomerRow> {
  const customer = await trx
    .updateTable('customers')
    .set(eb => ({ remindersOn: eb.ref('remindersOn') }))
    .where('id', '=', id)
    .where(inScope(scope, 'branchId'))
    .returningAll()
    .executeTakeFirst();
  return found(customer);
}
