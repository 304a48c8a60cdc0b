import type { Instant } from '@portal/contract';
import { newId } from '../../db/ids';
import { insertMany } from '../../db/insert-many';
import type { Trx } from '../../db/types';
import { NOTICE_KINDS, type NoticeFacts } from './facts';

export interface NoticeDraft {
  ownerId: string;
  facts: NoticeFacts;
  targetRoute: string;
  reminderKey?: string;
}

/** Writes inbox entries in the transaction of the change that they announce. */
export function notify(trx: Trx, now: Instant, drafts: NoticeDraft[]): Promise<void> {
  const rows = drafts.map(({ ownerId, facts, targetRoute, reminderKey }) => ({
    id: newId(),
    ownerId,
    kind: NOTICE_KINDS[facts.event],
    facts: JSON.stringify(facts),
    targetRoute,
    reminderKey: reminderKey ?? null,
    createdAt: now,
  }));
  return insertMany(trx, 'notifications', rows);
}
