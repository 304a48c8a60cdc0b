import { check, doneSchema, idParams, standInEventRequest } from '@portal/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { isStandIn, type StandIn, type TestCard } from '../../../adapters/stand-in';
import { found, invalidFields, notFound, unreadable } from '../../../refusal';
import type { Context } from '../../../runtime/context';
import { readMultipart } from '../../multipart';
import { DONE, type Route, route } from '../../route';
import { playStandIn } from './play';

const sheetForm = z.object({ card: z.enum(['approve', 'decline', 'cancel']) });

const sheet = {
  url: '/sandbox/checkout/:processorRef',
  access: 'public',
  page: true,
  sandboxOnly: true,
  params: z.object({ processorRef: z.string().regex(/^[\w-]{1,40}$/) }),
  returns: 'text/html',
} as const;

/** A sandbox that has an operator's adapter has no sheet of its own. */
function sheetOf({ cards }: Context): StandIn['sheet'] {
  if (!isStandIn(cards)) throw notFound();
  return cards.sheet;
}

async function chosenCard(request: FastifyRequest): Promise<TestCard> {
  const noFile = { name: '', bytes: 1, tooLarge: unreadable };
  const fields = request.isMultipart()
    ? Object.fromEntries((await readMultipart(request, noFile)).fields)
    : request.body;
  const form = check(sheetForm, fields ?? {});
  if (!form.ok) throw invalidFields(form.fields);
  return form.value.card;
}

export const sheetRoutes: Route[] = [
  route({
    ...sheet,
    method: 'GET',
    summary: "Show the stand-in's payment sheet",
    async handle({ ctx, params }) {
      const { sheetPage } = await import('./page');
      return sheetPage(ctx, found(await sheetOf(ctx).open(params.processorRef)));
    },
  }),
  route({
    ...sheet,
    method: 'POST',
    summary: "Submit a test card on the stand-in's payment sheet",
    async handle({ ctx, params, request, reply }) {
      const card = await chosenCard(request);
      const { returnUrl } = found(await sheetOf(ctx).submit(params.processorRef, card));
      // Only the path, so that the browser stays under the name where it is signed in.
      return reply.redirect(new URL(returnUrl).pathname, 303);
    },
  }),
  route({
    method: 'POST',
    url: '/sandbox/card-payments/:id',
    summary:
      'Make the stand-in charge a card payment again, reuse a capture id, or take money back',
    access: 'owner',
    sandboxOnly: true,
    params: idParams,
    body: standInEventRequest,
    returns: doneSchema,
    async handle({ ctx, caller, params, body }) {
      await playStandIn(ctx, caller, params.id, body.event);
      return DONE;
    },
  }),
];
