import type { RefusalBody } from '@portal/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Refusal, type RefusalKind, unreadable } from '../refusal';
import { Reader } from '../wording';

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

/** Fastify's own 4xx errors, in our shape. Anything else is a fault. */
function asRefusal(error: unknown): Refusal | null {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode === 413) {
    return new Refusal('too_large', 'too_large', {
      en: 'The request is too large.',
      es: 'La solicitud es demasiado grande.',
    });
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
  const message = text ? reader.say(text) : (worded[0]?.[1] ?? code);
  return { code, message, ...details, ...(fields && { fields: Object.fromEntries(worded) }) };
}

/** The one place where a failure becomes an HTTP status. */
export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const reader = new Reader(request.headers['accept-language']);
  const refusal = asRefusal(error);
  reply.type('application/json').header('cache-control', 'no-store');
  if (!refusal) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
    const message = reader.say({
      en: 'Something went wrong on our side. Try again.',
      es: 'Algo falló de nuestro lado. Vuelve a intentarlo.',
    });
    void reply.code(500).send({ code: 'server_error', message });
    return;
  }
  const { retryAfterSeconds } = refusal.details;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  void reply.code(STATUS[refusal.kind]).send(word(refusal, reader));
}
