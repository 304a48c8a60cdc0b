import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import type { Engine } from '../db/types';
import { StartError } from '../runtime/start-error';
import { syncPath } from '../runtime/sync-path';

const NAME = 'backup.json';

const manifestSchema = z.object({
  createdAt: z.string(),
  engine: z.enum(['sqlite', 'postgres']),
  migrations: z.array(z.string()),
  databaseSha256: z.string(),
  /** The photos' folder, as a path from the backup's. */
  photos: z.enum(['photos', '../photos']).default('photos'),
  /** Tells which installation this is. The first release wrote neither this nor `booksSound`. */
  ownerId: z.string().optional(),
  booksSound: z.boolean().optional(),
});

export type Manifest = z.output<typeof manifestSchema>;

export function databaseCopy(folder: string, engine: Engine): string {
  return join(folder, engine === 'sqlite' ? 'portal.db' : 'portal.dump');
}

async function hashFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk as Buffer);
  return hash.digest('hex');
}

/** Written last, so a backup that was cut short has none. */
export async function writeManifest(
  folder: string,
  facts: Omit<Manifest, 'databaseSha256'>,
): Promise<void> {
  const manifest = { ...facts, databaseSha256: await hashFile(databaseCopy(folder, facts.engine)) };
  await writeFile(join(folder, NAME), `${JSON.stringify(manifest, null, 2)}\n`, { flush: true });
  await syncPath(folder);
}

/** Null for a backup that is unfinished. */
export function peekManifest(folder: string): Promise<Manifest | null> {
  return readFile(join(folder, NAME), 'utf8')
    .then(text => manifestSchema.parse(JSON.parse(text)))
    .catch(() => null);
}

/** Refuses a backup that is unfinished, or whose database has changed since. */
export async function readManifest(folder: string): Promise<Manifest> {
  const manifest = await peekManifest(folder);
  if (!manifest)
    throw new StartError(`${folder} is not a finished backup: it has no readable ${NAME}.`);
  const copy = databaseCopy(folder, manifest.engine);
  if ((await hashFile(copy)) !== manifest.databaseSha256)
    throw new StartError(`${copy} is damaged: it differs from what was backed up.`);
  return manifest;
}
