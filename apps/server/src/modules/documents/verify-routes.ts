import { verificationSchema } from '@portal/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Reader } from '../../i18n/reader';
import { found, tooMany } from '../../refusal';
import type { Context } from '../../runtime/context';
import { type Route, route } from '../route';
import { type Outcome, verifyPage } from './verify-page';
import { verifyReceipt } from './verify-receipt';

interface Visit {
  ctx: Context;
  reader: Reader;
  request: FastifyRequest;
  reply: FastifyReply;
}

async function lookUp({ ctx, request, reply }: Visit, typed: string): Promise<Outcome> {
  if (!typed.trim()) return { state: 'blank', typed: '' };
  const wait = await request.server.countByAddress(request);
  if (wait) {
    reply.code(429).header('retry-after', wait);
    return { state: 'throttled', typed };
  }
  const receipt = await verifyReceipt(ctx, typed);
  if (receipt) return { state: receipt.status, receipt };
  reply.code(404);
  return { state: 'unknown', typed };
}

async function showPage(visit: Visit, typed: string): Promise<string> {
  visit.reply.header('x-robots-tag', 'noindex, nofollow');
  return verifyPage(visit.ctx, visit.reader, await lookUp(visit, typed));
}

/** Leaves the percent signs of a verify link that cannot be decoded as plain text. */
export function mendVerifyLink(url: string): string {
  if (!url.startsWith('/verify/')) return url;
  try {
    decodeURI(url);
    return url;
  } catch {
    return url.replaceAll('%', '%25');
  }
}

const PAGE = { method: 'GET', access: 'public', page: true, returns: 'text/html' } as const;

export const verifyRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/verify/:code',
    summary: 'Check a receipt by its verification code',
    access: 'public',
    params: z.object({ code: z.string() }),
    returns: verificationSchema,
    async handle({ ctx, params, request }) {
      const wait = await request.server.countByAddress(request);
      if (wait) throw tooMany(wait);
      return found(await verifyReceipt(ctx, params.code));
    },
  }),
  route({
    ...PAGE,
    url: '/verify',
    summary: 'The box for typing a verification code, and its answer',
    query: z.object({ code: z.coerce.string().default('') }),
    handle: call => showPage(call, call.query.code),
  }),
  route({
    ...PAGE,
    // A wildcard, so that a link with a stray slash gets this page and not the app.
    url: '/verify/*',
    summary: 'The page that a receipt’s QR code opens',
    params: z.object({ '*': z.string() }),
    handle: call => showPage(call, call.params['*'].replace(/\/$/, '')),
  }),
  route({
    ...PAGE,
    url: '/robots.txt',
    summary: 'Keeps crawlers away from receipts',
    returns: 'text/plain',
    handle: async () => 'User-agent: *\nDisallow: /verify\nDisallow: /api/\n',
  }),
];
