import { Clock } from './adapters/clock';
import { loadCardProcessor } from './adapters/load-card-processor';
import { openFileStore } from './adapters/open-file-store';
import type { Context } from './context';
import { claimDataFolder } from './data-folder';
import { openDatabase } from './db/open';
import { createLog } from './log';
import { claimMode } from './modules/installation/claim-mode';
import type { Settings } from './settings';

/** Opens an installation. Close it with `ctx.db.destroy()`. */
export async function openContext(settings: Settings): Promise<Context> {
  const log = createLog(settings.LOG_LEVEL);
  claimDataFolder(settings.DATA_DIR);
  const db = await openDatabase(settings, error =>
    log.warn({ err: error }, 'database connection lost'),
  );
  try {
    const installation = await claimMode(db, settings.PORTAL_MODE);
    const clock = new Clock();
    clock.heldAt = installation.clockHeldAt;
    const files = await openFileStore(settings);
    const cards = await loadCardProcessor(settings, db);
    return { db, clock, files, cards, log, sandbox: installation.mode === 'sandbox' };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
