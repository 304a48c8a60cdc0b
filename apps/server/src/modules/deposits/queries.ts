import type { Claim, Deposit } from '@portal/contract';
import { type ExpressionBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { literal } from '../../db/literal';
import type { DepositRow } from '../../db/tables/statements';
import type { Db, Tables } from '../../db/types';
import { found } from '../../refusal';
import { inScope, type Scope } from '../caller';
import { scanAll } from '../scan';
import { accountIdsIn } from './accounts';

export type StoredDeposit = Deposit & Pick<DepositRow, 'state' | 'accountId'>;
export type StoredClaim = Claim & { branchId: string; splitId: string | null };

type Selected = Omit<StoredDeposit, 'creditedElsewhere'> & { usedCopy: string | null };
export type DepositQuery = SelectQueryBuilder<Tables, 'deposits', Selected>;

export const BY_DAY = { table: 'deposits', by: 'day' } as const;
export const BY_TRANSFER_DATE = { table: 'payments', by: 'transferDate' } as const;

/** Two accounts can each have a "Cash deposit" on one day, but hardly the same long number too. */
const OWN_NUMBER = /\d{5}/;

function usedCopy({ selectFrom }: ExpressionBuilder<Tables, 'deposits'>) {
  return selectFrom('deposits as copy')
    .select('copy.id')
    .whereRef('copy.amount', '=', 'deposits.amount')
    .whereRef('copy.day', '=', 'deposits.day')
    .whereRef('copy.textKey', '=', 'deposits.textKey')
    .whereRef('copy.twin', '=', 'deposits.twin')
    .whereRef('copy.accountId', '<>', 'deposits.accountId')
    .whereRef('copy.remaining', '<', 'copy.amount')
    .limit(literal(1));
}

/**
 * The lines of some branches' accounts, naming only those branches' payments. A withdrawn line
 * is among them while it backs a payment, with nothing remaining. Read them with `readDeposits`.
 */
export function depositsOf(db: Db, scope: Scope): DepositQuery {
  return db
    .selectFrom('deposits')
    .select(['deposits.id', 'day', 'deposits.amount', 'text', 'state', 'accountId', 'returnedOn'])
    .select(eb => [
      sql<number>`case when state = 'withdrawn' then 0 else remaining end`.as('remaining'),
      usedCopy(eb).as('usedCopy'),
      eb
        .selectFrom('deposit_shares')
        .innerJoin('payments', 'payments.id', 'paymentId')
        .select('paymentId')
        .whereRef('depositId', '=', 'deposits.id')
        .where('freedAt', 'is', null)
        .where(inScope(scope, 'payments.branchId'))
        .orderBy('paymentId')
        .limit(literal(1))
        .as('paymentId'),
    ])
    .where('accountId', 'in', accountIdsIn(db, scope))
    .where(eb => eb('state', '<>', 'withdrawn').or('remaining', '<', eb.ref('deposits.amount')));
}

/** The lines that can still back a payment. */
export function freeDepositsOf(db: Db, scope: Scope): DepositQuery {
  return depositsOf(db, scope)
    .where('deposits.remaining', '>', literal(0))
    .where('state', '<>', 'withdrawn')
    .where('returnedOn', 'is', null);
}

export function presentDeposit({ usedCopy: copy, ...deposit }: Selected): StoredDeposit {
  return { ...deposit, creditedElsewhere: copy !== null && OWN_NUMBER.test(deposit.text) };
}

/** Every row of the query, oldest first. */
export async function readDeposits(query: DepositQuery): Promise<StoredDeposit[]> {
  return (await scanAll(query, BY_DAY)).map(presentDeposit);
}

export type FoundDeposit = StoredDeposit & Pick<DepositRow, 'reference' | 'textKey'>;

export async function findDeposit(db: Db, scope: Scope, id: string): Promise<FoundDeposit> {
  const query = depositsOf(db, scope).select(['reference', 'textKey']);
  const row = found(await query.where('deposits.id', '=', id).executeTakeFirst());
  return { ...row, ...presentDeposit(row) };
}

type ClaimQuery = SelectQueryBuilder<Tables, 'payments' | 'customers', StoredClaim>;

/** Pending and approved transfers, reversed ones included. Cash and cards never meet a bank line. */
export function transfersOf(db: Db, scope: Scope): ClaimQuery {
  return db
    .selectFrom('payments')
    .innerJoin('customers', 'customers.id', 'payments.customerId')
    .select(['payments.id', 'payments.branchId', 'customerId', 'customers.name as customerName'])
    .select(['status', 'payments.amount', 'transferDate', 'splitId'])
    .select(eb => eb.fn.coalesce('bankReference', literal('')).as('bankReference'))
    .where(inScope(scope, 'payments.branchId'))
    .where('transferDate', 'is not', null)
    .where('method', '=', 'transfer')
    .where('status', 'in', ['pending', 'approved'])
    .$castTo<StoredClaim>();
}

/** The transfers that stand, and that no deposit backs. */
export function claimsOf(db: Db, scope: Scope): ClaimQuery {
  return transfersOf(db, scope)
    .where('reversedAt', 'is', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('deposit_shares')
            .select('depositId')
            .whereRef('paymentId', '=', 'payments.id'),
        ),
      ),
    );
}
