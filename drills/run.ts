// Failure drills against the built server, on loopback only. See docs/deployment.md.
import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { Argument, program } from 'commander';
import { backup } from './backup';
import { badRequests } from './bad-requests';
import { crash } from './crash';
import { oversize } from './oversize';
import { radius } from './radius';
import { spreadsheets } from './spreadsheets';
import { cleanUp, loggedErrors } from './support/processes';
import type { Options } from './support/server';
import { twoServers } from './two-servers';
import { unwritable } from './unwritable';
import { workbook } from './workbook';

const DRILLS: Record<string, (options: Options) => Promise<string>> = {
  crash,
  'two-servers': twoServers,
  unwritable,
  backup,
  'bad-requests': badRequests,
  spreadsheets,
  workbook,
  oversize,
  radius,
};

program
  .name('drills')
  .addArgument(new Argument('[drills...]', 'all, if none is named').choices(Object.keys(DRILLS)))
  .option('--short', 'fewer rounds and no time limit on a reply, for CI', false)
  .option('--seaweedfs', 'give the two servers an S3 store, run by `weed` on PATH', false)
  .option('--cli <file>', 'a build to drill in place of dist/server/cli.js')
  .parse();

const given = program.opts<Omit<Options, 'cli'> & { cli?: string }>();
if (!given.cli)
  execFileSync(process.execPath, ['scripts/ensure.js', 'server'], { stdio: 'inherit' });
const options = { ...given, cli: resolve(given.cli ?? 'dist/server/cli.js') };
const limitMinutes = options.short ? 5 : 20;

async function timeLimit(): Promise<never> {
  await setTimeout(limitMinutes * 60_000, undefined, { ref: false });
  throw new Error(`Not finished after ${limitMinutes} minutes`);
}

process.on('exit', cleanUp);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

let [passed, failed] = [0, 0];
for (const [name, drill] of Object.entries(DRILLS)) {
  if (program.args.length > 0 && !program.args.includes(name)) continue;
  const started = Date.now();
  try {
    const result = await Promise.race([drill(options), timeLimit()]);
    console.log(`ok   ${name} (${Math.round((Date.now() - started) / 1000)} s): ${result}`);
    passed++;
  } catch (error) {
    console.error(`FAIL ${name}:`, error, `\n${loggedErrors()}`);
    failed++;
    // Its load may still be running, and would disturb the next drill.
    break;
  } finally {
    cleanUp();
  }
}
console.log(`drills: ${passed} passed, ${failed} failed`);
process.exit(failed > 0 ? 1 : 0);
