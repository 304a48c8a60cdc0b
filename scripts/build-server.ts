// Bundles the server and the contract into dist/, or into the folder given as the argument.
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import ts from 'typescript';
import manifest from '../package.json' with { type: 'json' };

const out = process.argv[2] ?? 'dist';
for (const folder of ['server', 'assets'])
  rmSync(join(out, folder), { recursive: true, force: true });

await build({
  entryPoints: ['apps/server/src/cli.ts'],
  outdir: join(out, 'server'),
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // The rest is bundled: Node keeps every module's source in memory, comments and unused parts too.
  external: Object.keys(manifest.dependencies),
  // For the CommonJS libraries in the bundle.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});
cpSync('apps/server/assets', join(out, 'assets'), { recursive: true });

const adapterType = readFileSync('apps/server/src/adapters/card-processor.ts', 'utf8');
writeFileSync(
  join(out, 'card-processor.d.ts'),
  ts.transpileDeclaration(adapterType, {}).outputText,
);
