import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import type { Context } from '../context';
import { tooMany } from '../refusal';
import type { Settings } from '../settings';
import { sendError } from './errors';
import { mount } from './mount';
import { openApiRoute, registerOpenApi } from './openapi';
import { ROUTES } from './routes';
import { addSecurityHeaders } from './security-headers';
import { serveWebApp } from './web-app';

const BODY_BYTES = 64 * 1024;

/** Many clients label a POST as JSON even when it has no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body ? parseJson(request, body, done) : done(null, undefined)),
  );
}

export async function buildApp(ctx: Context, settings: Settings): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log,
    // Addresses hold verification codes and searched names.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_BYTES,
    frameworkErrors: sendError,
  });
  app.decorateRequest('caller', null);
  app.setErrorHandler(sendError);
  acceptEmptyJson(app);
  await app.register(formbody);
  await app.register(multipart);
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { ttl }) => tooMany(Math.ceil(ttl / 1000)),
  });
  await addSecurityHeaders(app, settings.WEB_DIR);
  await registerOpenApi(app);

  const routes = Object.entries({ ...ROUTES, Reference: [openApiRoute] })
    .flatMap(([tag, group]) => group.map(route => ({ tag, route })))
    .filter(({ route }) => ctx.sandbox || !route.sandboxOnly);
  for (const { tag, route } of routes) if (!route.rawBody) mount(app, ctx, tag, route);
  await app.register(async raw => {
    raw.removeAllContentTypeParsers();
    raw.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );
    for (const { tag, route } of routes) if (route.rawBody) mount(raw, ctx, tag, route);
  });
  await serveWebApp(app, settings.WEB_DIR);
  return app;
}
