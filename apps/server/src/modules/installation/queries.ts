import { prepared } from '../../db/prepared';
import type { InstallationRow } from '../../db/tables/installation';
import type { Db, Trx } from '../../db/types';
import { found } from '../../refusal';

const installation = prepared(db => db.selectFrom('installation').selectAll());

export async function readInstallation(db: Db): Promise<InstallationRow> {
  return found((await installation(db, {}))[0]);
}

/** Makes set-up, jobs and changes to staff and branches take turns, across servers too. */
export function lockInstallation(trx: Trx): Promise<InstallationRow> {
  return trx
    .updateTable('installation')
    .set(eb => ({ mode: eb.ref('mode') }))
    .returningAll()
    .executeTakeFirstOrThrow();
}
