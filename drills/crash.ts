import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { Load } from './support/load';
import { scratchFolder } from './support/processes';
import { setUpProvider } from './support/provider';
import { type Options, Server } from './support/server';
import { verifyLoad } from './support/verify-load';

/** kill -9 at random moments during transfers, approvals, card payments, the counter's work and billing. */
export async function crash({ cli, short }: Options): Promise<string> {
  const kills = short ? 6 : 100;
  const server = new Server(cli, { DATA_DIR: scratchFolder() });
  let url = await server.start();
  const provider = await setUpProvider(url, 24);
  const load = new Load([server], provider);
  for (let kill = 0; kill < kills; kill++) {
    await load.progress(randomInt(1, 12));
    await setTimeout(randomInt(100));
    await server.kill();
    url = await server.start();
  }
  const done = await verifyLoad(url, load, provider);
  await server.stop();
  await server.command('check');
  return `${kills} kills; ${done}`;
}
