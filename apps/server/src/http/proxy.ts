import type { FastifyInstance } from 'fastify';

const LOG_EVERY_MS = 60 * 60 * 1000;

/** Behind a proxy that is not trusted, every caller shares its address and its limit on failures. */
export function reportIgnoredProxy(app: FastifyInstance): void {
  let loggedAt = -Infinity;
  app.addHook('onRequest', (request, _reply, done) => {
    const proxy = request.socket.remoteAddress;
    const ignored = request.headers['x-forwarded-for'] && (request.ips?.length ?? 1) === 1;
    if (ignored && performance.now() - loggedAt >= LOG_EVERY_MS) {
      loggedAt = performance.now();
      request.log.warn(
        { proxy },
        `Ignored X-Forwarded-For from ${proxy}. If that is your proxy, add it to TRUST_PROXY, or all callers share one limit on failed sign-ins.`,
      );
    }
    done();
  });
}
