import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, posix } from 'node:path';
import { syncPath } from '../runtime/sync-path';
import { type FileStore, MissingFile, type StoredFile, StoreError } from './file-store';

function failed(error: Error): never {
  throw new StoreError(`The photo folder failed: ${error.message}`);
}

async function write(root: string, key: string, bytes: Buffer): Promise<void> {
  const path = join(root, key);
  const created = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  try {
    await writeFile(path, bytes, { mode: 0o600, flush: true });
    await syncPath(dirname(path));
    if (created) await Promise.all([root, dirname(root)].map(syncPath));
  } catch (error) {
    await rm(path, { force: true });
    throw error;
  }
}

async function* walk(root: string, folder: string): AsyncGenerator<StoredFile> {
  const entries = await readdir(join(root, folder), { withFileTypes: true }).catch(
    (error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? [] : failed(error)),
  );
  for (const entry of entries) {
    const key = posix.join(folder, entry.name);
    if (entry.isDirectory()) yield* walk(root, key);
    else yield { key, modifiedAt: (await stat(join(root, key)).catch(failed)).mtime };
  }
}

export function folderStore(root: string): FileStore {
  return {
    put: (key, bytes) => write(root, key, bytes).catch(failed),
    get: key =>
      readFile(join(root, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') throw new MissingFile(key);
        return failed(error);
      }),
    remove: key => rm(join(root, key), { force: true }).catch(failed),
    list: () => walk(root, ''),
  };
}
