import { auditEntrySchema, auditListQuery, pageOf } from '@portal/contract';
import { type Route, route } from '../route';
import { listAudit } from './list-audit';

export const auditRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/audit',
    summary: 'List staff actions, newest first. A bulk action is one entry, unless `each` is true',
    access: 'owner',
    query: auditListQuery,
    returns: pageOf(auditEntrySchema),
    handle: ({ ctx, query }) => listAudit(ctx.db, query),
  }),
];
