import type { RefusalBody } from '@portal/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { MissingFile, StoreError } from '../adapters/file-store';
import { outageOf } from '../db/outage';
import { Reader, type Text } from '../i18n/reader';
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

const OUTAGES = {
  photo_missing: {
    en: 'This photo is not available right now.',
    es: 'Esta foto no está disponible en este momento.',
  },
  photos_unavailable: {
    en: 'Photos cannot be saved or shown right now. Try again in a few minutes.',
    es: 'No se pueden guardar ni mostrar fotos en este momento. Vuelve a intentarlo en unos minutos.',
  },
  cannot_write: {
    en: 'Nothing can be saved right now. Try again in a few minutes.',
    es: 'No se puede guardar nada en este momento. Vuelve a intentarlo en unos minutos.',
  },
  unavailable: {
    en: 'The service is unavailable for a moment. Try again shortly.',
    es: 'El servicio no está disponible por un momento. Vuelve a intentarlo en breve.',
  },
} satisfies Record<string, Text>;

/** A full disk, or a database or photo store that is away. */
function asOutage(error: unknown): Refusal | null {
  const refuse = (code: keyof typeof OUTAGES): Refusal =>
    new Refusal('unavailable', code, OUTAGES[code], { retryAfterSeconds: 30 });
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
  const message =
    typeof text === 'function'
      ? text(reader.words)
      : text
        ? reader.say(text)
        : (worded[0]?.[1] ?? code);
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
