// The service worker sees a return visit about 70 ms before the page runs on a cheap phone, and asks
// for Home then. It cannot read localStorage, so the app gives it a copy of a customer's token.

const CACHE = 'customer-token';
const HOME = '/api/home';

/** A page that takes longer than this to ask gets a newer reply. */
const KEPT_MS = 3000;

export const HOME_PAGE = /^\/(home)?$/;

let storing: Promise<unknown> = Promise.resolve();

/** In the app: keeps the worker's copy, or removes it. Plain HTTP has no worker and no caches. */
export function shareToken(token: string | undefined): void {
  if (!isSecureContext) return;
  const store = async (): Promise<unknown> =>
    token ? (await caches.open(CACHE)).put(HOME, new Response(token)) : caches.delete(CACHE);
  // In turn, so that a sign-out is never overtaken. A failure costs only the head start.
  storing = storing.then(store).catch(() => undefined);
}

interface Asked {
  authorization: string;
  reply: Promise<Response>;
}

const askedFor = new Map<string, Promise<Asked | undefined>>();

async function ask(): Promise<Asked | undefined> {
  const token = await (await caches.match(HOME, { cacheName: CACHE }))?.text();
  if (!token) return undefined;
  const authorization = `Bearer ${token}`;
  const reply = fetch(HOME, { headers: { authorization } });
  // The page that takes the reply reports the failure.
  reply.catch(() => undefined);
  return { authorization, reply };
}

/** In the worker: asks for Home on behalf of the page that is about to open. */
export function askAhead(pageId: string): void {
  askedFor.set(
    pageId,
    ask().catch(() => undefined),
  );
  setTimeout(() => askedFor.delete(pageId), KEPT_MS);
}

/** In the worker: that reply, once, if the same page now asks for Home with the same token. */
export function takeAsked(pageId: string, request: Request): Promise<Response> | undefined {
  const asking = new URL(request.url).pathname === HOME ? askedFor.get(pageId) : undefined;
  if (asking) askedFor.delete(pageId);
  return asking?.then(asked =>
    asked?.authorization === request.headers.get('authorization') ? asked.reply : fetch(request),
  );
}
