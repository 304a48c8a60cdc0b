import { usePortal } from '../support/use-portal';

/** A customer created on 6 January 2027, on a plan of 31.00. */
export async function useCustomer(fields, options?) {
  const portal = await usePortal(options);
  const branch = await portal.addBranch({ monthlyPrice: 3100 });
  const customer = await portal.addNewCustomer(branch, fields);
  const invoices = async () =>
    (await portal.owner.read(`/invoices?customerId=${customer.id}`)).items.reverse();
  const billed = async () =>
    (await invoices()).map(row => `${row.periodStart} ${row.periodEnd} ${row.amount}`);
  return {
    portal,
    branch,
    customer,
    invoices,
    read: (part = '') => portal.owner.read(`/customers/${customer.id}${part}`),
    voidInvoice: ({ id }, billAgain?) =>
      portal.owner.post(`/invoices/${id}/void`, { reason: 'Mistake', billAgain }),
    billed,
    edit: change => portal.owner.patch(`/customers/${customer.id}`, change),
    async runOn(day, time = '15:00') {
      await portal.setClock(`${day}T${time}:00Z`);
      await portal.runJobs();
      return billed();
    },
  };
}
