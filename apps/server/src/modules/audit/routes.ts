import { auditEntrySchema, auditListQuery, pageOf } from '@portal/contract';
import { fetchPage } from '../paging';
import { type Route, route } from '../route';

export const auditRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/audit',
    summary: 'List staff actions, newest first',
    access: 'owner',
    query: auditListQuery,
    returns: pageOf(auditEntrySchema),
    handle({ ctx, query }) {
      let entries = ctx.db
        .selectFrom('audit_log')
        .leftJoin('staff', 'staff.id', 'audit_log.actorId')
        .selectAll('audit_log')
        .select('staff.displayName as actorName');
      if (query.entityId) entries = entries.where('entityId', '=', query.entityId);
      return fetchPage(
        entries,
        { table: 'audit_log', by: 'at', direction: 'desc' },
        query,
        row => ({
          ...row,
          before: JSON.parse(row.beforeJson ?? 'null'),
          after: JSON.parse(row.afterJson ?? 'null'),
        }),
      );
    },
  }),
];
