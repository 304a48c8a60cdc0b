import { idempotencyKey } from '@portal/contract';
import { sha256 } from '../../adapters/secrets';
import type { Call, Route } from '../../modules/route';
import { alreadyDone, invalid, Refusal } from '../../refusal';
import { fingerprintOf } from './fingerprint';
import { Journal, Overtaken } from './journal';
import { hasSecret } from './secrets';

/** Whether the route layer answers for a call that is sent again. A file is only ever read. */
export function answersOnce({ method, access, retry, returns }: Route): boolean {
  return (
    method === 'POST' && access !== 'public' && retry !== 'repeat' && typeof returns !== 'string'
  );
}

/** The first try's reply. A secret in it was never stored, so it has to be issued afresh. */
async function replay(route: Route, call: Call, first: unknown): Promise<unknown> {
  call.reply.header('idempotent-replayed', 'true');
  if (route.reissue) return route.reissue(call, first);
  if (hasSecret(first)) throw alreadyDone();
  return first;
}

/** Handles a call so that its `Idempotency-Key` has one effect, however often it is sent. */
export async function answerOnce(route: Route, call: Call): Promise<unknown> {
  const { ctx, caller, request, reply } = call;
  const header = request.headers['idempotency-key'];
  if (header === undefined) return route.handle(call);
  const { data: key } = idempotencyKey.safeParse(header);
  if (key === undefined) throw invalid('Idempotency-Key', 'invalid');

  const journal = new Journal(ctx.db, sha256(`${caller?.id} ${key}`), await fingerprintOf(call));
  const before = await journal.earlier();
  if (before.state === 'answered') return replay(route, call, before.reply);

  const db = route.retry === 'resume' ? ctx.db : journal.handle();
  let result: unknown;
  try {
    result = await route.handle({ ...call, ctx: { ...ctx, db } });
  } catch (error) {
    if (error instanceof Overtaken) return answerOnce(route, call);
    // A check made before the transaction may be refusing the very change that another try made.
    if (!(error instanceof Refusal) || journal.steps.done > 0) throw error;
    const other = await journal.earlier();
    if (other.state === 'answered') return replay(route, call, other.reply);
    throw other.state === 'cut_short' && journal.steps.replayed === 0 ? alreadyDone() : error;
  }

  const replayed = journal.steps.replayed > 0;
  const other = replayed && journal.steps.done === 0 ? await journal.earlier() : null;
  if (other?.state === 'answered') return replay(route, call, other.reply);
  // Through the reply's schema, so that no more is stored than was sent.
  const sent: unknown = JSON.parse(String(reply.serialize(result)));
  // The action has committed, and a retry can work the reply out again.
  await journal.fileReply(sent).catch((err: unknown) => ctx.log.warn({ err }, 'reply not filed'));
  return replayed ? replay(route, call, sent) : result;
}
