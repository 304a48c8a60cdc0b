import type { Day, Invoice, invoiceCreateRequest } from '@portal/contract';
import type { z } from 'zod';
import { transact } from '../../db/transact';
import type { Trx } from '../../db/types';
import { found, invalid } from '../../refusal';
import type { Context } from '../../runtime/context';
import { audit } from '../audit/record';
import type { StaffCaller } from '../caller';
import { lockCustomer } from '../customers/lock';
import { findPlan } from '../plans/queries';
import { reschedule } from './cycles';
import { issueInvoices } from './issue';
import { findInvoice } from './queries';

async function refuseIfBilled(trx: Trx, customerId: string, start: Day, end: Day): Promise<void> {
  const overlapping = await trx
    .selectFrom('invoices')
    .select('number')
    .where('customerId', '=', customerId)
    .where('status', '<>', 'void')
    .where('periodStart', '<=', end)
    .where('periodEnd', '>=', start)
    .executeTakeFirst();
  if (overlapping) throw invalid('periodStart', 'periodBilled', overlapping);
}

/** With a period it is service, which the monthly job then steps over. Without, it is an extra charge. */
export function createInvoice(
  ctx: Context,
  staff: StaffCaller,
  request: z.output<typeof invoiceCreateRequest>,
): Promise<Invoice> {
  const { customerId, ...fields } = request;
  const { periodStart, periodEnd } = fields;
  return transact(ctx.db, async trx => {
    const now = ctx.clock.now();
    const customer = await lockCustomer(trx, customerId, staff.scope);
    const service = periodStart && periodEnd;
    if (service) await refuseIfBilled(trx, customerId, periodStart, periodEnd);
    const planName = service ? (await findPlan(trx, staff.scope, customer.planId)).name : null;
    const [id] = await issueInvoices(trx, now, customer.branchId, [
      { ...fields, customer, planName, kind: service ? 'service' : 'extra' },
    ]);
    if (service) await reschedule(trx, now, customer);

    const invoice = await findInvoice(trx, staff, found(id));
    const after = {
      ...request,
      number: invoice.number,
      currency: invoice.currency,
      currencyDigits: invoice.currencyDigits,
    };
    await audit(trx, now, {
      actorId: staff.id,
      action: 'invoice.issue',
      entityId: invoice.id,
      after,
    });
    return invoice;
  });
}
