import type { Instant } from '@portal/contract';
import type { Trx } from '../../db/types';
import { audit } from '../audit/record';
import { lockInstallation } from '../installation/queries';

/** The entity of audit entries that are about the whole portal and have no actor. */
export const PORTAL = '00000000-0000-0000-0000-000000000000';

/** Takes the clock to be right, so that billing goes on. A null actor is a command on the server. */
export async function confirmDate(trx: Trx, now: Instant, actorId: string | null): Promise<void> {
  const { jobsRanAt } = await lockInstallation(trx);
  await trx.updateTable('installation').set({ jobsRanAt: now }).execute();
  await audit(trx, now, {
    actorId,
    action: 'portal.confirm_date',
    entityId: actorId ?? PORTAL,
    before: { date: jobsRanAt },
    after: { date: now },
  });
}
