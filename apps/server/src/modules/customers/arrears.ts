import type { Day } from '@portal/contract';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

/** What remains on the invoices of a `customers` row whose due date has passed. */
export function arrearsOf(today: Day): RawBuilder<number> {
  return sql`(select coalesce(sum(remaining), 0) from invoices
    where "customerId" = customers.id and status = 'open' and "dueDate" < ${today})`;
}

/** Off for not paying, with nothing late any more. What is not yet due does not count. */
export function awaitsReconnection(today: Day): Expression<SqlBool> {
  return sql`(customers."statusCause" = 'unpaid' and (customers."oldestDueDate" is null or customers."oldestDueDate" >= ${today}))`;
}
