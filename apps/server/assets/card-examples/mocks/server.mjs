// Serves one mock processor on loopback. It keeps everything in memory, and moves no money.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { confirmOnReturn } from './confirm-on-return.mjs';
import { postedReturn } from './posted-return.mjs';
import { signedWebhook } from './signed-webhook.mjs';

export const KINDS = {
  'signed-webhook': signedWebhook,
  'confirm-on-return': confirmOnReturn,
  'posted-return': postedReturn,
};

// The folder imports no package, so that a copy of it runs anywhere.
const escapeHtml = text => text.replace(/[&<>"]/g, mark => `&#${mark.charCodeAt(0)};`);

function page(content) {
  const head = '<meta name="viewport" content="width=device-width"><title>Mock processor</title>';
  const document = `<!doctype html><html lang="en">${head}<h1>Mock processor</h1>${content}`;
  return [200, document, { 'content-type': 'text/html; charset=utf-8' }];
}

function form(action, fields, rest) {
  const inputs = [...new URLSearchParams(fields)].map(
    ([name, value]) => `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`,
  );
  return `<form method="post" action="${escapeHtml(action)}">${inputs.join('')}${rest}</form>`;
}

const addressOf = ({ to, query }) => (query ? `${to}?${query}` : to);

/** Posts a callback as the processor would. */
export function deliver(callback) {
  const { headers, body } = callback;
  return fetch(addressOf(callback), { method: 'POST', headers, body });
}

export async function startMock(kind, { port = 0, key = 'mock-key' } = {}) {
  const server = createServer(async (request, response) => {
    const [status, body = {}, headers] = await answer(request).catch(() => [400]);
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(port, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const orders = new Map();
  /** Each call to the API, as `METHOD path`. */
  const calls = [];
  /** `losesReplies` does what it is asked and then fails. It matches calls as `calls` has them. */
  const faults = { down: false, losesReplies: null, noCallbacks: false, slowRefunds: false };
  const processor = KINDS[kind]({ url, key, orders, faults });

  async function sendBack({ returned, callback }) {
    if (callback && !faults.noCallbacks) await deliver(callback).catch(() => {});
    if (returned.method === 'GET') return [303, '', { location: addressOf(returned) }];
    return page(form(returned.to, returned.body, '<script>document.forms[0].submit()</script>'));
  }

  async function answer(request) {
    const { method, headers } = request;
    const { pathname, search: query } = new URL(request.url, url);
    const body = await text(request);
    const { token, card } = Object.fromEntries(new URLSearchParams(body || query));
    const order = orders.get(token);
    if (pathname === '/sheet') {
      if (!order || !processor.opens(order, method)) return page('<p>This checkout is closed.</p>');
      const buttons = ['Approve', 'Decline', 'Cancel'].map(
        name => `<button name="card" value="${name.toLowerCase()}">${name}</button>`,
      );
      return page(form('/press', { token }, buttons.join(' ')));
    }
    if (pathname === '/press') {
      const next = processor.press(order, card);
      // A test is handed the callback and the return, to send them or not.
      return headers.accept === 'application/json' ? [200, next] : sendBack(next);
    }
    const call = `${method} ${pathname}`;
    calls.push(call);
    if (faults.down) return [503];
    const reply = processor.api({
      method,
      path: pathname.split('/').slice(1),
      query,
      headers,
      body,
    });
    return faults.losesReplies?.test(call) ? [504] : reply;
  }

  const stop = () => server.close().closeAllConnections();
  return { url, key, orders, calls, faults, press: processor.press, stop };
}
