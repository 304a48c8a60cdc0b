import type {
  BankAccount,
  BankAccountCreateRequest,
  BankAccountEditRequest,
  Instant,
} from '@portal/contract';
import { newId } from '../../db/ids';
import type { BranchRow } from '../../db/tables/branches';
import type { BankAccountRow } from '../../db/tables/statements';
import { type Db, flag, type Trx } from '../../db/types';
import type { Message } from '../../i18n/catalogue';
import { found, invalid, Refusal } from '../../refusal';
import { audit, changesBetween } from '../audit/record';
import { findBranch } from '../branches/queries';
import { covers, type Scope, type StaffCaller } from '../caller';
import { accountsOf, branchesOfAccount, lockAccount } from '../deposits/accounts';
import { numberKeyOf } from '../deposits/wording';
import { lockInstallation } from '../installation/queries';
import { refuseIfOutdated } from '../outdated';

const SHORTEST_NUMBER = 4;

function accountKeyOf(number: string | null | undefined): string | null {
  const key = numberKeyOf(number ?? '');
  return key.length >= SHORTEST_NUMBER ? key : null;
}

function refuse(code: string, text: Message): Refusal {
  return new Refusal('invalid', code, text);
}

export async function presentAccount(
  db: Db,
  scope: Scope,
  { numberKey, ...account }: BankAccountRow,
): Promise<BankAccount> {
  const branchIds = await branchesOfAccount(db, account.id);
  return {
    ...account,
    active: account.active === 1,
    shared: branchIds.length > 1,
    branchIds: branchIds.filter(id => covers(scope, id)),
  };
}

function accountNumbered(
  db: Db,
  { numberKey, currency }: Pick<BankAccountRow, 'numberKey' | 'currency'>,
): Promise<BankAccountRow | undefined> {
  const query = db.selectFrom('bank_accounts').selectAll().where('currency', '=', currency);
  return query.where('numberKey', '=', numberKey ?? '').executeTakeFirst();
}

/**
 * The account that a branch's statement goes to. A branch with none takes the one that has the
 * number which it shows to customers. Undefined when its first upload must open one.
 */
export async function accountForUpload(
  db: Db,
  branch: BranchRow,
  accountId: string | null,
): Promise<BankAccountRow | undefined> {
  const accounts = await accountsOf(db, branch.id);
  const numberKey = accountKeyOf(branch.bankAccount);
  if (accounts.length === 0 && !accountId) return accountNumbered(db, { ...branch, numberKey });
  const [account, second] = accountId
    ? [found(accounts.find(({ id }) => id === accountId))]
    : accounts.filter(({ active }) => active);
  if (second) throw refuse('account_needed', words => words.statements.accountNeeded);
  if (!account?.active) throw refuse('account_closed', words => words.statements.accountClosed);
  return account;
}

async function addBranches(trx: Trx, accountId: string, branchIds: string[]): Promise<void> {
  await trx
    .insertInto('bank_account_branches')
    .values(branchIds.map(branchId => ({ branchId, accountId })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** As `accountForUpload`, but it opens the account, for every branch that shows the same number. */
export async function openAccountForUpload(
  trx: Trx,
  branch: BranchRow,
  accountId: string | null,
): Promise<BankAccountRow> {
  if ((await accountsOf(trx, branch.id)).length > 0)
    return found(await accountForUpload(trx, branch, accountId));
  await lockInstallation(trx);
  const { bankAccount: number, currency, currencyDigits } = branch;
  const numberKey = accountKeyOf(number);
  const details = { name: branch.bankName || branch.name, number, numberKey };
  const account =
    (await accountForUpload(trx, branch, accountId)) ??
    (await trx
      .insertInto('bank_accounts')
      .values({ id: newId(), ...details, currency, currencyDigits, active: 1 })
      .returningAll()
      .executeTakeFirstOrThrow());
  const without = await trx
    .selectFrom('branches')
    .select(['id', 'bankAccount'])
    .where('currency', '=', currency)
    .where('id', 'not in', trx.selectFrom('bank_account_branches').select('branchId'))
    .execute();
  const alike = without.filter(other => numberKey && accountKeyOf(other.bankAccount) === numberKey);
  await addBranches(trx, account.id, [branch.id, ...alike.map(({ id }) => id)]);
  return account;
}

/** Stores an account with its branches, which must all be in its currency. */
async function saveAccount(
  trx: Trx,
  row: BankAccountRow,
  branchIds: string[],
): Promise<BankAccount> {
  for (const id of branchIds) {
    if ((await findBranch(trx, 'all', id)).currency !== row.currency)
      throw invalid('branchIds', 'accountCurrency', { currency: row.currency });
  }
  const same = await accountNumbered(trx, row);
  if (same && same.id !== row.id)
    throw invalid('number', 'accountNumberTaken', { name: same.name });
  await trx
    .insertInto('bank_accounts')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
  await trx.deleteFrom('bank_account_branches').where('accountId', '=', row.id).execute();
  await addBranches(trx, row.id, branchIds);
  return presentAccount(trx, 'all', row);
}

export async function createAccount(
  trx: Trx,
  now: Instant,
  owner: StaffCaller,
  { name, number, branchIds }: BankAccountCreateRequest,
): Promise<BankAccount> {
  await lockInstallation(trx);
  const { currency, currencyDigits } = await findBranch(trx, 'all', found(branchIds[0]));
  const details = { name, number: number || null, numberKey: accountKeyOf(number) };
  const row = { id: newId(), ...details, currency, currencyDigits, active: 1 } as const;
  const account = await saveAccount(trx, row, branchIds);
  const after = { name, number: account.number, branchIds: account.branchIds };
  await audit(trx, now, { actorId: owner.id, action: 'account.create', entityId: row.id, after });
  return account;
}

export async function editAccount(
  trx: Trx,
  now: Instant,
  owner: StaffCaller,
  id: string,
  edit: BankAccountEditRequest,
): Promise<BankAccount> {
  await lockInstallation(trx);
  const row = found(await lockAccount(trx, id));
  const was = await presentAccount(trx, 'all', row);
  refuseIfOutdated(was, edit);
  const { name = was.name, number = was.number, active = was.active, branchIds } = edit;
  const details = { name, number: number || null, numberKey: accountKeyOf(number) };
  const changed = { ...row, ...details, active: flag(active) };
  const account = await saveAccount(trx, changed, branchIds ?? was.branchIds);
  const facts = { actorId: owner.id, action: 'account.edit', entityId: id } as const;
  await audit(trx, now, { ...facts, ...changesBetween(was, account) });
  return account;
}
