import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import ImageViewing from 'react-native-image-viewing';
import { disk } from '../phone/disk';
import { call, returningCustomer } from '../support/accounts';
import { launch, press, see, type } from '../support/app';
import { isUpright } from '../support/pictures';

it('lets a branch administrator enlarge the photo and approve a transfer', async () => {
  const customer = await returningCustomer();
  await customer.sendTransfer();
  const admin = { username: randomUUID(), password: 'a long test password' };
  const scope = { role: 'branch_admin', branchIds: [customer.branchId] };
  await call('/staff', { ...admin, ...scope, displayName: 'Sample Admin' });

  launch();
  await press('Staff sign-in');
  await type('Username', admin.username);
  await type('Password', admin.password);
  await press('Sign in');
  await press(/^Review/, 'tab');
  await press(/Sample Customer/);

  await press('Show the photo full screen');
  const viewer = screen.UNSAFE_getByType(ImageViewing);
  expect(await isUpright(disk.read(viewer.props.images[0].uri))).toBe(true);
  await press('Close');

  await press('Approve');
  await see('Approved $25.00 from Sample Customer');
  expect(await customer.payments()).toMatchObject([{ status: 'approved' }]);
});
