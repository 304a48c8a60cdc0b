import { idParams, reconnectionSchema } from '@portal/contract';
import { found } from '../../refusal';
import { inScope } from '../caller';
import { type Route, route } from '../route';
import { previewReconnection } from './change-status';

export const serviceRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/customers/:id/reconnection',
    summary: 'Preview what reconnecting a cut-off customer would bill today',
    access: 'staff',
    params: idParams,
    returns: reconnectionSchema,
    async handle({ ctx, caller, params }) {
      const customer = await ctx.db
        .selectFrom('customers')
        .selectAll()
        .where('id', '=', params.id)
        .where(inScope(caller.scope, 'branchId'))
        .executeTakeFirst();
      return previewReconnection(ctx.db, ctx.clock.now(), found(customer));
    },
  }),
];
