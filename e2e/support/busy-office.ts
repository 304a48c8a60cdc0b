import { statement, tableCalls } from '../../apps/server/test/spreadsheets/support';
import { ok, type TestPortal } from '../../apps/server/test/support/portal';

/** A branch with something to decide on every screen. */
export async function busyOffice(portal: TestPortal) {
  const branch = await portal.addBranch();
  const admin = await portal.addAdmin([branch]);

  const late = await portal.addCustomer(branch, { name: 'Corner Bakery' });
  const invoice = await portal.addInvoice(late, { dueDate: '2026-12-20' });

  const paid = await portal.addCustomer(branch, { name: 'Hill School' });
  await portal.addInvoice(paid);
  const payment = await portal.addApprovedTransfer(paid, { amount: 4000 });

  const claimant = await portal.addCustomer(branch, { name: 'River Clinic' });
  await portal.addInvoice(claimant);
  const transfer = await portal.addTransfer(claimant);
  await tableCalls(portal.owner, branch).upload(
    statement(`2027-01-06,${transfer.bankReference},25.00`, '2027-01-06,Counter deposit,12.00'),
  );
  await portal.addNewCustomer(branch, { name: 'Lake Garage' });
  ok(await portal.owner.post('/feed-keys', { name: 'Tower' }));
  return { admin, late, invoice, paid, payment, transfer };
}
