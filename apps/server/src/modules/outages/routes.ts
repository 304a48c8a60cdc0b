import {
  idParams,
  outageAreasQuery,
  outageAreasSchema,
  outageCreateRequest,
  outageEditRequest,
  outageListQuery,
  outageSchema,
  pageOf,
} from '@portal/contract';
import { type Route, route } from '../route';
import { editOutage, postOutage, resolveOutage } from './actions';
import { listOutages, outageAreas } from './queries';

export const outageRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/outages',
    summary: 'List outages and planned work, newest first',
    access: 'staff',
    query: outageListQuery,
    returns: pageOf(outageSchema),
    handle: ({ ctx, caller, query }) => listOutages(ctx.db, ctx.clock.now(), caller.scope, query),
  }),
  route({
    method: 'GET',
    url: '/outage-areas',
    summary: "List a branch's sectors, with how many customers an outage would reach",
    access: 'staff',
    query: outageAreasQuery,
    returns: outageAreasSchema,
    handle: ({ ctx, caller, query }) => outageAreas(ctx.db, caller.scope, query.branchId),
  }),
  route({
    method: 'POST',
    url: '/outages',
    summary: 'Post an outage or planned work for a branch or a sector, and tell its customers',
    access: 'staff',
    body: outageCreateRequest,
    returns: outageSchema,
    handle: ({ ctx, caller, body }) => postOutage(ctx, caller, body),
  }),
  route({
    method: 'PATCH',
    url: '/outages/:id',
    summary: "Update an outage's message or times, and tell its customers",
    access: 'staff',
    params: idParams,
    body: outageEditRequest,
    returns: outageSchema,
    handle: ({ ctx, caller, params, body }) => editOutage(ctx, caller, params.id, body),
  }),
  route({
    method: 'POST',
    url: '/outages/:id/resolve',
    summary: 'End an outage, or call off planned work, and tell its customers',
    access: 'staff',
    params: idParams,
    returns: outageSchema,
    handle: ({ ctx, caller, params }) => resolveOutage(ctx, caller, params.id),
  }),
];
