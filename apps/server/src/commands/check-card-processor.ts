import { runCardContract } from '../adapters/card-contract';
import { importCardProcessor } from '../adapters/load-card-processor';
import type { Settings } from '../runtime/settings';
import { StartError } from '../runtime/start-error';

/** Runs the contract test on the operator's adapter. It opens no database. */
export async function checkCardProcessor({ CARD_PROCESSOR: path }: Settings): Promise<void> {
  if (!path) throw new StartError('Set CARD_PROCESSOR to the path of the adapter to check.');
  const module = await importCardProcessor(path);
  const results = await runCardContract(module);
  for (const { rule, outcome, reason } of results) {
    console.log(`${outcome.padEnd(8)}${rule}`);
    if (reason) console.log(reason.trim().replace(/^/gm, ' '.repeat(10)));
  }
  const count = (wanted: string): number => results.filter(it => it.outcome === wanted).length;
  const summary = `${module.default.name}: ${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped.`;
  if (count('failed') > 0) throw new StartError(summary);
  console.log(summary);
}
