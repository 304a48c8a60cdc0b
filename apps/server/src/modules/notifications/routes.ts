import {
  deviceRequest,
  doneSchema,
  inboxSchema,
  markReadRequest,
  pageQuery,
} from '@portal/contract';
import { DONE, type Route, route } from '../route';
import { markRead, readInbox } from './inbox';
import { registerDevice } from './register-device';

export const notificationRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/notifications',
    summary: "List the caller's notices, newest first, in the language of Accept-Language",
    access: 'customer',
    query: pageQuery,
    returns: inboxSchema,
    handle: ({ ctx, caller, query, reader }) => readInbox(ctx.db, caller.id, query, reader),
  }),
  route({
    method: 'POST',
    url: '/notifications/read',
    retry: 'repeat',
    summary: 'Mark some or all notices as read',
    access: 'customer',
    body: markReadRequest,
    returns: doneSchema,
    handle: ({ ctx, caller, body }) =>
      markRead(ctx.db, ctx.clock.now(), caller.id, body.ids).then(() => DONE),
  }),
  route({
    method: 'POST',
    url: '/devices',
    retry: 'repeat',
    summary: "Register the caller's device",
    access: 'signedIn',
    body: deviceRequest,
    returns: doneSchema,
    handle: ({ ctx, caller, body }) => registerDevice(ctx, caller, body).then(() => DONE),
  }),
];
