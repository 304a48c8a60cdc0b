import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { service } from '../../src/db/migrations/007-service';
import { engineOf } from '../../src/db/snapshot';
import { forEngine } from '../../src/db/steps';
import { useOffice } from './support';

test('an upgrade takes as unpaid those who were late when their service went off, and no others', async () => {
  const { portal, branch, addDebtor, edit, credit } = await useOffice();
  const { db } = portal.ctx;
  const owing = await addDebtor({ name: 'Owing' });
  const paidSince = await addDebtor({ name: 'Paid since' });
  const movedAway = await addDebtor({ name: 'Moved away' });
  await addDebtor({ name: 'Active' });
  await credit(movedAway, 2500);
  await portal.addNewCustomer(branch, { name: 'Never on', serviceStatus: 'suspended' });
  await portal.setClock('2027-01-08T15:00:00Z');
  for (const customer of [owing, paidSince, movedAway])
    await edit(customer, { serviceStatus: 'cut_off' });
  await credit(paidSince, 2500);

  await db.updateTable('customers').set({ statusCause: null }).execute();
  const fill = String(service.find(step => String(step).startsWith('UPDATE customers')));
  await sql.raw(forEngine(fill, engineOf(db))).execute(db);
  const unpaid = db.selectFrom('customers').select('name').where('statusCause', '=', 'unpaid');
  expect(await unpaid.orderBy('name').execute()).toEqual([
    { name: 'Owing' },
    { name: 'Paid since' },
  ]);
});
