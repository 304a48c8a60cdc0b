import { ok } from '../../support/client';
import { transferForm } from '../../support/seeding';
import { OPEN, type Samples, sends } from '../sample';
import type { World } from '../world';

export async function documentsSamples({ portal, photo }: World): Promise<Samples> {
  ok(await portal.owner.post('/portal/logo', transferForm({ photo })));
  return {
    'GET /portal/logo': ['public', OPEN],
    'POST /portal/logo': ['owner', sends({ photo })],
    'POST /portal/remove-logo': ['owner', sends({})],
  };
}
