import type { AuditEntry, auditListQuery, Instant, Page } from '@portal/contract';
import { sql, type SqlBool } from 'kysely';
import type { z } from 'zod';
import type { Db } from '../../db/types';
import { fetchPage } from '../paging';

const FIRST_OF_ITS_ACTION = sql<SqlBool>`(audit_log."bulkId" is null or audit_log.id = (
  select min(other.id) from audit_log as other
  where other."bulkId" = audit_log."bulkId" and other.action = audit_log.action
))`;

const inUtc = (moment: string): Instant => new Date(moment).toISOString() as Instant;

/** How many entries of each action these bulk actions made, by `{bulkId} {action}`. */
async function bulkSizes(db: Db, bulkIds: string[]): Promise<Map<string, number>> {
  if (bulkIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('audit_log')
    .select(eb => ['bulkId', 'action', eb.fn.countAll<number>().as('count')])
    .where('bulkId', 'in', bulkIds)
    .groupBy(['bulkId', 'action'])
    .execute();
  return new Map(rows.map(({ bulkId, action, count }) => [`${bulkId} ${action}`, count]));
}

/** Each entry comes with the name and currency of its record, whichever table that is in. */
export async function listAudit(
  db: Db,
  query: z.output<typeof auditListQuery>,
): Promise<Page<AuditEntry>> {
  let entries = db
    .selectFrom('audit_log')
    .leftJoin('staff as actor', 'actor.id', 'actorId')
    .leftJoin('staff', 'staff.id', 'entityId')
    .leftJoin('plans', 'plans.id', 'entityId')
    .leftJoin('invoices', 'invoices.id', 'entityId')
    .leftJoin('receipts', 'receipts.id', 'entityId')
    .leftJoin('payments', 'payments.id', 'entityId')
    .leftJoin('customers', 'customers.id', 'audit_log.customerId')
    .leftJoin('branches', join =>
      join.on(eb =>
        eb(
          'branches.id',
          '=',
          eb.fn.coalesce(
            'plans.branchId',
            'invoices.branchId',
            'payments.branchId',
            'customers.branchId',
            'entityId',
          ),
        ),
      ),
    )
    .selectAll('audit_log')
    .select(['actor.displayName as actorName', 'branches.currency', 'branches.currencyDigits'])
    .select('customers.name as customerName')
    .select(eb =>
      eb
        .fn<string | null>('coalesce', [
          'staff.displayName',
          'plans.name',
          'invoices.number',
          'receipts.number',
          'customers.name',
          'branches.name',
        ])
        .as('entityName'),
    );
  for (const field of ['entityId', 'actorId', 'customerId', 'bulkId'] as const) {
    const wanted = query[field];
    if (wanted) entries = entries.where(`audit_log.${field}`, '=', wanted);
  }
  if (query.from) entries = entries.where('audit_log.at', '>=', inUtc(query.from));
  if (query.until) entries = entries.where('audit_log.at', '<', inUtc(query.until));
  if (query.each !== 'true' && !query.entityId && !query.customerId && !query.bulkId)
    entries = entries.where(FIRST_OF_ITS_ACTION);

  const order = { table: 'audit_log', by: 'at', direction: 'desc' } as const;
  const { items, nextCursor } = await fetchPage(entries, order, query, row => row);
  const sizes = await bulkSizes(db, [...new Set(items.flatMap(row => row.bulkId ?? []))]);
  return {
    nextCursor,
    items: items.map(({ currency, currencyDigits, bulkId, ...row }) => {
      const count = sizes.get(`${bulkId} ${row.action}`) ?? 1;
      return {
        ...row,
        bulk: bulkId && count > 1 ? { id: bulkId, count } : null,
        unit: currency === null || currencyDigits === null ? null : { currency, currencyDigits },
        before: JSON.parse(row.beforeJson ?? 'null'),
        after: JSON.parse(row.afterJson ?? 'null'),
      };
    }),
  };
}
