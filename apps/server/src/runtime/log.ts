import pino, { type Logger } from 'pino';
import type { Settings } from './settings';

const UNWRITTEN_BYTES = 1024 * 1024;

/** PostgreSQL's "data exception" class, whose messages quote the value at fault. */
const QUOTES_A_VALUE = /^22\w{3}$/;

/**
 * Keeps only what locates a fault. Errors carry much more: a database's holds the row,
 * and an HTTP client's the request with its keys.
 */
export function describeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, cause, errors } = error as Error & { code?: string; errors?: unknown };
  const causes: unknown[] = Array.isArray(errors) ? errors : cause ? [cause] : [];
  return {
    type: error.constructor.name,
    code,
    message: QUOTES_A_VALUE.test(String(code)) ? undefined : error.message,
    stack: error.stack?.match(/^ {4}at .*/gm)?.join('\n'),
    ...(causes.length > 0 &&
      depth < 3 && { causes: causes.map(inner => describeError(inner, depth + 1)) }),
  };
}

/** JSON lines on standard output. */
export function createLog(level: Settings['LOG_LEVEL']): Logger {
  const output = pino.destination({ dest: 1, sync: true, maxLength: UNWRITTEN_BYTES });
  // A log on a full disk must not take the server down with it.
  output.on('error', () => {});
  return pino({ level, serializers: { err: describeError } }, output);
}
