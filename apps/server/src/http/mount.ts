import { check } from '@portal/contract';
import buildSerializer, { type Schema } from 'fast-json-stringify';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { Reader } from '../i18n/reader';
import type { Caller } from '../modules/caller';
import { syncClock } from '../modules/installation/sandbox-clock';
import type { Call, Route } from '../modules/route';
import { invalidFields, notFound } from '../refusal';
import type { Context } from '../runtime/context';
import { authenticate } from './authenticate';
import { answerOnce, answersOnce } from './idempotency/answer-once';
import { jsonSchema } from './openapi';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    definition?: Route;
    tag?: string;
  }
}

function checked(schema: z.ZodType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const result = check(schema, input);
  if (!result.ok) throw invalidFields(result.fields);
  return result.value;
}

/** A malformed id names no record. */
function checkedParams(route: Route, request: FastifyRequest): unknown {
  const result = route.params && check(route.params, request.params);
  if (result?.ok === false) throw notFound();
  return result?.value;
}

/** `?q=` means the same as leaving `q` out. */
function withoutEmpty(query: unknown): object {
  return Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== ''));
}

/** Built at its first use, since most routes are seldom called and each serialiser takes memory. */
function serializerOf(schema: Schema): (reply: unknown) => string {
  let serialize: ((reply: unknown) => string) | undefined;
  return reply => (serialize ??= buildSerializer(schema))(reply);
}

export function mount(app: FastifyInstance, ctx: Context, tag: string, route: Route): void {
  const { returns, options } = route;
  const answer = answersOnce(route) ? (call: Call) => answerOnce(route, call) : route.handle;
  app.route({
    ...options,
    method: route.method,
    url: route.page ? route.url : `/api${route.url}`,
    config: { ...options?.config, definition: route, tag },
    // Only the fields of the reply's schema are written, so a stored hash cannot slip out.
    schema: typeof returns === 'string' ? {} : { response: { 200: jsonSchema(returns, 'output') } },
    serializerCompiler: ({ schema }) => serializerOf(schema as Schema),
    // Before the body is read, so that a stranger's upload is never taken in.
    async onRequest(request) {
      if (ctx.sandbox) await syncClock(ctx);
      request.caller = await authenticate(ctx, route.access, request.headers.authorization);
    },
    async handler(request, reply) {
      reply.header('cache-control', 'no-store');
      if (typeof returns === 'string')
        reply.type(returns.startsWith('text/') ? `${returns}; charset=utf-8` : returns);
      const answered = await answer({
        ctx,
        caller: request.caller,
        params: checkedParams(route, request),
        query: route.query && checked(route.query, withoutEmpty(request.query)),
        body: checked(route.body, request.body ?? {}),
        reader: new Reader(request.headers['accept-language']),
        request,
        reply,
      });
      if (typeof answered === 'string' && typeof returns !== 'string')
        reply.type('application/json; charset=utf-8');
      return answered;
    },
  });
}
