import type { BackupStatus, BackupTrouble, Instant } from '@portal/contract';
import { minutesAfter } from '../../adapters/clock';
import type { NightlyRow } from '../../db/tables/installation';
import type { Db } from '../../db/types';
import type { Context } from '../../runtime/context';

const OVERDUE_MINUTES = 48 * 60;

export function readNightly(db: Db): Promise<NightlyRow | undefined> {
  return db.selectFrom('nightly').selectAll().executeTakeFirst();
}

export function nightlyState({ sandbox, settings }: Context): BackupStatus['state'] {
  if (sandbox) return 'sandbox';
  return settings.BACKUPS_KEPT > 0 ? 'on' : 'off';
}

function troubleOf(row: NightlyRow, now: Instant): BackupTrouble | null {
  if (row.failure !== null) return 'failed';
  if (row.problemCount > 0) return 'problems';
  return now > minutesAfter(row.lastGoodAt ?? row.since, OVERDUE_MINUTES) ? 'overdue' : null;
}

export async function backupStatus(ctx: Context): Promise<BackupStatus> {
  const state = nightlyState(ctx);
  const row = state === 'on' ? await readNightly(ctx.db) : undefined;
  const now = ctx.clock.now();
  return {
    state,
    folder: ctx.settings.BACKUP_DIR,
    kept: ctx.settings.BACKUPS_KEPT,
    nextAt: row?.dueAt ?? null,
    running: row !== undefined && (row.startedAt !== null || row.dueAt <= now),
    lastGoodAt: row?.lastGoodAt ?? null,
    lastGoodPlace: row?.lastGoodPlace ?? null,
    failure: row?.failure ?? null,
    problemCount: row?.problemCount ?? 0,
    problems: row?.problems ? row.problems.split('\n') : [],
    trouble: row ? troubleOf(row, now) : null,
  };
}
