import type { Samples } from '../sample';
import type { World } from '../world';

export async function recordsSamples(_world: World): Promise<Samples> {
  return {};
}
