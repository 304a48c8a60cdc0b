import { type Expression, type RawBuilder, sql } from 'kysely';
import { MissingFile } from '../../adapters/file-store';
import type { PhotoPrintRow } from '../../db/tables/proofs';
import type { Db } from '../../db/types';
import type { Context } from '../../runtime/context';
import { distance, isCopy, NEAR, NO_PRINT, type Print, printOf } from './likeness';
import type { Proof } from './proof';

/** Besides a customer's own prints, this many are looked at on each side of a photo's tone. */
const NEIGHBOURS = 200;
const COMPARED = 3;

/** The stored photo with this hash, if a payment has it and the store has not lost it. */
export async function storedPhoto(ctx: Context, photoHash: string): Promise<Buffer | null> {
  const payment = await ctx.db
    .selectFrom('payments')
    .select('receiptPhotoKey')
    .where('photoHash', '=', photoHash)
    .limit(1)
    .executeTakeFirst();
  if (!payment?.receiptPhotoKey) return null;
  return ctx.files.get(payment.receiptPhotoKey).catch((error: unknown) => {
    if (error instanceof MissingFile) return null;
    throw error;
  });
}

async function nearest(db: Db, customerId: string, own: Print): Promise<PhotoPrintRow[]> {
  const prints = db.selectFrom('photo_prints').selectAll();
  const ofCustomer = db
    .selectFrom('payments')
    .select('photoHash')
    .where('customerId', '=', customerId);
  const neighbours = prints.limit(NEIGHBOURS);
  const rows = [
    ...(await prints.where('photoHash', 'in', ofCustomer).execute()),
    ...(await neighbours.where('tone', '>=', own.tone).orderBy('tone').execute()),
    ...(await neighbours.where('tone', '<', own.tone).orderBy('tone', 'desc').execute()),
  ];
  return [...new Map(rows.map(row => [row.photoHash, row])).values()]
    .map(row => ({ ...row, apart: row.print ? distance(own.print, row.print) : Infinity }))
    .filter(({ apart }) => apart <= NEAR)
    .sort((one, other) => one.apart - other.apart)
    .slice(0, COMPARED);
}

/** A photo's print, and the family of the stored photo that it is a copy of, or else its own. */
async function placePhoto(
  ctx: Context,
  customerId: string,
  { bytes, hash }: Proof,
): Promise<PhotoPrintRow> {
  const print = await printOf(bytes);
  const candidates = print === NO_PRINT ? [] : await nearest(ctx.db, customerId, print);
  for (const { photoHash, family } of candidates) {
    const other = await storedPhoto(ctx, photoHash);
    if (other && (await isCopy(bytes, other))) return { photoHash: hash, family, ...print };
  }
  return { photoHash: hash, family: hash, ...print };
}

export async function rememberPhoto(ctx: Context, customerId: string, proof: Proof): Promise<void> {
  const known = await ctx.db
    .selectFrom('photo_prints')
    .select('family')
    .where('photoHash', '=', proof.hash)
    .executeTakeFirst();
  if (known) return;
  await ctx.db
    .insertInto('photo_prints')
    .values(await placePhoto(ctx, customerId, proof))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/**
 * The hashes of the pictures of one proof: a photo, its copies, and any picture from which the same
 * reference, amount and date were read, such as a cropped one or a second screenshot.
 */
export function kinOf(photoHash: Expression<string | null>): RawBuilder<string> {
  return sql`(
    select ${photoHash} as "photoHash"
    union select other."photoHash" from photo_prints own
      join photo_prints other on other.family = own.family
      where own."photoHash" = ${photoHash}
    union select other."photoHash" from photo_readings own
      join photo_readings other on other."referenceKey" = own."referenceKey"
        and other.amount = own.amount and other."transferDate" = own."transferDate"
      where own."photoHash" = ${photoHash})`;
}
