import type { Day, Instant, ProofReading } from '@portal/contract';
import { minutesAfter } from '../../adapters/clock';
import type { Waiter } from '../../adapters/secrets';
import { branchTime } from '../../billing/branch-time';
import type { BranchRow } from '../../db/tables/branches';
import type { Context } from '../../runtime/context';
import { referenceKeyOf } from '../payments/reference-key';
import { withSharp } from './clean-photo';
import { HELD_MINUTES } from './held-photos';
import type { Proof } from './proof';
import { inWindow } from './reader/date';
import { PictureReader } from './reader/process';
import { type Fields, readFields } from './reader/read-fields';

const reader = new PictureReader();

export const expectPicture = (): void => reader.wake();

/** No receipt is legible in fewer pixels, or has its text on a ground this even. */
const LEAST_SIDE = 150;
const LEAST_SPREAD = 1;

async function mayHoldText(jpeg: Buffer): Promise<boolean> {
  const { width, height } = await withSharp(sharp => sharp(jpeg).metadata());
  if (Math.min(width, height) < LEAST_SIDE) return false;
  const small = await withSharp(sharp =>
    sharp(jpeg).resize(200, 200, { fit: 'fill' }).greyscale().raw().toBuffer(),
  );
  return small.some(shade => Math.abs(shade - (small[0] ?? 0)) > LEAST_SPREAD);
}

export function storedFields(
  { db }: Context,
  photoHash: string,
  branchId: string,
): Promise<Fields | undefined> {
  return db
    .selectFrom('photo_readings')
    .select(['amount', 'transferDate', 'bankReference', 'account'])
    .where('photoHash', '=', photoHash)
    .where('branchId', '=', branchId)
    .executeTakeFirst();
}

/** Reads a picture that was sent to a branch at `sentAt`, and stores the fields alone. */
export async function readPicture(
  ctx: Context,
  { bytes, hash }: Proof,
  branch: BranchRow,
  sentAt: Instant,
  waiter: Waiter,
): Promise<Fields> {
  const lines = (await mayHoldText(bytes)) ? await reader.read(bytes, waiter) : [];
  const fields = readFields(lines, { ...branch, today: branchTime(sentAt, branch.timezone).today });
  await ctx.db
    .insertInto('photo_readings')
    .values({
      ...fields,
      photoHash: hash,
      branchId: branch.id,
      referenceKey: fields.bankReference && referenceKeyOf(fields.bankReference),
      expiresAt: minutesAfter(ctx.clock.now(), HELD_MINUTES),
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return fields;
}

/** What a form may fill itself with: no date that it would refuse. */
export function suggestionFrom(fields: Fields, today: Day): ProofReading {
  const { amount, transferDate, bankReference } = fields;
  const recent = transferDate && inWindow(transferDate, today);
  return { amount, transferDate: recent ? transferDate : null, bankReference };
}
