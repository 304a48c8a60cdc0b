import type { Context } from '../context';

export async function sweepCardPayments(_ctx: Context): Promise<void> {}
