import type { ProofCheck, ProofVerdict } from '@portal/contract';
import type { Waiter } from '../../adapters/secrets';
import type { PaymentRow } from '../../db/tables/payments';
import { found } from '../../refusal';
import type { Context } from '../../runtime/context';
import { branchOf } from '../branches/queries';
import type { StaffCaller } from '../caller';
import { findPayment } from '../payments/queries';
import { flagsOf } from './flags';
import { spendTurn } from './limit';
import { withoutPunctuation } from './reader/page';
import type { Fields } from './reader/read-fields';
import { readPicture, storedFields } from './readings';

/** A photo that came with no reading is read when a reviewer first opens it. */
async function fieldsOf(
  ctx: Context,
  staff: StaffCaller,
  payment: PaymentRow,
  waiter: Waiter,
): Promise<Fields> {
  const hash = found(payment.photoHash);
  const stored = await storedFields(ctx, hash, payment.branchId);
  if (stored) return stored;
  await spendTurn(ctx, staff, 'reading');
  const bytes = await ctx.files.get(found(payment.receiptPhotoKey));
  const branch = await branchOf(ctx.db, payment);
  return readPicture(ctx, { bytes, hash }, branch, payment.createdAt, waiter);
}

function verdict<Value>(read: Value | null, claimed: Value | null): ProofVerdict {
  if (read === null) return 'unread';
  return read === claimed ? 'agrees' : 'differs';
}

/** People leave out a reference's dashes and leading zeros. */
const essence = (reference: string | null): string | null =>
  reference && withoutPunctuation(reference).toUpperCase().replace(/^0+/, '');

/** Compares a payment's photo with its claim. It changes nothing about the payment. */
export async function checkProof(
  ctx: Context,
  staff: StaffCaller,
  id: string,
  waiter: Waiter,
): Promise<ProofCheck> {
  const payment = await findPayment(ctx.db, staff, id);
  const { account, ...read } = await fieldsOf(ctx, staff, payment, waiter);
  return {
    read,
    verdicts: {
      amount: verdict(read.amount, payment.claimedAmount),
      transferDate: verdict(read.transferDate, payment.transferDate ?? payment.paidOn),
      bankReference: verdict(essence(read.bankReference), essence(payment.bankReference)),
      account,
    },
    flags: await flagsOf(ctx.db, staff.scope, payment),
  };
}
