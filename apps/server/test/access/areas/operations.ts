import { START } from '../../support/portal';
import { OPEN, type Samples, sends } from '../sample';
import type { World } from '../world';

export async function operationsSamples(_world: World): Promise<Samples> {
  return {
    'GET /warnings': ['staff', OPEN],
    'GET /operations': ['owner', OPEN],
    'POST /operations/confirm-date': ['owner', sends({ serverTime: START })],
    'POST /operations/resume-numbers': ['owner', { ...sends({ numbers: [] }), insider: 409 }],
    'POST /operations/back-up': ['owner', sends({})],
  };
}
