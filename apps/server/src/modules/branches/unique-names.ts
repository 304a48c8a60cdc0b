import type { Trx } from '../../db/types';
import { fold } from '../../fold';
import { invalid } from '../../refusal';
import { lockInstallation } from '../installation/queries';
import { lockBranch } from './lock';

/** A record may keep its present name, since earlier versions let two share one. */
const isNew = (name: string | undefined, present?: string): name is string =>
  name !== undefined && (present === undefined || fold(name) !== fold(present));

const has = (rows: { name: string }[], name: string): boolean =>
  rows.some(row => fold(row.name) === fold(name));

export async function refuseTakenBranchName(
  trx: Trx,
  name?: string,
  present?: string,
): Promise<void> {
  if (!isNew(name, present)) return;
  await lockInstallation(trx);
  const branches = await trx.selectFrom('branches').select('name').execute();
  if (has(branches, name)) throw invalid('name', 'branchNameTaken');
}

export async function refuseTakenPlanName(
  trx: Trx,
  branchId: string,
  name?: string,
  present?: string,
): Promise<void> {
  if (!isNew(name, present)) return;
  await lockBranch(trx, branchId);
  const plans = await trx
    .selectFrom('plans')
    .select('name')
    .where('branchId', '=', branchId)
    .execute();
  if (has(plans, name)) throw invalid('name', 'planNameTaken');
}
