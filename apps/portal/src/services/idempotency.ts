import { formParts } from '../platform/form-parts';
import { randomId } from '../platform/random-id';
import { type ApiRequest, type Outcome, send } from './http';

const HEADER = 'Idempotency-Key';

/** After this long, the same content is a new action: a second payment of the same amount, say. */
const RETRY_WITHIN_MS = 60 * 60_000;

/** By content, in memory only: the content may hold a PIN or a password. */
const unanswered = new Map<string, { key: string; triedAt: number }>();

function contentOf({ url, params, data }: ApiRequest, token: string): string {
  return JSON.stringify([token, url, params, data instanceof FormData ? formParts(data) : data]);
}

/** Whether the server may have acted without saying so. A 5xx can come from a proxy before it. */
export function mayHaveArrived(error: { status: number } | undefined): boolean {
  return error !== undefined && (error.status === 0 || error.status >= 500);
}

/**
 * Sends a signed-in POST with an Idempotency-Key, and with the same key for as long as the same
 * content has had no answer. A request that brings its own key keeps it.
 */
export async function sendOnce(request: ApiRequest, token: string | undefined): Promise<Outcome> {
  if (!token || request.method !== 'POST' || request.headers?.[HEADER]) return send(request, token);
  const triedAt = Date.now();
  for (const [old, attempt] of unanswered)
    if (triedAt - attempt.triedAt > RETRY_WITHIN_MS) unanswered.delete(old);

  const content = contentOf(request, token);
  const key = unanswered.get(content)?.key ?? randomId();
  unanswered.set(content, { key, triedAt });
  const outcome = await send({ ...request, headers: { ...request.headers, [HEADER]: key } }, token);
  if (!mayHaveArrived(outcome.error)) unanswered.delete(content);
  return outcome;
}
