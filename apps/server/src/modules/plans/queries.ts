import type { Currency, Page, PageQuery, Plan } from '@portal/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { PlanRow } from '../../db/tables/branches';
import type { Db, Tables } from '../../db/types';
import { found } from '../../refusal';
import { inScope, type Scope } from '../caller';
import { fetchPage } from '../paging';

function plansIn(
  db: Db,
  scope: Scope,
): SelectQueryBuilder<Tables, 'plans' | 'branches', PlanRow & Currency> {
  return db
    .selectFrom('plans')
    .innerJoin('branches', 'branches.id', 'plans.branchId')
    .selectAll('plans')
    .select(['currency', 'currencyDigits'])
    .where(inScope(scope, 'plans.branchId'));
}

function presentPlan(row: PlanRow & Currency): Plan {
  return { ...row, active: row.active === 1 };
}

export async function findPlan(db: Db, scope: Scope, id: string): Promise<Plan> {
  return presentPlan(found(await plansIn(db, scope).where('plans.id', '=', id).executeTakeFirst()));
}

export function listPlans(db: Db, scope: Scope, query: PageQuery): Promise<Page<Plan>> {
  return fetchPage(
    plansIn(db, scope),
    { table: 'plans', by: 'name', direction: 'asc' },
    query,
    presentPlan,
  );
}
