import assert from 'node:assert/strict';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { withDatabase } from '../apps/server/src/db/open';
import { readSettings } from '../apps/server/src/runtime/settings';
import { type BadRequest, oddRequest, type Operation, wrongRequest } from './support/fuzz/requests';
import { prepareTarget, type Target } from './support/fuzz/target';
import { startPostgres } from './support/postgres';
import { scratchFolder } from './support/processes';
import { type Environment, type Options, Server } from './support/server';

const SEED = 1;

/** Taken at their word, these would end the drill's own sign-ins. */
const ENDS_SIGN_IN = ['/api/auth/sign-out', '/api/sandbox/clock'];

/** What a wrong sign-in rightly leaves behind. */
const FAILURE_COUNTS = ['throttles', 'failedAttempts', 'lockedUntil'];

/** A NUL, half a character or a JavaScript value turned into text by accident. */
const JUNK = /\0|\ufffd|\[object Object\]|=undefined$|Invalid Date/;

/** Every stored value, as `table.column=value`. */
function storedValues(settings: Environment): Promise<string[]> {
  return withDatabase(readSettings(settings), async db => {
    const values: string[][] = [];
    for (const { name } of await db.introspection.getTables()) {
      if (FAILURE_COUNTS.includes(name)) continue;
      const { rows } = await sql<object>`select * from ${sql.table(name)}`.execute(db);
      values.push(
        rows
          .flatMap(row => Object.entries(row))
          .filter(([column, value]) => !FAILURE_COUNTS.includes(column) && !Buffer.isBuffer(value))
          .map(([column, value]) => `${name}.${column}=${value}`),
      );
    }
    return values.flat().sort();
  });
}

/** Sends `count` requests, spread evenly over the routes, and gives how many were accepted. */
async function sendMany(
  target: Target,
  operations: Operation[],
  kind: (operation: Operation) => fc.Arbitrary<BadRequest>,
  count: number,
): Promise<number> {
  const numRuns = Math.ceil(count / operations.length);
  const samples = operations.map((operation, index) =>
    fc.sample(kind(operation), { seed: SEED + index, numRuns }),
  );
  const requests = Array.from({ length: count }, (_, index) => {
    const request = samples[index % samples.length]?.[Math.floor(index / samples.length)];
    assert(request);
    return request;
  });
  const limit = pLimit(8);
  const statuses = await Promise.all(requests.map(each => limit(target.send, each).catch(String)));
  const faults = requests.flatMap(({ operation, ...fault }, index) => {
    const status = statuses[index];
    const sent = inspect(fault, { depth: 4, maxStringLength: 80, breakLength: Infinity });
    return Number(status) < 500 ? [] : `${operation.method} ${operation.path} ${sent}: ${status}`;
  });
  assert.equal(faults.length, 0, faults.slice(0, 20).join('\n'));
  return statuses.filter(status => Number(status) < 400).length;
}

async function tryEngine({ cli, short }: Options, settings: Environment): Promise<string> {
  const half = short ? 500 : 5000;
  const server = new Server(cli, settings);
  const target = await prepareTarget(await server.start());
  const { operations } = target;

  const before = await storedValues(settings);
  await sendMany(target, operations, wrongRequest, half);
  assert.deepEqual(await storedValues(settings), before);

  const harmless = operations.filter(({ path }) => !ENDS_SIGN_IN.includes(path));
  const accepted = await sendMany(target, harmless, oddRequest, half);
  assert.deepEqual(
    (await storedValues(settings)).filter(value => JUNK.test(value)),
    [],
  );

  await server.stop();
  await server.command('check');
  return `${operations.length} routes, ${half} wrong requests that changed nothing, ${half} odd ones (${accepted} accepted)`;
}

/** Generated bad requests over every route of the OpenAPI document, and the server's own pages. */
export async function badRequests(options: Options): Promise<string> {
  const onSqlite = await tryEngine(options, { DATA_DIR: scratchFolder() });
  const postgres = await startPostgres();
  const DATABASE_URL = await postgres.createDatabase('portal');
  const onPostgres = await tryEngine(options, { DATA_DIR: scratchFolder(), DATABASE_URL });
  await postgres.crash();
  return `SQLite: ${onSqlite}; PostgreSQL: ${onPostgres}`;
}
