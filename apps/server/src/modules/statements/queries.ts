import { addDays, type Claim, type Day, type Deposit, MATCHING } from '@portal/contract';
import type { SelectQueryBuilder } from 'kysely';
import { literal } from '../../db/literal';
import type { DepositRow } from '../../db/tables/statements';
import type { Db, Tables } from '../../db/types';
import { found } from '../../refusal';
import { inScope, type Scope } from '../caller';
import { scanAll } from '../scan';
import type { Books } from './reconcile';

export type StoredDeposit = Deposit & Pick<DepositRow, 'state'>;

export interface StoredBooks extends Books {
  deposits: StoredDeposit[];
}

export const BY_DAY = { table: 'deposits', by: 'day' } as const;
export const BY_TRANSFER_DATE = { table: 'payments', by: 'transferDate' } as const;

export function depositsOf(
  db: Db,
  branchId: string,
): SelectQueryBuilder<Tables, 'deposits', StoredDeposit> {
  return db
    .selectFrom('deposits')
    .select(['deposits.id', 'day', 'deposits.amount', 'text', 'paymentId', 'state'])
    .where('deposits.branchId', '=', branchId)
    .where('state', '<>', 'withdrawn');
}

export async function findDeposit(db: Db, scope: Scope, id: string): Promise<DepositRow> {
  return found(
    await db
      .selectFrom('deposits')
      .selectAll()
      .where('id', '=', id)
      .where('state', '<>', 'withdrawn')
      .where(inScope(scope, 'branchId'))
      .executeTakeFirst(),
  );
}

/** A branch's pending and approved transfers that no deposit backs. A reversed one still had its deposit. */
export function claimsOf(
  db: Db,
  branchId: string,
): SelectQueryBuilder<Tables, 'payments' | 'customers', Claim> {
  return db
    .selectFrom('payments')
    .innerJoin('customers', 'customers.id', 'payments.customerId')
    .select(['payments.id', 'customerId', 'customers.name as customerName', 'status'])
    .select(['amount', 'transferDate', 'bankReference'])
    .where('payments.branchId', '=', branchId)
    .where('transferDate', 'is not', null)
    .where('status', 'in', ['pending', 'approved'])
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('deposits').select('id').whereRef('paymentId', '=', 'payments.id'))),
    )
    .$castTo<Claim>();
}

export async function statementsThrough(db: Db, branchId: string): Promise<Day | null> {
  const { last } = await db
    .selectFrom('statements')
    .select(eb => eb.fn.max<Day | null>('lastDay').as('last'))
    .where('branchId', '=', branchId)
    .where('withdrawnAt', 'is', null)
    .executeTakeFirstOrThrow();
  return last;
}

/** The deposits that could be those of transfers made from `first` to `last`, with every rival claim. */
export async function booksAround(
  db: Db,
  branchId: string,
  first: Day,
  last: Day,
): Promise<StoredBooks> {
  const { daysBefore, daysAfter } = MATCHING;
  const reach = daysBefore + daysAfter;
  const deposits = depositsOf(db, branchId)
    .where('day', '>=', addDays(first, -daysBefore - reach))
    .where('day', '<=', addDays(last, daysAfter + reach));
  const claims = claimsOf(db, branchId)
    .where('transferDate', '>=', addDays(first, -reach))
    .where('transferDate', '<=', addDays(last, reach));
  return {
    deposits: await scanAll(deposits, BY_DAY),
    claims: await scanAll(claims, BY_TRANSFER_DATE),
  };
}

/** The books around a branch's pending transfers, or around those of them in `only`. */
export async function pendingBooks(
  db: Db,
  branchId: string,
  only?: string[],
): Promise<StoredBooks> {
  const { first, last } = await db
    .selectFrom('payments')
    .select(({ fn }) => [
      fn.min<Day | null>('transferDate').as('first'),
      fn.max<Day | null>('transferDate').as('last'),
    ])
    .where('branchId', '=', branchId)
    .where('status', '=', literal('pending'))
    .$if(only !== undefined, query => query.where('id', 'in', only ?? []))
    .executeTakeFirstOrThrow();
  return first && last ? booksAround(db, branchId, first, last) : { claims: [], deposits: [] };
}
