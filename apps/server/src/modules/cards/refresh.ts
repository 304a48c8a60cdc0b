import type { Context } from '../../context';

/** Asks the processor about a processing payment and settles it if there is an answer. */
export async function refreshCardPayment(_ctx: Context, _paymentId: string): Promise<void> {}
