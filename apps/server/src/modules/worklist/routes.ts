import {
  idParams,
  reconnectionsSchema,
  statusChangeRequest,
  statusChangeSchema,
  statusPreviewRequest,
  statusPreviewSchema,
  worklistQuery,
  worklistRowSchema,
  worklistSchema,
} from '@portal/contract';
import { narrow } from '../caller';
import { type Route, route } from '../route';
import { changeMany, previewMany } from './change-many';
import { readReconnections, readStanding, readWorklist } from './lists';

const LONG_BODY = { bodyLimit: 512 * 1024 };

export const worklistRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/worklist',
    summary: 'List whom to suspend, cut off or reconnect, with any reason to hold back',
    access: 'staff',
    query: worklistQuery,
    returns: worklistSchema,
    handle: ({ ctx, caller, query }) =>
      readWorklist(ctx, narrow(caller.scope, query.branchId), query.list),
  }),
  route({
    method: 'GET',
    url: '/customers/:id/standing',
    summary: "Read a customer's arrears, and any reason not to turn their service off",
    access: 'staff',
    params: idParams,
    returns: worklistRowSchema,
    handle: ({ ctx, caller, params }) => readStanding(ctx, caller.scope, params.id),
  }),
  route({
    method: 'GET',
    url: '/reconnections',
    summary: 'Name the customers who have paid up and wait to be reconnected',
    access: 'staff',
    returns: reconnectionsSchema,
    handle: ({ ctx, caller }) => readReconnections(ctx, caller.scope),
  }),
  route({
    method: 'POST',
    url: '/customers/status/preview',
    summary: 'Show what changing the status of many customers would bill and credit today',
    access: 'staff',
    body: statusPreviewRequest,
    returns: statusPreviewSchema,
    retry: 'repeat',
    options: LONG_BODY,
    handle: ({ ctx, caller, body }) => previewMany(ctx, caller.scope, body),
  }),
  route({
    method: 'POST',
    url: '/customers/status',
    summary: 'Change the status of many customers, skipping any who have paid meanwhile',
    access: 'staff',
    body: statusChangeRequest,
    returns: statusChangeSchema,
    options: LONG_BODY,
    handle: ({ ctx, caller, body }) => changeMany(ctx, caller, body),
  }),
];
