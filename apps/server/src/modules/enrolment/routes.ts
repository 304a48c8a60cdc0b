import {
  customerCreateRequest,
  customerEditRequest,
  customerSchema,
  idParams,
  newCustomerSchema,
} from '@portal/contract';
import { transact } from '../../db/transact';
import { reissuePin } from '../auth/reset-pin';
import { type Route, route } from '../route';
import { createCustomer } from './create-customer';
import { editCustomer } from './edit-customer';

export const enrolmentRoutes: Route[] = [
  route({
    method: 'POST',
    url: '/customers',
    summary: 'Create a customer. Only this reply holds the one-time PIN',
    access: 'staff',
    body: customerCreateRequest,
    returns: newCustomerSchema,
    handle: ({ ctx, caller, body }) => createCustomer(ctx, caller, body),
    reissue: async ({ ctx, caller }, first) => ({
      ...first,
      ...(await reissuePin(ctx, caller, first.id)),
    }),
  }),
  route({
    method: 'PATCH',
    url: '/customers/:id',
    summary: 'Edit a customer or change their service status',
    access: 'staff',
    params: idParams,
    body: customerEditRequest,
    returns: customerSchema,
    handle: ({ ctx, caller, params, body }) =>
      transact(ctx.db, trx => editCustomer(trx, ctx.clock.now(), caller, params.id, body)),
  }),
];
