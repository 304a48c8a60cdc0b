import assert from 'node:assert/strict';
import { join } from 'node:path';
import { client } from '../apps/server/test/support/client';
import { backUpAndCompare } from './backup';
import { Load } from './support/load';
import { startPostgres } from './support/postgres';
import { scratchFolder, until } from './support/processes';
import { setUpProvider } from './support/provider';
import { startSeaweedFs } from './support/seaweedfs';
import { type Options, Server } from './support/server';
import { verifyLoad } from './support/verify-load';

/**
 * Follows a provider that grows: SQLite under load, the move to PostgreSQL and a shared photo
 * store, then two servers, of which one is killed while the database crashes and comes back.
 */
export async function twoServers({ cli, short, seaweedfs }: Options): Promise<string> {
  const rounds = short ? 1 : 10;
  const postgres = await startPostgres();
  const shared = {
    DATABASE_URL: await postgres.createDatabase('portal'),
    ...(seaweedfs ? await startSeaweedFs() : { PHOTO_DIR: scratchFolder() }),
  };
  const folder = scratchFolder();
  const small = new Server(cli, { DATA_DIR: folder });
  const first = new Server(cli, { DATA_DIR: folder, ...shared });
  const second = new Server(cli, { DATA_DIR: scratchFolder(), ...shared });

  const provider = await setUpProvider(await small.start(), 24);
  const load = new Load([small, first, second], provider);
  await load.progress(20);
  await assert.rejects(first.command('move-to-postgres'), /Stop the server first/);
  await small.stop();
  await first.command('move-to-postgres');
  await first.command('copy-photos', join(folder, 'photos'));
  const [survivor] = await Promise.all([first.start(), second.start()]);

  for (let round = 0; round < rounds; round++) {
    await load.progress(20);
    await second.kill();
    await load.progress(10);
    const restarted = await second.start();
    await load.progress(10);
    await postgres.crash();
    assert.equal((await client(survivor).get('/health')).status, 503);
    await postgres.start();
    for (const url of [survivor, restarted])
      await until(
        'a server to recover',
        async () => (await client(url).get('/health')).status === 200,
      );
  }
  await load.progress(20);
  const done = await verifyLoad(survivor, load, provider);
  await first.command('check');

  const DATABASE_URL = await postgres.createDatabase('restored');
  await backUpAndCompare(first, new Server(cli, { DATA_DIR: scratchFolder(), DATABASE_URL }));
  await Promise.all([first.stop(), second.stop()]);
  await postgres.crash();
  return `${rounds} × a kill and a database crash, photos in ${seaweedfs ? 'SeaweedFS' : 'a shared folder'}; ${done}`;
}
