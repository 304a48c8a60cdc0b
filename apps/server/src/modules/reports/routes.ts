import {
  pageOf,
  reportExportQuery,
  reportQuery,
  reportRowSchema,
  reportRowsQuery,
  reportSchema,
} from '@portal/contract';
import { transact } from '../../db/transact';
import { audit } from '../audit/record';
import { type Route, route } from '../route';
import { exportRows } from './export-rows';
import { figureRows } from './figure-rows';
import { rangeOf } from './range';
import { readReport } from './read-report';

export const reportRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/report',
    summary: 'Tie out a range of days: debt and its movements, takings, debts by age and deposits',
    access: 'staff',
    query: reportQuery,
    returns: reportSchema,
    handle: ({ ctx, caller, query }) => readReport(ctx, caller.scope, query),
  }),
  route({
    method: 'GET',
    url: '/report/rows',
    summary: "List the records behind one of the report's figures",
    access: 'staff',
    query: reportRowsQuery,
    returns: pageOf(reportRowSchema),
    handle: async ({ ctx: { db, clock }, caller, query }) =>
      figureRows(db, await rangeOf(db, clock.now(), caller.scope, query), query),
  }),
  route({
    method: 'GET',
    url: '/report/export',
    summary: "Download the records behind one of the report's figures as CSV",
    access: 'staff',
    query: reportExportQuery,
    returns: 'text/csv',
    async handle({ ctx: { db, clock }, caller, query, reader, reply }) {
      const range = await rangeOf(db, clock.now(), caller.scope, query);
      const csv = await exportRows(db, range, query, reader);
      const { from, to } = range;
      await transact(db, trx =>
        audit(trx, clock.now(), {
          actorId: caller.id,
          action: 'export.report',
          entityId: query.branchId ?? caller.id,
          after: { from, to },
        }),
      );
      const name = `${query.figure}-${from}-${to}.csv`;
      reply.header('content-disposition', `attachment; filename="${name}"`);
      return csv;
    },
  }),
];
