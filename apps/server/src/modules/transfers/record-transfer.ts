import { checkTransfer, type Day, type Instant, LIMITS } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import type { BranchRow } from '../../db/tables/branches';
import type { CustomerRow } from '../../db/tables/customers';
import type { PaymentRow } from '../../db/tables/payments';
import { transact } from '../../db/transact';
import type { Db, Trx } from '../../db/types';
import type { Reader } from '../../i18n/reader';
import { alreadyDecided, found, invalidFields, Refusal } from '../../refusal';
import type { Context } from '../../runtime/context';
import { branchOf } from '../branches/queries';
import { lockCustomer } from '../customers/lock';
import { customerRow } from '../customers/row';
import { issueAhead } from '../invoices/pay-ahead';
import { type Attempt, earlierPayment } from '../payments/idempotency';
import { insertPayment, payableInvoices } from '../payments/insert-payment';
import { correctionOf } from '../proofs/corrections';
import { keepProof, takeProof } from '../proofs/proof';
import type { TransferUpload } from './read-upload';

/** Applies every rule of a transfer, and gives the branch that will receive it. */
async function admit(
  db: Db,
  now: Instant,
  customer: CustomerRow,
  upload: TransferUpload,
  reader: Reader,
): Promise<BranchRow> {
  const branch = await branchOf(db, customer);
  const problems = checkTransfer(
    { ...upload, hasPhoto: Boolean(upload.photo ?? upload.proofId) },
    {
      balance: customer.balance,
      today: branchTime(now, branch.timezone).today,
      formatAmount: amount => reader.money(amount, branch),
    },
  );
  if (Object.keys(problems).length > 0) throw invalidFields(problems);
  await payableInvoices(db, customer.id, upload.invoiceIds);

  const pending = await db
    .selectFrom('payments')
    .select('id')
    .where('customerId', '=', customer.id)
    .where('status', '=', 'pending')
    .execute();
  if (pending.length >= LIMITS.pendingTransfers) {
    throw new Refusal('throttled', 'too_many_pending', words =>
      words.transfers.tooManyPending(LIMITS.pendingTransfers),
    );
  }
  return branch;
}

/** A rejected transfer is corrected once, though two devices may each hold a draft for it. */
async function linkCorrection(trx: Trx, rejectedId: string, payment: PaymentRow): Promise<void> {
  const rejected = await trx
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', rejectedId)
    .where('customerId', '=', payment.customerId)
    .where('status', '=', 'rejected')
    .executeTakeFirst();
  if (((await correctionOf(trx, found(rejected))) ?? payment.id) !== payment.id)
    throw alreadyDecided(words => words.transfers.alreadyCorrected);
  await trx
    .insertInto('payment_corrections')
    .values({ paymentId: rejectedId, correctionId: payment.id })
    .execute();
}

/** Gives the id of the pending payment. Its photo is on disk before the payment exists. */
export async function recordTransfer(
  ctx: Context,
  customerId: string,
  upload: TransferUpload,
  attempt: Attempt,
  reader: Reader,
): Promise<string> {
  const now = ctx.clock.now();
  const { amount, bankReference, invoiceIds, monthsAhead = 0, corrects } = upload;
  // A retry is answered before any rule, since the balance may have changed since the first try.
  const repeated = await earlierPayment(ctx.db, customerId, attempt);
  if (repeated) return repeated.id;
  // This spares the work on the photo. Months ahead count towards the cap only once they are issued.
  if (!monthsAhead)
    await admit(ctx.db, now, await customerRow(ctx.db, 'all', customerId), upload, reader);

  const proof = await takeProof(ctx, customerId, upload);
  return keepProof(ctx, customerId, proof, async photo => {
    const payment = await transact(ctx.db, async trx => {
      const locked = await lockCustomer(trx, customerId, 'all');
      const earlier = await earlierPayment(trx, customerId, attempt);
      if (earlier) return earlier;
      const ahead = await issueAhead(trx, now, locked, monthsAhead);
      const customer = ahead.length ? await customerRow(trx, 'all', customerId) : locked;
      const branch = await admit(trx, now, customer, upload, reader);
      const transfer = { amount, bankReference, transferDate: upload.transferDate as Day };
      const made = await insertPayment(
        trx,
        now,
        branch,
        { customerId, method: 'transfer', ...transfer, ...photo, ...attempt },
        [...invoiceIds, ...ahead],
      );
      if (corrects) await linkCorrection(trx, corrects, made);
      return made;
    });
    if (photo.receiptPhotoKey && payment.receiptPhotoKey !== photo.receiptPhotoKey)
      await ctx.files.remove(photo.receiptPhotoKey);
    return payment.id;
  });
}
