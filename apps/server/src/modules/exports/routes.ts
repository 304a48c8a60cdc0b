import { exportQuery, EXPORTS } from '@portal/contract';
import { transact } from '../../db/transact';
import { audit } from '../audit/record';
import { narrow } from '../caller';
import { type Route, route } from '../route';
import { SHEETS } from './sheets';

export const exportRoutes: Route[] = EXPORTS.map(name =>
  route({
    method: 'GET',
    url: `/exports/${name}`,
    summary: `Download the ${name} in the caller's scope as CSV`,
    access: 'staff',
    query: exportQuery,
    returns: 'text/csv',
    async handle({ ctx: { db, clock }, caller, query, reader, reply }) {
      const scope = narrow(caller.scope, query.branchId);
      await transact(db, trx =>
        audit(trx, clock.now(), {
          actorId: caller.id,
          action: `export.${name}`,
          entityId: query.branchId ?? caller.id,
        }),
      );
      reply.header('content-disposition', `attachment; filename="${name}.csv"`);
      return SHEETS[name]({
        db,
        scope,
        now: clock.now(),
        words: reader.words.records,
        separator: query.separator,
      });
    },
  }),
);
