import type { FeedKey, feedKeyRequest, NewFeedKey } from '@portal/contract';
import type { z } from 'zod';
import { minutesAfter } from '../../adapters/clock';
import { randomToken, sha256 } from '../../adapters/secrets';
import { newId } from '../../db/ids';
import { transact } from '../../db/transact';
import { alreadyDecided, alreadyDone, found, Refusal } from '../../refusal';
import type { Context } from '../../runtime/context';
import { audit } from '../audit/record';
import { findBranch } from '../branches/queries';
import type { Scope, StaffCaller } from '../caller';

/** A poll every minute should not be a write every minute. */
const NOTE_USE_MINUTES = 5;

const SHOWN = ['id', 'name', 'branchId', 'createdAt', 'lastUsedAt', 'revokedAt'] as const;

const newKey = (): string => `feed_${randomToken()}`;

export function createFeedKey(
  ctx: Context,
  owner: StaffCaller,
  { name, branchId = null }: z.output<typeof feedKeyRequest>,
): Promise<NewFeedKey> {
  return transact(ctx.db, async trx => {
    if (branchId) await findBranch(trx, owner.scope, branchId);
    const now = ctx.clock.now();
    const key = newKey();
    const row = await trx
      .insertInto('feed_keys')
      .values({ id: newId(), name, branchId, keyHash: sha256(key), createdAt: now })
      .returning(SHOWN)
      .executeTakeFirstOrThrow();
    const after = { name, branchId };
    await audit(trx, now, {
      actorId: owner.id,
      action: 'feed_key.create',
      entityId: row.id,
      after,
    });
    return { ...row, key };
  });
}

/** For a reply that was lost, and its key with it. A key that a router has used is never replaced. */
export function reissueFeedKey(ctx: Context, id: string): Promise<NewFeedKey> {
  return transact(ctx.db, async trx => {
    const key = newKey();
    const row = await trx
      .updateTable('feed_keys')
      .set({ keyHash: sha256(key) })
      .where('id', '=', id)
      .where('lastUsedAt', 'is', null)
      .where('revokedAt', 'is', null)
      .returning(SHOWN)
      .executeTakeFirst();
    if (!row) throw alreadyDone();
    return { ...row, key };
  });
}

export function revokeFeedKey(ctx: Context, owner: StaffCaller, id: string): Promise<FeedKey> {
  return transact(ctx.db, async trx => {
    const now = ctx.clock.now();
    const keys = trx.selectFrom('feed_keys').select('name');
    const after = found(await keys.where('id', '=', id).executeTakeFirst());
    const row = await trx
      .updateTable('feed_keys')
      .set({ revokedAt: now })
      .where('id', '=', id)
      .where('revokedAt', 'is', null)
      .returning(SHOWN)
      .executeTakeFirst();
    if (!row) throw alreadyDecided(words => words.service.keyRevoked);
    await audit(trx, now, { actorId: owner.id, action: 'feed_key.revoke', entityId: id, after });
    return row;
  });
}

/** The branches that a call's feed key may read. A sign-in's token is no feed key, nor the reverse. */
export async function scopeOfKey({ db, clock, log }: Context, authorization = ''): Promise<Scope> {
  const key = /^bearer (\S+)$/i.exec(authorization)?.[1] ?? '';
  const row = await db
    .selectFrom('feed_keys')
    .select(SHOWN)
    .where('keyHash', '=', sha256(key))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  if (!row)
    throw new Refusal('unauthenticated', 'not_signed_in', words => words.service.keyRequired);
  const now = clock.now();
  if (!row.lastUsedAt || minutesAfter(row.lastUsedAt, NOTE_USE_MINUTES) <= now) {
    // Routers must still get the feed from a database that cannot be written.
    await db
      .updateTable('feed_keys')
      .set({ lastUsedAt: now })
      .where('id', '=', row.id)
      .execute()
      .catch((err: unknown) => log.warn({ err }, "a feed key's use was not noted"));
  }
  return row.branchId ? [row.branchId] : 'all';
}
