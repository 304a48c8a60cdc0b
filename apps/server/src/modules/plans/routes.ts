import {
  idParams,
  pageOf,
  planCreateRequest,
  planEditRequest,
  planListQuery,
  planSchema,
} from '@portal/contract';
import { narrow } from '../caller';
import { type Route, route } from '../route';
import { createPlan } from './create-plan';
import { editPlan } from './edit-plan';
import { listPlans } from './queries';

export const planRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/plans',
    summary: 'List plans',
    access: 'staff',
    query: planListQuery,
    returns: pageOf(planSchema),
    handle: ({ ctx, caller, query }) =>
      listPlans(ctx.db, narrow(caller.scope, query.branchId), query),
  }),
  route({
    method: 'POST',
    url: '/plans',
    summary: 'Create a plan',
    access: 'staff',
    body: planCreateRequest,
    returns: planSchema,
    handle: ({ ctx, caller, body }) => createPlan(ctx, caller, body),
  }),
  route({
    method: 'PATCH',
    url: '/plans/:id',
    summary: 'Edit or deactivate a plan',
    access: 'staff',
    params: idParams,
    body: planEditRequest,
    returns: planSchema,
    handle: ({ ctx, caller, params, body }) => editPlan(ctx, caller, params.id, body),
  }),
];
