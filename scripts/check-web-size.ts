// Fails when the page that draws Home, or the app that takes over from it, outgrows its budget.
// Usage: tsx scripts/check-web-size.ts [folder of a web build]
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const folder = process.argv[2] ?? 'dist/web';
const page = readFileSync(join(folder, 'index.html'), 'utf8');
const scripts = [...new Set(page.match(/assets\/[\w-]+\.js/g))].map(file => `${file}.br`);
const fonts = readdirSync(join(folder, 'assets'))
  .filter(name => /-core-.*\.woff2$/.test(name))
  .map(name => `assets/${name}`);
if (!scripts.length || !fonts.length) throw new Error(`${folder} is not a build of the web app.`);

const kB = (bytes: number): string => `${(bytes / 1000).toFixed(1)} kB`;

function weigh(files: string[], what: string, budget: number): void {
  let total = 0;
  for (const file of files) {
    const { size } = statSync(join(folder, file));
    total += size;
    console.log(kB(size).padStart(9), file);
  }
  console.log(kB(total).padStart(9), `${what}, of ${kB(budget)} allowed\n`);
  if (total > budget) process.exitCode = 1;
}

weigh(['index.html.br', ...fonts], 'until Home works', 72_000);
weigh(scripts, 'more until the app takes over', 265_000);
