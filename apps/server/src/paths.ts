import { fileURLToPath } from 'node:url';

/** A path beside the folder that holds the running code: `apps/server` in source, `dist` when built. */
export function besideCode(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}
