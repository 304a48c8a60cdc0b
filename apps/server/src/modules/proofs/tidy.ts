import type { Context } from '../../runtime/context';
import { storedPhoto } from './families';
import { releaseOldPhotos } from './held-photos';
import { NO_PRINT, printOf } from './likeness';

const PRINTS_PER_RUN = 200;

/** A reading stays only if its photo was sent with a payment. */
async function forgetUnusedReadings({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db
    .deleteFrom('photo_readings')
    .where('expiresAt', '<=', now)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('payments')
            .select('id')
            .whereRef('payments.photoHash', '=', 'photo_readings.photoHash'),
        ),
      ),
    )
    .execute();
  await db
    .updateTable('photo_readings')
    .set({ expiresAt: null })
    .where('expiresAt', '<=', now)
    .execute();
}

async function printOlderPhotos(ctx: Context, signal?: AbortSignal): Promise<void> {
  const waiting = await ctx.db
    .selectFrom('photo_prints')
    .select('photoHash')
    .where('tone', 'is', null)
    .limit(PRINTS_PER_RUN)
    .execute();
  for (const { photoHash } of waiting) {
    if (signal?.aborted) return;
    const bytes = await storedPhoto(ctx, photoHash);
    // `check` reports a lost or damaged photo. Here it must not hold up the others.
    const print = bytes ? await printOf(bytes).catch(() => NO_PRINT) : NO_PRINT;
    await ctx.db
      .updateTable('photo_prints')
      .set(print)
      .where('photoHash', '=', photoHash)
      .execute();
  }
}

export async function tidyProofs(ctx: Context, signal?: AbortSignal): Promise<void> {
  await releaseOldPhotos(ctx);
  await forgetUnusedReadings(ctx);
  await printOlderPhotos(ctx, signal);
}
