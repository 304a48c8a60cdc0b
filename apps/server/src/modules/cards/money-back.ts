import type { Instant } from '@portal/contract';
import type { Capture } from '../../adapters/card-processor';
import type { Trx } from '../../db/types';
import { found } from '../../refusal';
import { raiseAlert, withdrawAlerts } from './alerts';
import { refundBooks } from './refunds/books';
import { markMade } from './refunds/outcome';

/**
 * Compares what the processor says has gone back of a recorded capture with the books of its locked
 * customer. The books change only for a refund that the portal sent. Anything else is for staff.
 */
export async function noteMoneyBack(trx: Trx, now: Instant, reported: Capture): Promise<void> {
  const { id: captureId, currency, refunded = 0, chargedBack = 0 } = reported;
  const books = found(await refundBooks(trx, 'captureId', captureId));
  const { payment, capture, undecided } = books;

  async function alert(
    kind: 'chargeback' | 'outside_refund',
    total: number,
    amount: number,
  ): Promise<void> {
    const about = { id: `${total} ${captureId}`, amount, currency };
    const { id: paymentId, processorRef } = payment;
    await raiseAlert(trx, now, { kind, about, paymentId, processorRef });
  }

  // A larger total replaces the alert about a smaller one.
  if (refunded > capture.refunded) await withdrawAlerts(trx, now, 'outside_refund', payment.id);
  if (chargedBack > capture.chargedBack) await withdrawAlerts(trx, now, 'chargeback', payment.id);
  // A look-up can be older than the last one, so neither total ever falls.
  if (refunded > capture.refunded || chargedBack > capture.chargedBack) {
    await trx
      .updateTable('card_captures')
      .set({
        refunded: Math.max(refunded, capture.refunded),
        chargedBack: Math.max(chargedBack, capture.chargedBack),
      })
      .where('captureId', '=', captureId)
      .execute();
  }
  if (undecided && refunded >= undecided.provenBy) await markMade(trx, now, books, undecided);
  if (refunded > books.refunded) await alert('outside_refund', refunded, refunded - books.refunded);
  if (chargedBack > 0) await alert('chargeback', chargedBack, chargedBack);
}
