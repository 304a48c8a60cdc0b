import type { Samples } from '../sample';
import type { World } from '../world';

export async function transfersSamples({ photo }: World): Promise<Samples> {
  return {
    'POST /proofs': ['signedIn', { body: { photo }, outsider: 200 }],
  };
}
