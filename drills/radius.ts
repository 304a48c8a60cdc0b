import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { ok } from '../apps/server/test/support/client';
import { freePort, scratchFolder, start, until } from './support/processes';
import { setUpProvider } from './support/provider';
import { type Options, Server } from './support/server';

const DOCUMENTED = resolve('docs/freeradius');
const SECRET = 'drill-secret';
const PASSWORD = 'drill-password';

/** The documented module and policy in the least server that can use them. Every user has one password. */
function radiusConfig(folder: string, port: number): string {
  return `
    localstatedir = ${folder}
    run_dir = ${folder}
    logdir = ${folder}
    libdir = /usr/lib/freeradius
    security {
      reject_delay = 0
    }
    client loopback {
      ipaddr = 127.0.0.1
      secret = ${SECRET}
    }
    modules {
      pap {
      }
      always reject {
        rcode = reject
      }
      $INCLUDE ${DOCUMENTED}/module.conf
    }
    policy {
      $INCLUDE ${DOCUMENTED}/policy.conf
    }
    server default {
      listen {
        type = auth
        ipaddr = 127.0.0.1
        port = ${port}
      }
      authorize {
        update control {
          &Cleartext-Password := "${PASSWORD}"
        }
        portal_status
        pap
      }
      authenticate {
        Auth-Type PAP {
          pap
        }
      }
    }\n`;
}

/** Starts FreeRADIUS on loopback. It gives a way to ask what a user gets: a rate, `accept` or `reject`. */
async function startRadius(folder: string): Promise<(user: string) => Promise<string>> {
  const port = await freePort();
  writeFileSync(join(folder, 'radiusd.conf'), radiusConfig(folder, port));
  const { child, output } = start(['/usr/sbin/freeradius', '-f', '-l', 'stdout', '-d', folder]);
  await until('FreeRADIUS to start', () => {
    assert.equal(child.exitCode, null, `FreeRADIUS did not start:\n${output()}`);
    return output().includes('Ready to process requests');
  });
  return async user => {
    const asking = start(['radclient', '-x', '-d', folder, `127.0.0.1:${port}`, 'auth', SECRET]);
    asking.child.stdin?.end(`User-Name = "${user}", User-Password = "${PASSWORD}"\n`);
    await asking.ended;
    const [, answer, rest = ''] = /Received Access-(\w+)([^]*)/.exec(asking.output()) ?? [];
    assert(answer, `No answer:\n${asking.output()}\n${output()}`);
    return /Mikrotik-Rate-Limit = "(.*)"/.exec(rest)?.[1] ?? answer.toLowerCase();
  };
}

/** The set-up of docs/routers.md, with Debian's freeradius and radclient, curl and sqlite3. */
export async function radius({ cli }: Options): Promise<string> {
  const server = new Server(cli, {
    DATA_DIR: scratchFolder(),
    PORT: String(await freePort()),
    WORKERS: '1',
  });
  const url = await server.start();
  const { owner, branch, addNewCustomer, addInvoice } = await setUpProvider(url, 0);
  const [payer, debtor] = ['ana@net', "+57 o'Peña"];
  await addNewCustomer(branch, { routerUser: payer });
  const late = await addNewCustomer(branch, { routerUser: debtor });
  await addInvoice(late, { dueDate: '2026-12-27' });
  const setStatus = async (serviceStatus: string): Promise<void> =>
    ok(await owner.post('/customers/status', { customerIds: [late.id], serviceStatus }));
  const { id: keyId, key } = ok(await owner.post('/feed-keys', { name: 'Drill' }));

  const folder = scratchFolder();
  const STATE_DIR = join(folder, 'lib/freeradius');
  mkdirSync(STATE_DIR, { recursive: true });
  const ask = await startRadius(folder);
  const answers = (): Promise<string[]> => Promise.all([payer, debtor, 'unlisted'].map(ask));
  async function polls(PORTAL_URL = url): Promise<boolean> {
    const env = { PATH: process.env.PATH, PORTAL_URL, FEED_KEY: key, STATE_DIR };
    return (await start([join(DOCUMENTED, 'portal-poll')], { env }).ended) === 0;
  }
  const ALL_ON = ['100M/100M', '100M/100M', 'accept'];
  const ONE_OFF = ['100M/100M', 'reject', 'accept'];

  assert.deepEqual(await answers(), ['accept', 'accept', 'accept'], 'before the first poll');
  assert(await polls());
  await until('FreeRADIUS to open the file', async () => (await ask(payer)) !== 'accept');
  assert.deepEqual(await answers(), ALL_ON);

  await setStatus('suspended');
  assert(await polls());
  assert.deepEqual(await answers(), ONE_OFF, 'after suspending');
  assert.equal(await ask(debtor.replace('P', 'p')), 'reject', 'in another case');
  assert(await polls());
  assert.deepEqual(await answers(), ONE_OFF, 'after a poll with no change');

  await server.stop();
  assert(!(await polls()));
  assert.deepEqual(await answers(), ONE_OFF, 'with the portal down');
  await server.start();
  await setStatus('active');
  assert(await polls());
  assert.deepEqual(await answers(), ALL_ON, 'after reconnecting');

  assert(!(await polls(`${url}/wrong`)));
  ok(await owner.post(`/feed-keys/${keyId}/revoke`));
  assert(!(await polls()));
  assert.deepEqual(await answers(), ALL_ON, 'with a wrong address, and a revoked key');
  await server.stop();
  return 'suspending turned Access-Accept to Access-Reject, and reconnecting back; a stopped portal, a wrong address and a revoked key changed no answer';
}
