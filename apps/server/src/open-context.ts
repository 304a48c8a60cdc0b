import { Clock } from './adapters/clock';
import { loadCardProcessor } from './adapters/load-card-processor';
import { openFileStore } from './adapters/open-file-store';
import { openDatabase } from './db/open';
import { claimMode } from './modules/installation/claim-mode';
import type { Context } from './runtime/context';
import { claimDataFolder } from './runtime/data-folder';
import { createLog } from './runtime/log';
import type { Settings } from './runtime/settings';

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
    return { db, clock, files, cards, log, settings, sandbox: installation.mode === 'sandbox' };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
