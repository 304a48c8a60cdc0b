import type { RefusalBody } from '@portal/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { MissingFile, StoreError } from '../adapters/file-store';
import { outageOf } from '../db/outage';
import type { Catalogue } from '../i18n/catalogue';
import { Reader } from '../i18n/reader';
import { Refusal, type RefusalKind, unreadable } from '../refusal';

const STATUS: Record<RefusalKind, number> = {
  unauthenticated: 401,
  forbidden: 403,
  missing: 404,
  conflict: 409,
  too_large: 413,
  invalid: 422,
  locked: 423,
  throttled: 429,
  unavailable: 503,
};

/** A full disk, or a database or photo store that is away. */
function asOutage(error: unknown): Refusal | null {
  const refuse = (code: keyof Catalogue['operations']['outages']): Refusal =>
    new Refusal('unavailable', code, words => words.operations.outages[code], {
      retryAfterSeconds: 30,
    });
  if (error instanceof MissingFile) return refuse('photo_missing');
  if (error instanceof StoreError) return refuse('photos_unavailable');
  // A run of the jobs gathers their failures.
  if (error instanceof AggregateError) return asOutage(error.errors[0]);
  const outage = outageOf(error);
  return outage && refuse(outage);
}

/** Fastify's own 4xx errors, in our shape. Anything else is a fault. */
function asRefusal(error: unknown): Refusal | null {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode === 413) {
    return new Refusal('too_large', 'too_large', words => words.operations.tooLarge);
  }
  return statusCode < 500 ? unreadable() : null;
}

function word(
  { code, text, details: { fields, ...details } }: Refusal,
  reader: Reader,
): RefusalBody {
  const worded = Object.entries(fields ?? {}).flatMap(([field, problem]) =>
    problem ? [[field, reader.problem(problem)] as const] : [],
  );
  const message = text ? text(reader.words) : (worded[0]?.[1] ?? code);
  return { code, message, ...details, ...(fields && { fields: Object.fromEntries(worded) }) };
}

const LINGER_MS = 30_000;

/**
 * Closing on a client that is still sending resets the connection, and it never reads our refusal.
 * So the rest of its body is thrown away, for a limited time.
 */
function discardRest({ raw }: FastifyRequest, reply: FastifyReply): void {
  const { socket } = raw;
  reply.removeHeader('connection');
  const cutOff = setTimeout(() => raw.complete || socket.destroy(), LINGER_MS).unref();
  raw
    .once('end', () => clearTimeout(cutOff))
    .unpipe()
    .resume();
}

/** The one place where a failure becomes an HTTP status. */
export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  if (!request.raw.complete) discardRest(request, reply);
  const reader = new Reader(request.headers['accept-language']);
  const expected = asRefusal(error);
  if (!expected)
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  const refusal = expected ?? asOutage(error);
  reply.type('application/json').header('cache-control', 'no-store');
  if (!refusal) {
    void reply.code(500).send({ code: 'server_error', message: reader.words.operations.fault });
    return;
  }
  const { retryAfterSeconds } = refusal.details;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  void reply.code(STATUS[refusal.kind]).send(word(refusal, reader));
}
