import { usePortal } from '../support/use-portal';
import { tableCalls } from './support';

/** A portal with one branch, on 6 January 2027. */
export async function useBranch(fields: object = {}) {
  const portal = await usePortal();
  const branch = await portal.addBranch(fields);
  async function addDebtor(name = 'Sample Customer') {
    const customer = await portal.addCustomer(branch, { name });
    await portal.addInvoice(customer);
    return customer;
  }
  /** A new customer's pending transfer of 25.00, made today. */
  const claim = async (bankReference: string, more: object = {}) =>
    portal.addTransfer(await addDebtor(), { bankReference, ...more });
  return {
    portal,
    owner: portal.owner,
    branch,
    addDebtor,
    claim,
    ...tableCalls(portal.owner, branch),
  };
}
