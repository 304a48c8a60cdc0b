import swagger from '@fastify/swagger';
import { idempotencyKey, refusalSchema } from '@portal/contract';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Route } from '../modules/route';
import { answersOnce } from './idempotency/answer-once';

/** OpenAPI 3.0's `nullable` also lets Fastify's serialiser skip a check of every such field. */
export function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): object {
  return z.toJSONSchema(schema, { target: 'openapi-3.0', io, unrepresentable: 'any' });
}

const KEY_HEADER = jsonSchema(z.object({ 'Idempotency-Key': idempotencyKey.optional() }), 'input');

function describe(route: Route, tag: string): FastifySchema {
  const { params, query, multipart, returns } = route;
  const body = route.body ?? multipart;
  const file = {
    description: 'The file',
    content: { [String(returns)]: { schema: { type: 'string', format: 'binary' } } },
  };
  return {
    summary: route.summary,
    tags: [tag],
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    ...{ 'x-access': route.access },
    ...(answersOnce(route) && { headers: KEY_HEADER }),
    ...(params && { params: jsonSchema(params, 'input') }),
    ...(query && { querystring: jsonSchema(query, 'input') }),
    ...(body && { body: jsonSchema(body, 'input') }),
    ...(multipart && { consumes: ['multipart/form-data'] }),
    response: {
      200:
        typeof returns === 'string'
          ? file
          : { description: 'Done', ...jsonSchema(returns, 'output') },
      '4xx': { description: 'A refusal', ...jsonSchema(refusalSchema, 'output') },
    },
  };
}

/** Describes each route from the zod schemas that check it. Each operation's `x-access` is its access rule. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.0.3',
      info: { title: 'Payment portal API', version: '1' },
      servers: [{ url: '/api' }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ url, route: { config } }) {
      const { definition, tag } = config ?? {};
      // An API route that bypassed `route()` still shows, with no access rule, and fails the access test.
      if (!definition || !tag) return { url, schema: { hide: !url.startsWith('/api/') } };
      return { url, schema: definition.page ? { hide: true } : describe(definition, tag) };
    },
  });
}

export const openApiRoute: Route = {
  method: 'GET',
  url: '/openapi.json',
  summary: 'Read this API as an OpenAPI document',
  access: 'public',
  returns: 'application/json',
  handle: async ({ request }) => request.server.swagger(),
};
