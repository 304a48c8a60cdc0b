import type { Clock } from './clock';
import type { Db } from '../db/types';
import type { Settings } from '../settings';
import type { CardProcessor } from './card-processor';

export async function loadCardProcessor(
  settings: Settings,
  _db: Db,
  _clock: Clock,
): Promise<CardProcessor | null> {
  return settings.PORTAL_MODE === 'sandbox' ? { name: 'stand-in' } : null;
}
