import { ok } from '../support/client';
import { usePortal } from '../support/use-portal';

/** A portal with one branch, on 6 January 2027. */
export async function useOffice() {
  const portal = await usePortal();
  const branch = await portal.addBranch();
  const { owner } = portal;
  return {
    portal,
    owner,
    branch,
    /** A signed-in customer who owes 25.00 since 27 December. */
    async addDebtor(fields: object = {}, invoice: object = {}) {
      const customer = await portal.addCustomer(branch, fields);
      await portal.addInvoice(customer, { dueDate: '2026-12-27', ...invoice });
      return customer;
    },
    edit: async (customer: any, fields: object) =>
      ok(await owner.patch(`/customers/${customer.id}`, fields)),
    credit: async (customer: any, amount: number) =>
      ok(await owner.post('/credits', { customerId: customer.id, amount, reason: 'Goodwill' })),
    async jobsAt(instant: string) {
      await portal.setClock(instant);
      await Promise.all([portal.runJobs(), portal.runJobs()]);
    },
  };
}

/** Newest first. */
export async function noticesOf(customer: any, kind: string, language = 'en') {
  const { body } = await customer.api.get('/notifications', { 'accept-language': language });
  return body.items.filter((notice: any) => notice.kind === kind);
}

export const idsOf = (rows: { id: string }[]) => rows.map(row => row.id).sort();
