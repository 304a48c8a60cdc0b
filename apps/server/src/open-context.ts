import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { pino } from 'pino';
import { Clock } from './adapters/clock';
import { folderStore } from './adapters/folder-store';
import { loadCardProcessor } from './adapters/load-card-processor';
import type { Context } from './context';
import { openDatabase } from './db/open';
import { claimMode } from './modules/installation/claim-mode';
import type { Settings } from './settings';

/** Opens an installation. Close it with `ctx.db.destroy()`. */
export async function openContext(settings: Settings): Promise<Context> {
  const log = pino({ level: settings.LOG_LEVEL });
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const db = await openDatabase(settings, error =>
    log.warn({ err: error }, 'database connection lost'),
  );
  try {
    const installation = await claimMode(db, settings.PORTAL_MODE);
    const clock = new Clock();
    clock.heldAt = installation.clockHeldAt;
    const files = folderStore(join(settings.DATA_DIR, 'photos'));
    const cards = await loadCardProcessor(settings, db, clock);
    return { db, clock, files, cards, log, sandbox: installation.mode === 'sandbox' };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
