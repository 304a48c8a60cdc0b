import type { Samples } from '../sample';
import type { World } from '../world';

export async function counterSamples(_world: World): Promise<Samples> {
  return {};
}
