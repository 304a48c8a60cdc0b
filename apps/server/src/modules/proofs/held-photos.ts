import { minutesAfter } from '../../adapters/clock';
import { newId } from '../../db/ids';
import type { HeldPhotoRow } from '../../db/tables/proofs';
import { transact } from '../../db/transact';
import type { Context } from '../../runtime/context';
import { type Proof, storePhoto } from './proof';

/** Shorter than the age at which `check` calls a photo with no payment a stray. */
export const HELD_MINUTES = 12 * 60;
const HELD_PER_ACCOUNT = 3;

async function release(ctx: Context, photos: HeldPhotoRow[]): Promise<void> {
  for (const { id, photoKey } of photos) {
    await ctx.files.remove(photoKey);
    await ctx.db.deleteFrom('held_photos').where('id', '=', id).execute();
  }
}

/** Keeps a photo for a later call, which takes a copy. An account's older photos make way. */
export async function holdPhoto(ctx: Context, ownerId: string, proof: Proof): Promise<string> {
  const photoKey = await storePhoto(ctx, proof);
  const kept = await transact(ctx.db, trx =>
    trx
      .insertInto('held_photos')
      .values({ id: newId(), ownerId, photoKey, createdAt: ctx.clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
  // Another try of the same call got there first.
  if (kept.photoKey !== photoKey) await ctx.files.remove(photoKey);
  const held = await ctx.db
    .selectFrom('held_photos')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('id', 'desc')
    .execute();
  await release(ctx, held.slice(HELD_PER_ACCOUNT));
  return kept.id;
}

export async function releaseOldPhotos(ctx: Context): Promise<void> {
  const old = await ctx.db
    .selectFrom('held_photos')
    .selectAll()
    .where('createdAt', '<=', minutesAfter(ctx.clock.now(), -HELD_MINUTES))
    .execute();
  await release(ctx, old);
}
