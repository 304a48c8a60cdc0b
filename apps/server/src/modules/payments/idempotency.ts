import { idempotencyKey } from '@portal/contract';
import type { FastifyRequest } from 'fastify';
import { sha256 } from '../../adapters/secrets';
import type { PaymentRow } from '../../db/tables/payments';
import type { Db } from '../../db/types';
import { invalid, Refusal } from '../../refusal';

export type Attempt = Pick<PaymentRow, 'idempotencyKey' | 'requestHash'>;

/** The request's `Idempotency-Key`, with a digest of the `content` that it stands for. */
export function attemptOf(request: FastifyRequest, content: unknown[]): Attempt {
  const key = request.headers['idempotency-key'];
  if (key === undefined) return { idempotencyKey: null, requestHash: null };
  const { data } = idempotencyKey.safeParse(key);
  if (data === undefined) throw invalid('Idempotency-Key', 'invalid');
  return { idempotencyKey: data, requestHash: sha256(JSON.stringify(content)) };
}

/** The payment that this customer already made with the same key and content, if any. */
export async function earlierPayment(
  db: Db,
  customerId: string,
  attempt: Attempt,
): Promise<PaymentRow | undefined> {
  if (attempt.idempotencyKey === null) return undefined;
  const earlier = await db
    .selectFrom('payments')
    .selectAll()
    .where('customerId', '=', customerId)
    .where('idempotencyKey', '=', attempt.idempotencyKey)
    .executeTakeFirst();
  if (earlier && earlier.requestHash !== attempt.requestHash) {
    throw new Refusal('conflict', 'idempotency_conflict', words => words.counter.sentBefore);
  }
  return earlier;
}
