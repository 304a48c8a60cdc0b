import { ok } from '../../support/client';
import { on, OPEN, type Samples, sends } from '../sample';
import type { World } from '../world';

export async function serviceSamples({ portal, target }: World): Promise<Samples> {
  const { branch } = target;
  const branchId = branch.id;
  const byBranch = { query: { branchId }, outsider: 404 } as const;
  const sector = 'Private sector';
  const debtor = await portal.addNewCustomer(branch, { name: 'Private Debtor', sector });
  const news = { branchId, sector, message: 'Private outage' };
  const outage = ok(await portal.owner.post('/outages', news));
  const feedKey = ok(await portal.owner.post('/feed-keys', { name: 'Private key', branchId }));
  await portal.addInvoice(debtor, { dueDate: '2027-01-01' });
  const suspension = { customerIds: [debtor.id], serviceStatus: 'suspended' };
  return {
    'GET /branch-phones': ['public', OPEN],
    'GET /home/calendar': ['customer', OPEN],
    'GET /worklist': ['staff', OPEN, byBranch],
    'GET /customers/{id}/standing': ['staff', on(debtor)],
    'GET /reconnections': ['staff', OPEN],
    'POST /customers/status/preview': ['staff', sends(suspension)],
    'POST /customers/status': ['staff', sends(suspension)],
    'GET /outages': ['staff', OPEN, byBranch],
    'GET /outage-areas': ['staff', byBranch],
    'POST /outages': ['staff', sends(news)],
    'PATCH /outages/{id}': ['staff', on(outage, { message: 'Private update' })],
    'POST /outages/{id}/resolve': ['staff', on(outage)],
    'GET /feed-keys': ['owner', OPEN],
    'POST /feed-keys': ['owner', sends({ name: 'Router', branchId })],
    'POST /feed-keys/{id}/revoke': ['owner', on(feedKey)],
    'GET /service-feed': ['feedKey', OPEN],
  };
}
