import type { Samples } from '../sample';
import type { World } from '../world';

export async function cardsSamples(_world: World): Promise<Samples> {
  return {};
}
