import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { onTestFinished, vi } from 'vitest';

const PATIENCE = { timeout: 40_000, interval: 150 };
const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';

/** Runs in the page. Screens out of view stay in it, so only what can be seen counts. */
const FIND = `
  const [selector, source] = arguments;
  const nameOf = one => one.getAttribute('aria-label') ?? one.innerText.trim();
  const found = [...document.querySelectorAll(selector)].findLast(one =>
    one.getClientRects().length > 0 &&
    !one.closest('[aria-hidden=true], [inert], [aria-disabled=true]') &&
    new RegExp(source).test(nameOf(one)));
  found?.scrollIntoView({ block: 'center' });
  return found ?? null;`;

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** WebKitGTK's MiniBrowser for the length of a test, driven over the W3C WebDriver protocol. */
export async function useWebKit() {
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], {
    stdio: 'ignore',
    env: { ...process.env, LANGUAGE: 'en_US' },
  });
  await once(driver, 'spawn').catch((cause: unknown) => {
    throw new Error('Install webkit2gtk-driver and xvfb.', { cause });
  });
  onTestFinished(() => void driver.kill());

  async function call(method: string, path: string, body?: object) {
    const reply = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      body: JSON.stringify(body),
    });
    const { value } = (await reply.json()) as { value: any };
    if (!reply.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }
  await vi.waitFor(() => call('GET', '/status'), PATIENCE);
  const session = `/session/${(await call('POST', '/session', { capabilities: {} })).sessionId}`;
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail') {
      mkdirSync('test-results', { recursive: true });
      writeFileSync(
        'test-results/webkit.png',
        await call('GET', `${session}/screenshot`),
        'base64',
      );
    }
    await call('DELETE', session);
  });

  const run = (script: string, ...args: unknown[]) =>
    call('POST', `${session}/execute/sync`, { script, args });

  /** Waits until the element is there and takes the action. */
  const on = (selector: string, name: RegExp, action?: string, body = {}) =>
    vi.waitFor(async () => {
      const element = await run(FIND, selector, name.source);
      if (!element) throw new Error(`No ${selector} reads ${name}`);
      if (action) await call('POST', `${session}/element/${element[ELEMENT]}/${action}`, body);
    }, PATIENCE);

  return {
    run,
    open: (url: string) => call('POST', `${session}/url`, { url }),
    see: (selector: string, name = /^/) => on(selector, name),
    press: (name: RegExp) => on('button, a, [role=button], [role=tab]', name, 'click'),
    type: (label: RegExp, text: string) => on('input', label, 'value', { text }),
  };
}
