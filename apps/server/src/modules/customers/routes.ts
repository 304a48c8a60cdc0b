import {
  customerCreateRequest,
  customerEditRequest,
  customerListQuery,
  customerSchema,
  doneSchema,
  idParams,
  newCustomerSchema,
  oneTimePinSchema,
  pageOf,
  preferencesRequest,
  reconnectionSchema,
} from '@portal/contract';
import { flag } from '../../db/types';
import { found } from '../../refusal';
import { inScope } from '../caller';
import { DONE, type Route, route } from '../route';
import { previewReconnection } from './change-status';
import { createCustomer } from './create-customer';
import { editCustomer } from './edit-customer';
import { listCustomers } from './list-customers';
import { findCustomer } from './queries';
import { resetPin } from './reset-pin';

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
    method: 'POST',
    url: '/customers',
    summary: 'Create a customer. Only this reply holds the one-time PIN',
    access: 'staff',
    body: customerCreateRequest,
    returns: newCustomerSchema,
    handle: ({ ctx, caller, body }) => createCustomer(ctx, caller, body),
  }),
  route({
    method: 'PATCH',
    url: '/customers/:id',
    summary: 'Edit a customer or change their service status',
    access: 'staff',
    params: idParams,
    body: customerEditRequest,
    returns: customerSchema,
    handle: ({ ctx, caller, params, body }) => editCustomer(ctx, caller, params.id, body),
  }),
  route({
    method: 'POST',
    url: '/customers/:id/reset-pin',
    summary: "Issue a new one-time PIN, lift the lock and end the customer's sign-ins",
    access: 'staff',
    params: idParams,
    returns: oneTimePinSchema,
    handle: ({ ctx, caller, params }) => resetPin(ctx, caller, params.id),
  }),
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
