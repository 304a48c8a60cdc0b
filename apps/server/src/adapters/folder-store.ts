import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './file-store';

async function syncFolder(path: string): Promise<void> {
  const folder = await open(path, 'r');
  try {
    await folder.sync();
  } finally {
    await folder.close();
  }
}

export function folderStore(root: string): FileStore {
  return {
    async put(key, bytes) {
      const path = join(root, key);
      const created = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      try {
        await writeFile(path, bytes, { mode: 0o600, flush: true });
        await syncFolder(dirname(path));
        if (created) await Promise.all([root, dirname(root)].map(syncFolder));
      } catch (error) {
        await rm(path, { force: true });
        throw error;
      }
    },
    get: key => readFile(join(root, key)),
    remove: key => rm(join(root, key), { force: true }),
  };
}
