import { randomUUID } from 'node:crypto';
import { sha256 } from '../../adapters/secrets';
import { Refusal } from '../../refusal';
import type { Context } from '../../runtime/context';
import { cleanPhoto } from '../proofs/clean-photo';
import type { Recording } from './record-payment';

/** Stores a picture before the payment that `save` makes, and removes it if that is refused. */
export async function withPhoto<Result>(
  { files }: Context,
  upload: Buffer | null,
  save: (photo: Recording['photo']) => Promise<Result>,
): Promise<Result> {
  if (!upload) return save({});
  const photo = await cleanPhoto(upload);
  const name = randomUUID();
  const receiptPhotoKey = `${name.slice(0, 2)}/${name}.jpg`;
  await files.put(receiptPhotoKey, photo);
  return save({ receiptPhotoKey, photoHash: sha256(photo) }).catch(async (error: unknown) => {
    if (error instanceof Refusal) await files.remove(receiptPhotoKey);
    throw error;
  });
}
