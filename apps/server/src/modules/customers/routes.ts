import {
  customerNoteRequest,
  customerNoteSchema,
  customerSchema,
  doneSchema,
  idParams,
  pageOf,
  pageQuery,
  preferencesRequest,
} from '@portal/contract';
import { transact } from '../../db/transact';
import { flag } from '../../db/types';
import { DONE, type Route, route } from '../route';
import { addNote, listNotes, removeNote } from './notes';
import { findCustomer } from './queries';

export const customerRoutes: Route[] = [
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
    method: 'GET',
    url: '/customers/:id/notes',
    summary: "List staff's notes about a customer, newest first",
    access: 'staff',
    params: idParams,
    query: pageQuery,
    returns: pageOf(customerNoteSchema),
    handle: ({ ctx, caller, params, query }) => listNotes(ctx.db, caller.scope, params.id, query),
  }),
  route({
    method: 'POST',
    url: '/customers/:id/notes',
    summary: 'Add a note, dated today. The customer never sees it',
    access: 'staff',
    params: idParams,
    body: customerNoteRequest,
    returns: customerNoteSchema,
    handle: ({ ctx, caller, params, body }) =>
      transact(ctx.db, trx => addNote(trx, ctx.clock.now(), caller, params.id, body)),
  }),
  route({
    method: 'POST',
    url: '/notes/:id/remove',
    summary: 'Remove a note. The audit log keeps its text',
    access: 'staff',
    params: idParams,
    returns: doneSchema,
    async handle({ ctx, caller, params }) {
      await transact(ctx.db, trx => removeNote(trx, ctx.clock.now(), caller, params.id));
      return DONE;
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
