import { TIMEOUT_MS } from '../../src/config/network';
import type { EarlyCall } from '../../src/platform/early-reply/head-start.web';
import type { EarlyReply } from '../../src/platform/early-reply/types';

interface CallOptions {
  token?: string;
  locale?: string;
  /** Makes it a POST. */
  body?: object;
}

export function fetchApi(url: string, { token, locale, body }: CallOptions): Promise<Response> {
  return fetch(`/api${url}`, {
    ...(body && { method: 'POST', body: JSON.stringify(body) }),
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(locale && { 'Accept-Language': locale }),
      ...(body && { 'Content-Type': 'application/json' }),
    },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
}

async function replyIn(response: Response): Promise<EarlyReply> {
  const json = response.headers.get('content-type')?.includes('json');
  return { status: response.status, data: await (json ? response.json() : response.text()) };
}

/** Calls the API in a form that the app can take over, whether or not the reply has come. */
export function call(url: string, options: CallOptions = {}): EarlyCall {
  const made: EarlyCall = { token: options.token, reply: fetchApi(url, options).then(replyIn) };
  made.reply.then(
    ({ status }) => (made.arrived = status === 200),
    // Whoever takes the reply reports the failure.
    () => undefined,
  );
  return made;
}
