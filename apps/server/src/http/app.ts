import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import type { Context } from '../runtime/context';
import { type Settings, trustedProxies } from '../runtime/settings';
import { compressLongReplies } from './compress';
import { drainOnClose } from './drain';
import { closeCheckoutsAfterChanges } from './outdated-checkouts';
import { mendVerifyLink } from '../modules/documents/verify-routes';
import { sendError } from './errors';
import { mount } from './mount';
import { openApiRoute, registerOpenApi } from './openapi';
import { reportIgnoredProxy } from './proxy';
import { limitCalls } from './rate-limit';
import { ROUTES } from './routes';
import { addSecurityHeaders } from './security-headers';
import { limitUploads } from './upload-budget';
import { serveWebApp } from './web-app';

const BODY_BYTES = 64 * 1024;
const HEADERS_MS = 15_000;
/** Long enough to send the largest photo at 150 kbit/s. */
const REQUEST_MS = 300_000;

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
    childLoggerFactory: log => log,
    trustProxy: trustedProxies(settings),
    bodyLimit: BODY_BYTES,
    requestTimeout: REQUEST_MS,
    http: { headersTimeout: HEADERS_MS, connectionsCheckingInterval: 5000 },
    // A request that is already on its way at shutdown is served, not refused in Fastify's words.
    return503OnClosing: false,
    frameworkErrors: sendError,
    // The router refuses a broken percent sign before any route sees it.
    rewriteUrl: ({ url = '/' }) => mendVerifyLink(url),
  });
  app.decorateRequest('caller', null);
  app.setErrorHandler(sendError);
  acceptEmptyJson(app);
  await app.register(formbody);
  await app.register(multipart);
  addSecurityHeaders(app, settings.WEB_DIR);
  reportIgnoredProxy(app);
  await limitCalls(app, settings.CALLS_PER_MINUTE);
  limitUploads(app);
  drainOnClose(app);
  closeCheckoutsAfterChanges(app, ctx);
  compressLongReplies(app);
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
