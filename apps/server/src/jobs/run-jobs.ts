import { announceOutages } from '../modules/outages/announce';
import { tidyProofs } from '../modules/proofs/tidy';
import type { Context } from '../runtime/context';
import { sweepCardPayments } from './card-sweep';
import { openGate } from './gate';
import { issueMonthlyInvoices } from './monthly-invoices';
import { sendReminders } from './reminders';
import { forgetExpired, mendFutureTimes } from './tidy';

type Job = (ctx: Context, signal?: AbortSignal) => Promise<void>;

/** Invoices come before reminders, so that one issued late is still reminded of. */
const JOBS: Job[] = [
  mendFutureTimes,
  issueMonthlyInvoices,
  sendReminders,
  announceOutages,
  sweepCardPayments,
  forgetExpired,
  tidyProofs,
];

/** Every job can be run again, or by several servers at once. One that fails does not stop the rest. */
export async function runJobs(ctx: Context, signal?: AbortSignal): Promise<void> {
  if (!(await openGate(ctx))) return;
  const failures: unknown[] = [];
  for (const job of JOBS) {
    if (!signal?.aborted) await job(ctx, signal).catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) throw new AggregateError(failures, 'A job failed');
}
