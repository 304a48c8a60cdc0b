const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { brand } = require('../../src/config/brand');

function addressOf(server) {
  return new Promise((resolve, reject) => {
    server.stdout.on('data', text => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(text);
      if (address) resolve(address[0]);
    });
    server.on('exit', () => reject(new Error('The server stopped before it was ready.')));
  });
}

/** Starts the real server on an in-memory database, with an owner. */
async function startServer(settings) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'portal-phones-'));
  const server = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/cli.ts', 'serve'], {
    cwd: path.resolve(__dirname, '../../../..'),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: ':memory:',
      PORTAL_MODE: 'sandbox',
      SETUP_TOKEN: 'phone-tests-setup-token',
      ...settings,
    },
  });
  async function stop() {
    if (server.kill()) await once(server, 'exit');
    rmSync(dataDir, { recursive: true, force: true });
  }
  process.on('exit', () => server.kill());
  const address = await addressOf(server);
  const reply = await fetch(`${address}/api/setup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      username: 'owner',
      password: 'a long test password',
      token: 'phone-tests-setup-token',
      providerName: 'Sample Fibre',
      publicUrl: brand.serverUrl,
      displayName: 'Sample Owner',
    }),
  });
  if (!reply.ok) throw new Error(await reply.text());
  return { address, token: (await reply.json()).token, stop };
}

/** The tests share one server, each with its own branch. */
module.exports = async () => {
  const { stop, ...server } = await startServer();
  globalThis.stopTestServer = stop;
  process.env.TEST_SERVER = JSON.stringify(server);
};
module.exports.startServer = startServer;
