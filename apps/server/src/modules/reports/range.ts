import type { Day, Instant, ReportQuery } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import type { BranchRow } from '../../db/tables/branches';
import type { Db } from '../../db/types';
import { invalid } from '../../refusal';
import { branchesToday } from '../branches/queries';
import { narrow, type Scope } from '../caller';
import type { Days } from './movements';

export type BranchToday = BranchRow & { today: Day };

export interface Range extends Days {
  today: Day;
  branches: BranchToday[];
}

/** The branches and days that a query means. */
export async function rangeOf(
  db: Db,
  now: Instant,
  scope: Scope,
  query: ReportQuery,
): Promise<Range> {
  const branches = await branchesToday(db, narrow(scope, query.branchId), now);
  const { today } = branches[0] ?? branchTime(now, 'UTC');
  const { to = today, from = to } = query;
  if (from > to) throw invalid('to', 'periodBackwards');
  return { from, to, today, branches };
}
