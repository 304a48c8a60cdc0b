import { randomUUID } from 'node:crypto';
import { checkTransfer, type Day, type Instant, LIMITS } from '@portal/contract';
import { sha256 } from '../../adapters/secrets';
import { branchTime } from '../../billing/branch-time';
import type { BranchRow } from '../../db/tables/branches';
import type { CustomerRow } from '../../db/tables/customers';
import { transact } from '../../db/transact';
import type { Db } from '../../db/types';
import type { Reader } from '../../i18n/reader';
import { found, invalidFields, Refusal } from '../../refusal';
import type { Context } from '../../runtime/context';
import { branchOf } from '../branches/queries';
import { lockCustomer } from '../customers/lock';
import { type Attempt, earlierPayment } from '../payments/idempotency';
import { insertPayment, payableInvoices } from '../payments/insert-payment';
import { cleanPhoto } from '../proofs/clean-photo';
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
    { ...upload, hasPhoto: upload.photo !== null },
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
    throw new Refusal('throttled', 'too_many_pending', {
      en: `You already have ${LIMITS.pendingTransfers} transfers under review. Wait until one is reviewed.`,
      es: `Ya tienes ${LIMITS.pendingTransfers} transferencias en revisión. Espera a que se revise alguna.`,
    });
  }
  return branch;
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
  // A retry is answered before any rule, since the balance may have changed since the first try.
  const repeated = await earlierPayment(ctx.db, customerId, attempt);
  if (repeated) return repeated.id;
  // Checked here to spare the work on the photo, and again under the lock.
  await admit(
    ctx.db,
    now,
    await ctx.db
      .selectFrom('customers')
      .selectAll()
      .where('id', '=', customerId)
      .executeTakeFirstOrThrow(),
    upload,
    reader,
  );

  const photo = await cleanPhoto(found(upload.photo));
  const name = randomUUID();
  const receiptPhotoKey = `${name.slice(0, 2)}/${name}.jpg`;
  await ctx.files.put(receiptPhotoKey, photo);

  const payment = await transact(ctx.db, async trx => {
    const customer = await lockCustomer(trx, customerId, 'all');
    const earlier = await earlierPayment(trx, customerId, attempt);
    if (earlier) return earlier;
    const branch = await admit(trx, now, customer, upload, reader);
    const { amount, bankReference, invoiceIds } = upload;
    const transfer = {
      amount,
      bankReference,
      transferDate: upload.transferDate as Day,
      receiptPhotoKey,
      photoHash: sha256(photo),
    };
    return insertPayment(
      trx,
      now,
      branch,
      { customerId, method: 'transfer', ...transfer, ...attempt },
      invoiceIds,
    );
  }).catch(async (error: unknown) => {
    // After any other error the commit may have gone through, so the photo has to stay.
    if (error instanceof Refusal) await ctx.files.remove(receiptPhotoKey);
    throw error;
  });
  if (payment.receiptPhotoKey !== receiptPhotoKey) await ctx.files.remove(receiptPhotoKey);
  return payment.id;
}
