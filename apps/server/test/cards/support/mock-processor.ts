import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import type { Capture, CheckoutRequest } from '../../../src/adapters/card-processor';

interface Order extends CheckoutRequest {
  id: string;
  sheet: string;
  charges: Capture[];
  ended: 'refused' | 'no_funds' | 'voided' | null;
}

export interface SignedCallback {
  headers: Record<string, string>;
  body: string;
}

const ADAPTER = new URL('./http-adapter.js', import.meta.url).href;

/**
 * A card processor on loopback, stopped when the test ends. It posts no callback by itself: the
 * test decides when, how often and in what order each is delivered.
 */
export async function useMockProcessor() {
  const secret = randomUUID();
  const folder = mkdtempSync(join(tmpdir(), 'mock-processor-'));
  const orders = new Map<string, Order>();
  const faults = {
    /** Refuses every call. */
    down: false,
    /** Does what it is asked, then answers with an error. */
    losesReplies: false,
    ignoresCancel: false,
    /** Every reply waits for this. */
    hold: Promise.resolve(),
  };
  const calls: string[] = [];

  function sign(event: object): SignedCallback {
    const body = JSON.stringify(event);
    const signature = createHmac('sha256', secret).update(body).digest('hex');
    return { body, headers: { 'content-type': 'application/json', 'x-signature': signature } };
  }

  function open(request: CheckoutRequest) {
    const { reference } = request;
    const fresh = { id: `order-${randomUUID()}`, sheet: `${url}/sheet/${reference}` };
    orders.set(
      reference,
      orders.get(reference) ?? { ...request, ...fresh, charges: [], ended: null },
    );
  }

  /** Takes money whatever the order's state, and gives the callback that says so. */
  function charge(reference: string, differences: Partial<Capture> = {}) {
    const order = orders.get(reference)!;
    const { amount, currency } = order;
    order.charges.push({ id: `charge-${randomUUID()}`, amount, currency, ...differences });
    return sign({ order });
  }

  function end(reference: string, ended: Order['ended'] = 'refused') {
    const order = orders.get(reference)!;
    order.ended ??= ended;
    return sign({ order });
  }

  async function answer(request: IncomingMessage): Promise<[number, unknown?]> {
    const [, area, reference = ''] = request.url!.split('/');
    const body = await text(request);
    if (area === 'sheet') return [200, body === 'approve' ? charge(reference) : end(reference)];
    calls.push(request.method!);
    if (request.headers.authorization !== `Bearer ${secret}`) return [401];
    if (faults.down) return [503];
    if (request.method === 'PUT') open(JSON.parse(body));
    if (!orders.has(reference)) return [404];
    if (request.method === 'DELETE' && !faults.ignoresCancel) end(reference, 'voided');
    const order = structuredClone(orders.get(reference));
    await faults.hold;
    return faults.losesReplies ? [504] : [200, order];
  }

  const server = createServer(async (request, response) => {
    const [status, body = null] = await answer(request);
    response.writeHead(status).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  onTestFinished(() => {
    server.close().closeAllConnections();
    rmSync(folder, { recursive: true });
  });

  return {
    orders,
    faults,
    calls,
    sign,
    open,
    charge,
    end,
    /** Holds back every reply until the returned function is called. */
    hang() {
      let resume!: () => void;
      faults.hold = new Promise(resolve => (resume = resolve));
      return resume;
    },
    /** Writes a module for CARD_PROCESSOR. `exported` is its default export, made from `processor`. */
    adapterPath(exported = 'processor') {
      const path = join(folder, `${randomUUID()}.mjs`);
      writeFileSync(
        path,
        `import { connect } from '${ADAPTER}';
        export const { processor, testCards } = connect('${url}', '${secret}');
        export default ${exported};`,
      );
      return path;
    },
  };
}
