import type { Claim, Instant, RecordDepositRequest } from '@portal/contract';
import type { DepositRow } from '../../db/tables/statements';
import type { Db, Trx } from '../../db/types';
import { notFound, Refusal } from '../../refusal';
import { branchOf } from '../branches/queries';
import type { StaffCaller } from '../caller';
import { lockCustomer } from '../customers/lock';
import { transferDays } from '../deposits/closeness';
import { lockDeposits } from '../deposits/link';
import { textKeyOf } from '../deposits/references';
import { insertPayment } from '../payments/insert-payment';
import { assignDeposit, depositTaken } from './assign-deposit';
import { claimsOf, findDeposit } from './queries';

const CLAIMS_SHOWN = 10;
/** Shorter references turn up in any line by chance. */
const SHORTEST_REFERENCE = 3;

/** Transfers that may be this deposit: the same amount and days, and its customer or its wording. */
export async function claimsLike(
  db: Db,
  deposit: DepositRow,
  customerId?: string,
): Promise<Claim[]> {
  const claims = await claimsOf(db, deposit.branchId)
    .where('transferDate', 'in', transferDays(deposit.day))
    .where('amount', '=', deposit.amount)
    .orderBy('payments.id')
    .execute();
  const own = claims.filter(claim => claim.customerId === customerId);
  const named = claims.filter(claim => {
    const key = textKeyOf(claim.bankReference);
    return key.length >= SHORTEST_REFERENCE && deposit.textKey.includes(key);
  });
  return [...new Set([...own, ...named])].slice(0, CLAIMS_SHOWN);
}

/** Credits an unclaimed deposit to a customer as an approved transfer, and gives the payment's id. */
export async function recordDeposit(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  depositId: string,
  { customerId, separate }: RecordDepositRequest,
): Promise<string> {
  const customer = await lockCustomer(trx, customerId, staff.scope);
  await lockDeposits(trx, customer.branchId);
  const deposit = await findDeposit(trx, staff.scope, depositId);
  if (deposit.branchId !== customer.branchId) throw notFound();
  if (deposit.paymentId) throw depositTaken();
  if (!separate && (await claimsLike(trx, deposit, customerId)).length > 0) {
    throw new Refusal('conflict', 'resembles_transfer', {
      en: 'A transfer that was already recorded may be this same money. Match the deposit to it, or confirm that it is a separate payment.',
      es: 'Una transferencia ya registrada puede ser este mismo dinero. Concilia el depósito con ella o confirma que es un pago distinto.',
    });
  }
  const { amount, day: transferDate, reference: bankReference } = deposit;
  const draft = { customerId, method: 'transfer', amount, transferDate, bankReference } as const;
  const recorded = { ...draft, recordedBy: staff.id };
  const branch = await branchOf(trx, customer);
  const { id: paymentId } = await insertPayment(trx, now, branch, recorded, []);
  await assignDeposit(trx, now, staff, { depositId, paymentId });
  return paymentId;
}
