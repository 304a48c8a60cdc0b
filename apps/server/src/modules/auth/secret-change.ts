import { hashSecret, secretMatches } from '../../adapters/secrets';
import type { Db, Trx } from '../../db/types';
import type { Caller } from '../caller';

/** A change of PIN or password, as checked before its transaction. */
export interface SecretChange {
  /** Null when the current secret was wrong. */
  newHash: string | null;
}

async function replacedHashOf(db: Db, { tokenHash }: Caller): Promise<string | null> {
  const session = await db
    .selectFrom('sessions')
    .select('replacedHash')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return session?.replacedHash ?? null;
}

/** Gives 'done' for a change that this sign-in has already made, as when its reply was lost. */
export async function checkChange(
  db: Db,
  caller: Caller,
  knownHash: string,
  [current, next]: [current: string, next: string],
): Promise<SecretChange | 'done'> {
  if (await secretMatches(knownHash, current)) return { newHash: await hashSecret(next) };
  const replaced = await replacedHashOf(db, caller);
  const done =
    replaced !== null &&
    (await secretMatches(replaced, current)) &&
    (await secretMatches(knownHash, next));
  return done ? 'done' : { newHash: null };
}

export async function rememberChange(
  trx: Trx,
  { tokenHash }: Caller,
  replacedHash: string,
): Promise<void> {
  await trx
    .updateTable('sessions')
    .set({ replacedHash })
    .where('tokenHash', '=', tokenHash)
    .execute();
}
