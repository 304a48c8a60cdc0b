import type { InstallationRow } from '../../db/tables/installation';
import type { Db } from '../../db/types';
import { StartError } from '../../runtime/start-error';
import { readInstallation } from './queries';

/** A database keeps the mode that it was created in, so play money never meets real records. */
export async function claimMode(db: Db, mode: InstallationRow['mode']): Promise<InstallationRow> {
  await db
    .insertInto('installation')
    .values({ id: 1, mode })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const installation = await readInstallation(db);
  if (installation.mode !== mode) {
    throw new StartError(
      `This database belongs to a ${installation.mode} installation, but PORTAL_MODE is ${mode}. Use another DATA_DIR or DATABASE_URL.`,
    );
  }
  return installation;
}
