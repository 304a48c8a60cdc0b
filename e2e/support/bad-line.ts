import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { test as base } from './fixtures';

interface BadLine {
  url: string;
  /** Where the connection of each payment request is cut, until this is set back to null. */
  cut: 'upload' | 'reply' | null;
  /** The size in bytes of each payment request, as the browser announced it. */
  sizes: number[];
}

/** The portal as the browser sees it through a proxy on loopback, which can drop connections. */
export const test = base.extend<{ line: BadLine }>({
  async line({ portal }, use) {
    const line: BadLine = { url: '', cut: null, sizes: [] };
    const proxy = createServer((incoming, outgoing) => {
      const { method, headers, url = '' } = incoming;
      const paying = method === 'POST' && /^\/api\/(payments\/(?!read-proof)|proofs)/.test(url);
      const cut = paying ? line.cut : null;
      if (paying) line.sizes.push(Number(headers['content-length']));
      const onward = request(portal.url + url, { method, headers, agent: false }, reply => {
        if (cut) return void drop();
        reply.pipe(outgoing.writeHead(reply.statusCode!, reply.headers));
      });
      const drop = () => [onward, incoming.socket].forEach(end => end.destroy());
      onward.on('error', drop);
      if (cut !== 'upload') return void incoming.pipe(onward);
      incoming.once('data', (start: Buffer) => onward.write(start.subarray(0, -1), drop));
    });
    await new Promise<void>(listening => proxy.listen(0, '127.0.0.1', listening));
    line.url = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
    await use(line);
    proxy.closeAllConnections();
    proxy.close();
  },

  baseURL: ({ line }, use) => use(line.url),
});
