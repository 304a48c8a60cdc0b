import type { AuditEntry, auditListQuery, Page } from '@portal/contract';
import type { z } from 'zod';
import type { Db } from '../../db/types';
import { fetchPage } from '../paging';

/** Each entry comes with the name and currency of its record, whichever table that is in. */
export function listAudit(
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
    .leftJoin('customers', join =>
      join.on(eb => eb('customers.id', '=', eb.fn.coalesce('payments.customerId', 'entityId'))),
    )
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
  if (query.entityId) entries = entries.where('entityId', '=', query.entityId);
  return fetchPage(
    entries,
    { table: 'audit_log', by: 'at', direction: 'desc' },
    query,
    ({ currency, currencyDigits, ...row }) => ({
      ...row,
      unit: currency === null || currencyDigits === null ? null : { currency, currencyDigits },
      before: JSON.parse(row.beforeJson ?? 'null'),
      after: JSON.parse(row.afterJson ?? 'null'),
    }),
  );
}
