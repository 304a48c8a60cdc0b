import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { startMock } from '../../../assets/card-examples/mocks/server.mjs';

export const KINDS = ['signed-webhook', 'confirm-on-return', 'posted-return'] as const;
export type Kind = (typeof KINDS)[number];

/** The pesos that two of the examples take. */
export const CHILE = { currency: 'CLP' };

/** A mock processor, and its shipped example adapter as a module for CARD_PROCESSOR. */
export async function startExample(kind: Kind) {
  const mock = await startMock(kind);
  const folder = mkdtempSync(join(tmpdir(), 'card-example-'));
  const example = pathToFileURL(resolve(`apps/server/assets/card-examples/${kind}.mjs`));
  let modules = 0;
  return {
    ...mock,
    /** `exported` is the module's default export, made from the example's `processor`. */
    adapterPath(exported = 'processor', key: string = mock.key) {
      const path = join(folder, `${modules++}.mjs`);
      // The example reads its settings as it loads, so each use loads a copy of its own.
      writeFileSync(
        path,
        `Object.assign(process.env, { CARD_API_URL: '${mock.url}', CARD_API_KEY: '${key}' });
        export const { default: processor, testCards } = await import('${example}?${encodeURIComponent(path)}');
        export default ${exported};`,
      );
      return path;
    },
    stop() {
      mock.stop();
      rmSync(folder, { recursive: true });
    },
  };
}
