import type { Invoice, invoiceCreateRequest } from '@portal/contract';
import type { z } from 'zod';
import { branchTime } from '../../billing/branch-time';
import type { Period } from '../../billing/cycle';
import { transact } from '../../db/transact';
import type { Trx } from '../../db/types';
import { found, invalid } from '../../refusal';
import type { Context } from '../../runtime/context';
import { audit } from '../audit/record';
import { branchOf } from '../branches/queries';
import type { StaffCaller } from '../caller';
import { lockCustomer } from '../customers/lock';
import { findPlan } from '../plans/queries';
import { invoicedDaysFrom } from './credit-days';
import { reschedule } from './cycles';
import { issueInvoices } from './issue';
import { checkPeriod, refuseIfTooFar } from './limits';
import { findInvoice } from './queries';
import { unwaive } from './voided-days';

async function refuseIfBilled(trx: Trx, customerId: string, period: Period): Promise<void> {
  const later = await invoicedDaysFrom(trx, customerId, period.periodStart);
  const overlap = later.find(days => days.periodStart <= period.periodEnd);
  if (!overlap) return;
  const invoice = trx.selectFrom('invoices').select('number').where('id', '=', overlap.invoiceId);
  throw invalid('periodStart', 'periodBilled', await invoice.executeTakeFirstOrThrow());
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
    const { today } = branchTime(now, (await branchOf(trx, customer)).timezone);
    const service = periodStart && periodEnd && { periodStart, periodEnd };
    if (service) {
      checkPeriod(service, today);
      await refuseIfBilled(trx, customerId, service);
      await unwaive(trx, customerId, service);
    }
    refuseIfTooFar('dueDate', fields.dueDate, today);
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
