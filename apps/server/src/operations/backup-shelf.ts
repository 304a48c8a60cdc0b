import { readdir, rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { fileStamp } from '../db/open';
import { StartError } from '../runtime/start-error';
import { type Manifest, peekManifest } from './manifest';

const NIGHTLY = /^nightly-\d{8}T\d{9}Z$/;
const MIB = 2 ** 20;

/** What backups always leave free, so that payments can still be saved. */
const RESERVE_BYTES = 500 * MIB;

interface Shelved {
  folder: string;
  manifest: Manifest | null;
}

const remove = ({ folder }: Shelved): Promise<void> => rm(folder, { recursive: true, force: true });

/** The nightly backups of one installation in BACKUP_DIR. Nothing else there is ever touched. */
export class BackupShelf {
  constructor(
    private readonly root: string,
    private readonly staffIds: string[],
  ) {}

  newFolder(): string {
    return join(this.root, `nightly-${fileStamp()}`);
  }

  async removeUnfinished(): Promise<void> {
    for (const backup of await this.list()) if (!backup.manifest) await remove(backup);
  }

  /** Leaves the latest `count`, and the latest whose books were sound if that is older. */
  async keepLatest(count: number): Promise<void> {
    for (const backup of await this.expendable(count)) await remove(backup);
  }

  /** Gives up older backups, but never the latest, until `bytes` fit beside the reserve. */
  async makeRoom(bytes: number): Promise<void> {
    for (;;) {
      const { bavail, bsize } = await statfs(this.root);
      const short = bytes + RESERVE_BYTES - bavail * bsize;
      if (short <= 0) return;
      const oldest = (await this.expendable(1)).at(-1);
      if (!oldest) {
        throw new StartError(
          `The disk of ${this.root} needs ${Math.ceil(short / MIB)} MiB more. Free some space, or set BACKUP_DIR to another disk.`,
        );
      }
      await remove(oldest);
    }
  }

  /** The latest first. */
  private async list(): Promise<Shelved[]> {
    const names = (await readdir(this.root)).filter(name => NIGHTLY.test(name));
    const folders = names
      .sort()
      .reverse()
      .map(name => join(this.root, name));
    return Promise.all(
      folders.map(async folder => ({ folder, manifest: await peekManifest(folder) })),
    );
  }

  private async expendable(kept: number): Promise<Shelved[]> {
    const ours = (await this.list()).filter(({ manifest }) =>
      this.staffIds.includes(manifest?.ownerId ?? ''),
    );
    const lastSound = ours.find(({ manifest }) => manifest?.booksSound);
    return ours.slice(kept).filter(backup => backup !== lastSound);
  }
}
