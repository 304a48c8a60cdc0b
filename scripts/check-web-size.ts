// Fails when a signed-in customer must download more than the budget before Home works.
// Usage: tsx scripts/check-web-size.ts [folder of a web build]
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const BUDGET_BYTES = 280_000;

const folder = process.argv[2] ?? 'dist/web';
const page = readFileSync(join(folder, 'index.html'), 'utf8');
const scripts = [...page.matchAll(/<link rel="modulepreload"[^>]* href="\/([^"]+)"/g)].map(
  ([, file]) => `${file}.br`,
);
const fonts = readdirSync(join(folder, 'assets'))
  .filter(name => /-core-.*\.woff2$/.test(name))
  .map(name => `assets/${name}`);
if (!scripts.length || !fonts.length) throw new Error(`${folder} is not a build of the web app.`);

const kB = (bytes: number): string => `${(bytes / 1000).toFixed(1)} kB`;
let total = 0;
for (const file of ['index.html.br', ...scripts, ...fonts]) {
  const { size } = statSync(join(folder, file));
  total += size;
  console.log(kB(size).padStart(9), file);
}
console.log(kB(total).padStart(9), `until Home works, of ${kB(BUDGET_BYTES)} allowed`);
if (total > BUDGET_BYTES) process.exitCode = 1;
