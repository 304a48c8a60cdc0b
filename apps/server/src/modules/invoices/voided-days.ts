import { addDays, type Instant } from '@portal/contract';
import { cutOffCharges, gapsIn, type Period } from '../../billing/cycle';
import { standingPeriod } from '../../billing/unused-days';
import { newId } from '../../db/ids';
import { insertMany } from '../../db/insert-many';
import type { CustomerRow } from '../../db/tables/customers';
import type { InvoiceRow } from '../../db/tables/invoices';
import type { Trx } from '../../db/types';
import { billCycles, loadCycle, reschedule } from './cycles';

function waive(trx: Trx, customerId: string, periods: Period[]): Promise<void> {
  return insertMany(
    trx,
    'waived_periods',
    periods.map(period => ({ id: newId(), customerId, ...period })),
  );
}

/** Takes the cycle back to a period. What it had passed over since, unbilled, stays unbilled. */
async function billAgain(
  trx: Trx,
  now: Instant,
  customer: CustomerRow,
  period: Period,
): Promise<void> {
  const billFrom = period.periodStart < customer.billFrom ? period.periodStart : customer.billFrom;
  const cycle = await loadCycle(trx, { ...customer, billFrom });
  const since = {
    periodStart: addDays(period.periodEnd, 1),
    periodEnd: addDays(customer.billFrom, -1),
  };
  const passedOver = gapsIn(since, cycle.billed);
  await waive(trx, customer.id, passedOver);
  // The job leaves a cut-off customer alone, so the days that they had are billed now.
  await billCycles(trx, now, [{ ...cycle, billed: [...cycle.billed, ...passedOver] }], current =>
    customer.serviceStatus === 'cut_off' ? cutOffCharges(current, customer.statusSince) : [],
  );
}

/** Waives the days of a locked customer's voided invoice, or gives them back to the cycle. */
export async function releaseDays(
  trx: Trx,
  now: Instant,
  customer: CustomerRow,
  { periodStart, periodEnd, creditedFrom }: InvoiceRow,
  again: boolean,
): Promise<void> {
  const period =
    periodStart && periodEnd && standingPeriod({ periodStart, periodEnd, creditedFrom });
  if (!period) return;
  if (again) return billAgain(trx, now, customer, period);
  if (period.periodEnd >= customer.billFrom) await waive(trx, customer.id, [period]);
  await reschedule(trx, now, customer);
}

/** Days that staff bill after all are no longer waived, whatever becomes of that invoice. */
export async function unwaive(trx: Trx, customerId: string, period: Period): Promise<void> {
  const overlapping = await trx
    .deleteFrom('waived_periods')
    .where('customerId', '=', customerId)
    .where('periodEnd', '>=', period.periodStart)
    .where('periodStart', '<=', period.periodEnd)
    .returning(['periodStart', 'periodEnd'])
    .execute();
  await waive(
    trx,
    customerId,
    overlapping.flatMap(waived => gapsIn(waived, [period])),
  );
}
