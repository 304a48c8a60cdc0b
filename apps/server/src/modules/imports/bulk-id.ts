import type { Instant } from '@portal/contract';
import { v5 } from 'uuid';
import { newId } from '../../db/ids';

/** Made from the person and the day too, so that no caller can file entries under another's action or an old one. */
export function bulkIdOf(staffId: string, now: Instant, run: string = newId()): string {
  return v5(`${staffId} ${now.slice(0, 10)} ${run}`, v5.URL);
}
