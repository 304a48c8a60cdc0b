import type { Samples } from '../sample';
import type { World } from '../world';

export async function statementsSamples(_world: World): Promise<Samples> {
  return {};
}
