import { OPEN, type Samples } from '../sample';
import type { World } from '../world';

export async function serviceSamples(_world: World): Promise<Samples> {
  return { 'GET /branch-phones': ['public', OPEN] };
}
