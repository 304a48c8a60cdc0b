import type { Samples } from '../sample';
import type { World } from '../world';

export async function transfersSamples(_world: World): Promise<Samples> {
  return {};
}
