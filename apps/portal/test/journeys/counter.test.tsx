import { printAsync } from 'expo-print';
import { randomUUID } from 'node:crypto';
import { disk } from '../phone/disk';
import { call, returningCustomer } from '../support/accounts';
import { launch, press, see, type } from '../support/app';

it('lets a collector take cash and hand the receipt to the printer', async () => {
  const customer = await returningCustomer();
  const admin = { username: randomUUID(), password: 'a long test password' };
  const scope = { role: 'branch_admin', branchIds: [customer.branchId] };
  await call('/staff', { ...admin, ...scope, displayName: 'Sample Collector' });

  launch();
  await press('Staff sign-in');
  await type('Username', admin.username);
  await type('Password', admin.password);
  await press('Sign in');
  await press('Record payment');
  await type('Who is paying?', customer.code);
  await press(/Sample Customer/);
  await type('Cash handed over', '30');
  await press('Record $25.00 in cash');
  await see('Change: $5.00');
  expect(await customer.payments()).toMatchObject([{ method: 'cash', status: 'approved' }]);

  const printed = new Promise<string>(resolve =>
    jest.mocked(printAsync).mockImplementationOnce(async ({ uri }) => resolve(String(uri))),
  );
  await press('Print 80 mm');
  expect(Buffer.from(disk.read(await printed)).toString('latin1')).toContain('MediaBox [0 0 226.7');
});
