import type { Instant } from '@portal/contract';
import { newId } from '../../db/ids';
import type { Trx } from '../../db/types';

export interface AuditFacts {
  /** Null for a command run on the server. */
  actorId: string | null;
  action: `${string}.${string}`;
  entityId: string;
  /** Never a PIN, password, token or hash of one. */
  before?: object;
  after?: object;
  reason?: string;
}

/** Takes the transaction of the action itself, so that neither exists without the other. */
export async function audit(
  trx: Trx,
  at: Instant,
  { before, after, ...facts }: AuditFacts,
): Promise<void> {
  await trx
    .insertInto('audit_log')
    .values({
      id: newId(),
      ...facts,
      beforeJson: before ? JSON.stringify(before) : null,
      afterJson: after ? JSON.stringify(after) : null,
      at,
    })
    .execute();
}

/** The fields that differ between two versions of a record. */
export function changesBetween<Row extends object>(
  was: Row,
  now: Row,
): { before: Partial<Row>; after: Partial<Row> } {
  const before: Partial<Row> = {};
  const after: Partial<Row> = {};
  for (const key of Object.keys(now) as (keyof Row)[]) {
    if (JSON.stringify(was[key]) === JSON.stringify(now[key])) continue;
    before[key] = was[key];
    after[key] = now[key];
  }
  return { before, after };
}
