// The service worker. Each release has a cache of its own. A new one takes over as soon as it is
// complete, and the ones before it stay, so a tab that is still open can load the rest of its code.
import { SHARE_TARGET } from '../src/config/share-target';
import { askAhead, HOME_PAGE, takeAsked } from './boot/home-ahead';

interface WorkerEvent {
  request: Request;
  clientId: string;
  resultingClientId: string;
  waitUntil(work: Promise<unknown>): void;
  respondWith(reply: Promise<Response>): void;
}

// TypeScript's DOM and worker libraries cannot share a project, so the few parts used are named.
declare const self: {
  __WB_MANIFEST: { url: string; revision: string | null }[];
  clients: { claim(): Promise<void> };
  importScripts(url: string): void;
  skipWaiting(): Promise<void>;
  addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
};

const RELEASES_KEPT = 4;

/** The app's own pages. The API, /verify and a processor's pages always go to the server. */
const APP_PAGE =
  /^\/($|(home|transfer|history|payments|invoices|receipts|inbox|settings|staff|sign-in|new-pin|setup)(\/|$))/;

const files = self.__WB_MANIFEST;
const assets = files.map(({ url }) => `/${url}`).filter(url => url.startsWith('/assets/'));

// The page names the entry chunk, whose hash covers every other file.
const release = `release-${files.find(({ url }) => url === 'index.html')?.revision}`;

async function install(): Promise<void> {
  const cache = await caches.open(release);
  await cache.addAll([new Request('/', { cache: 'no-cache' }), ...assets]);
  await self.skipWaiting();
}

async function activate(): Promise<void> {
  const others = (await caches.keys()).filter(
    name => name !== release && name.startsWith('release-'),
  );
  await Promise.all(others.slice(0, 1 - RELEASES_KEPT).map(name => caches.delete(name)));
  await self.clients.claim();
}

async function cachedOrFetched(
  request: Request,
  key: string,
  cacheName?: string,
): Promise<Response> {
  const cached = await caches.match(key, { cacheName, ignoreVary: true });
  if (cached) return cached;
  const reply = await fetch(request);
  // The PDF viewer is kept from its first use, so that a saved receipt opens with no network.
  if (reply.ok && reply.headers.get('content-type')?.includes('javascript'))
    void (await caches.open(release)).put(key, reply.clone());
  return reply;
}

/** Keeps a file that another app shared, for the transfer form to take after any sign-in. */
async function receiveShare(request: Request): Promise<Response> {
  const { action, field, cache, timeHeader } = SHARE_TARGET;
  // React Native's types for FormData lack the browser's `get`.
  const file = ((await request.formData()) as unknown as Map<string, unknown>).get(field);
  const headers = { [timeHeader]: String(Date.now()) };
  if (file instanceof File)
    await (await caches.open(cache)).put(action, new Response(file, { headers }));
  return Response.redirect('/transfer', 303);
}

self.importScripts('/notice-click.js');
self.addEventListener('install', event => event.waitUntil(install()));
self.addEventListener('activate', event => event.waitUntil(activate()));
self.addEventListener('fetch', event => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.method === 'POST' && pathname === SHARE_TARGET.action)
    event.respondWith(receiveShare(request));
  if (request.method !== 'GET') return;
  if (request.mode === 'navigate' && HOME_PAGE.test(pathname)) askAhead(event.resultingClientId);
  const asked = takeAsked(event.clientId, request);
  if (asked) event.respondWith(asked);
  else if (request.mode === 'navigate' && APP_PAGE.test(pathname))
    event.respondWith(cachedOrFetched(request, '/', release));
  else if (pathname.startsWith('/assets/'))
    event.respondWith(cachedOrFetched(request, request.url));
});
