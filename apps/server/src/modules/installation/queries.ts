import type { InstallationRow } from '../../db/tables/core';
import type { Db, Trx } from '../../db/types';

export function readInstallation(db: Db): Promise<InstallationRow> {
  return db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
}

/** Makes set-up and changes to staff and branches take turns, across servers too. */
export function lockInstallation(trx: Trx): Promise<InstallationRow> {
  return trx
    .updateTable('installation')
    .set(eb => ({ mode: eb.ref('mode') }))
    .returningAll()
    .executeTakeFirstOrThrow();
}
