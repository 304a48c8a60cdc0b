import {
  customerListQuery,
  customerSchema,
  doneSchema,
  idParams,
  pageOf,
  preferencesRequest,
} from '@portal/contract';
import { flag } from '../../db/types';
import { DONE, type Route, route } from '../route';
import { listCustomers } from './list-customers';
import { findCustomer } from './queries';

export const customerRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/customers',
    summary: 'List customers by name, or search by name, code or old number',
    access: 'staff',
    query: customerListQuery,
    returns: pageOf(customerSchema),
    handle: ({ ctx, caller, query }) => listCustomers(ctx.db, ctx.clock.now(), caller.scope, query),
  }),
  route({
    method: 'GET',
    url: '/customers/:id',
    summary: 'Read a customer',
    access: 'staff',
    params: idParams,
    returns: customerSchema,
    handle: ({ ctx, caller, params }) =>
      findCustomer(ctx.db, ctx.clock.now(), caller.scope, params.id),
  }),
  route({
    method: 'PATCH',
    url: '/me',
    summary: "Turn the caller's reminders on or off",
    access: 'customer',
    body: preferencesRequest,
    returns: doneSchema,
    async handle({ ctx, caller, body }) {
      await ctx.db
        .updateTable('customers')
        .set({ remindersOn: flag(body.remindersOn) })
        .where('id', '=', caller.id)
        .execute();
      return DONE;
    },
  }),
];
