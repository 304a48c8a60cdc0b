import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Brand } from '../../src/config/brand';
import { drawIcons } from './icons';
import { brandProblems } from './rules';
import { brandSettings } from './settings';

/** Checks and draws everything before it writes, so a bad value or logo changes no file. */
export async function applyBrand(root: string, brand: Brand): Promise<void> {
  const problems = brandProblems(brand);
  if (problems.length) throw new Error(`In src/config/brand.ts, ${problems.join('; ')}.`);
  const icons = await drawIcons(root, brand).catch((cause: Error) => {
    throw new Error(`The logo ${brand.logo} can't be read: ${cause.message}`);
  });
  for (const [name, content] of Object.entries({ ...icons, ...brandSettings(brand) })) {
    const file = path.join(root, name);
    if (content === null) {
      await rm(file, { force: true });
    } else {
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, content);
    }
  }
}
