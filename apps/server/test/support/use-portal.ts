import { onTestFinished } from 'vitest';
import { startTestPortal } from './portal';

/** A portal of the running test's own, stopped when the test ends. */
export async function usePortal(options?: Parameters<typeof startTestPortal>[0]) {
  const portal = await startTestPortal(options);
  onTestFinished(portal.stop);
  return portal;
}

/** A portal with one branch and one signed-in customer who owes 25.00 in two days. */
export async function useDebtor(options?: Parameters<typeof startTestPortal>[0]) {
  const portal = await usePortal(options);
  const branch = await portal.addBranch();
  const customer = await portal.addCustomer(branch);
  const invoice = await portal.addInvoice(customer);
  return { portal, owner: portal.owner, branch, customer, invoice };
}
