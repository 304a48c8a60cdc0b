import { gzip } from 'node:zlib';
import type { FastifyInstance } from 'fastify';

/** Below this, a slow line gains under 70 ms, and Home and History are spared the work. */
const LEAST_CHARACTERS = 16_000;

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?![.\d]*[1-9]))/i;

/** Compresses long replies, such as a worklist, to about a fifth. The web app's files come compressed. */
export function compressLongReplies(app: FastifyInstance): void {
  app.addHook('onSend', ({ headers }, reply, payload, done) => {
    if (typeof payload !== 'string' || payload.length < LEAST_CHARACTERS) return done();
    // The service feed's tag names its very bytes, and routers read it with the simplest of clients.
    if (reply.hasHeader('etag')) return done();
    reply.header('vary', 'accept-encoding');
    if (!ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '')) return done();
    gzip(payload, { level: 3 }, (error, bytes) => {
      if (error) return done(error);
      reply.header('content-encoding', 'gzip');
      done(null, bytes);
    });
  });
}
