// node run-mock.mjs KIND [PORT] serves a mock processor, and prints the settings for its adapter.
import { fileURLToPath } from 'node:url';
import { KINDS, startMock } from './mocks/server.mjs';

const [kind, port = 4100] = process.argv.slice(2);
if (!Object.hasOwn(KINDS, kind)) {
  console.error(`Usage: node run-mock.mjs ${Object.keys(KINDS).join('|')} [PORT]`);
  process.exit(1);
}
const { url, key } = await startMock(kind, { port: Number(port) });
const adapter = fileURLToPath(new URL(`./${kind}.mjs`, import.meta.url));
console.log(`export CARD_PROCESSOR='${adapter}' CARD_API_URL=${url} CARD_API_KEY=${key}`);
