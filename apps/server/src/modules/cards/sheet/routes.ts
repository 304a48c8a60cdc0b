import { check } from '@portal/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { StandIn, TestCard } from '../../../adapters/stand-in';
import { found, invalidFields, notFound, unreadable } from '../../../refusal';
import type { Context } from '../../../runtime/context';
import { readMultipart } from '../../multipart';
import { type Route, route } from '../../route';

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
  if (!cards || !('sheet' in cards)) throw notFound();
  return (cards as StandIn).sheet;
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
];
