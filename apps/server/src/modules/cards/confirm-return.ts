import type { PayerReturn } from '../../adapters/card-processor';
import { type GuardedProcessor, TIMEOUT_MS } from '../../adapters/guard-card-processor';
import { transact } from '../../db/transact';
import type { Db } from '../../db/types';
import { type CardPayment, keepSaved, keyOf, lockCheckout, setSubmitted } from './checkouts';

/** Outlasts the call, and runs out by itself if the server dies during it. */
const TURN_MS = TIMEOUT_MS + 5000;

export function isBeingConfirmed({ confirmingUntil }: CardPayment): boolean {
  return confirmingUntil !== null && confirmingUntil > Date.now();
}

function isWanted({ status, sheetUrl }: CardPayment): boolean {
  return status === 'processing' && sheetUrl !== null;
}

/** Stored before the adapter sees it, so that a crash or a silent processor does not lose it. */
export async function keepReturn(db: Db, seen: CardPayment, returned: PayerReturn): Promise<void> {
  await transact(db, async trx => {
    const { payment } = await lockCheckout(trx, seen);
    if (!isWanted(payment)) return;
    await trx
      .updateTable('card_checkouts')
      .set({ returned: JSON.stringify(returned) })
      .where('paymentId', '=', payment.id)
      .execute();
    await setSubmitted(trx, payment, true);
  });
}

/** Gives the checkout only to one caller at a time, and never once it was cancelled. */
function takeTurn(db: Db, seen: CardPayment): Promise<CardPayment | null> {
  return transact(db, async trx => {
    const { payment } = await lockCheckout(trx, seen);
    if (!isWanted(payment) || payment.returned === null || isBeingConfirmed(payment)) return null;
    await trx
      .updateTable('card_checkouts')
      .set({ confirmingUntil: Date.now() + TURN_MS })
      .where('paymentId', '=', payment.id)
      .execute();
    return payment;
  });
}

/** Hands an open checkout's kept return to the adapter. False when there was nothing to do. */
export async function confirmReturn(
  db: Db,
  processor: GuardedProcessor,
  seen: CardPayment,
): Promise<boolean> {
  const payment = seen.returned === null ? null : await takeTurn(db, seen);
  if (!payment?.returned) return false;
  const checkout = db.updateTable('card_checkouts').where('paymentId', '=', payment.id);
  try {
    const returned = JSON.parse(payment.returned) as PayerReturn;
    await keepSaved(db, payment.id, await processor.confirmReturn(keyOf(payment), returned));
    // A different return that came meanwhile still has to be dealt with.
    await checkout.set({ returned: null }).where('returned', '=', payment.returned).execute();
  } finally {
    await checkout.set({ confirmingUntil: null }).execute();
  }
  return true;
}
