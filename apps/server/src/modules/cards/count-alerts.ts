import type { Db } from '../../db/types';
import type { Scope } from '../caller';

export async function countCardAlerts(_db: Db, _scope: Scope): Promise<number> {
  return 0;
}
