import { randomUUID } from 'node:crypto';
import { MissingFile } from '../../adapters/file-store';
import { sha256 } from '../../adapters/secrets';
import { Refusal } from '../../refusal';
import type { Context } from '../../runtime/context';
import { cleanPhoto } from './clean-photo';
import { rememberPhoto } from './families';
import type { PhotoSource } from './read-upload';

/** A photo as it is stored: an upright JPEG with no metadata. */
export interface Proof {
  bytes: Buffer;
  hash: string;
}

/** The columns of a payment that has a photo. */
export interface StoredPhoto {
  receiptPhotoKey: string | null;
  photoHash: string | null;
}

const proofGone = (): Refusal =>
  new Refusal('invalid', 'proof_gone', words => words.transfers.proofGone);

async function heldBytes(ctx: Context, ownerId: string, proofId: string): Promise<Buffer> {
  const held = await ctx.db
    .selectFrom('held_photos')
    .select('photoKey')
    .where('id', '=', proofId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  if (!held) throw proofGone();
  return ctx.files.get(held.photoKey).catch((error: unknown) => {
    throw error instanceof MissingFile ? proofGone() : error;
  });
}

/** The photo of a request by `ownerId`, if it has one. Call it outside any transaction. */
export async function takeProof(
  ctx: Context,
  ownerId: string,
  { photo, proofId }: PhotoSource,
): Promise<Proof | null> {
  const bytes = photo
    ? await cleanPhoto(photo)
    : proofId && (await heldBytes(ctx, ownerId, proofId));
  return bytes ? { bytes, hash: sha256(bytes) } : null;
}

export async function storePhoto(ctx: Context, { bytes }: Proof): Promise<string> {
  const name = randomUUID();
  const key = `${name.slice(0, 2)}/${name}.jpg`;
  await ctx.files.put(key, bytes);
  return key;
}

/** Stores a customer's photo, if there is one, and then lets `save` make the payment that has it. */
export async function keepProof<Saved>(
  ctx: Context,
  customerId: string,
  proof: Proof | null,
  save: (stored: StoredPhoto) => Promise<Saved>,
): Promise<Saved> {
  if (!proof) return save({ receiptPhotoKey: null, photoHash: null });
  await rememberPhoto(ctx, customerId, proof);
  const receiptPhotoKey = await storePhoto(ctx, proof);
  return save({ receiptPhotoKey, photoHash: proof.hash }).catch(async (error: unknown) => {
    // After any other error the commit may have gone through, so the photo has to stay.
    if (error instanceof Refusal) await ctx.files.remove(receiptPhotoKey);
    throw error;
  });
}
