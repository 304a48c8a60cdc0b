import { type Account, type Instant, SIGN_IN_MINUTES, type SignIn } from '@portal/contract';
import { minutesAfter } from '../../adapters/clock';
import { randomToken, sha256 } from '../../adapters/secrets';
import { prepared } from '../../db/prepared';
import type { Db, Trx } from '../../db/types';
import type { Caller } from '../caller';
import { branchIdsOf } from './staff-accounts';

export async function startSession(
  trx: Trx,
  now: Instant,
  account: Account,
  mustChangePin = false,
): Promise<SignIn> {
  const ownerType = account.role === 'customer' ? 'customer' : 'staff';
  const token = randomToken();
  const expiresAt = minutesAfter(now, SIGN_IN_MINUTES[ownerType]);
  await trx
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), ownerType, ownerId: account.id, expiresAt })
    .execute();
  return { token, mustChangePin, expiresAt, account };
}

/** Ends every sign-in of an account, except the one with `keptTokenHash`. */
export async function endSessions(trx: Trx, ownerId: string, keptTokenHash = ''): Promise<void> {
  await trx
    .deleteFrom('sessions')
    .where('ownerId', '=', ownerId)
    .where('tokenHash', '<>', keptTokenHash)
    .execute();
}

const accountOfToken = prepared((db, { tokenHash, now }: { tokenHash: string; now: Instant }) =>
  db
    .selectFrom('sessions')
    .leftJoin('customers', 'customers.id', 'sessions.ownerId')
    .leftJoin('staff', 'staff.id', 'sessions.ownerId')
    .select([
      'ownerId as id',
      'customers.name',
      'mustChangePin',
      'displayName',
      'role',
      'staff.active',
    ])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now),
);

/** Reads the account on every call, so that a change to staff takes effect on their next one. */
export async function findCaller(db: Db, now: Instant, token: string): Promise<Caller | null> {
  const tokenHash = sha256(token);
  const [row] = await accountOfToken(db, { tokenHash, now });
  if (!row) return null;
  const { id, name, displayName, role } = row;
  if (name !== null)
    return { role: 'customer', id, name, tokenHash, mustChangePin: row.mustChangePin === 1 };
  if (!row.active || role === null || displayName === null) return null;
  return {
    role,
    id,
    name: displayName,
    tokenHash,
    scope: role === 'owner' ? 'all' : await branchIdsOf(db, id),
  };
}
