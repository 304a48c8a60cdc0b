import { setTimeout } from 'node:timers/promises';
import { deserialize, serialize } from 'node:v8';
import { toInstant } from '@portal/contract';
import type { CallStepRow } from '../../db/tables/installation';
import { type Work, wrapTransactions } from '../../db/transact';
import type { Db } from '../../db/types';
import { Refusal } from '../../refusal';
import type { Fingerprint } from './fingerprint';
import { withoutSecrets } from './secrets';

/** The reply is filed as the step before the first. */
const REPLY = -1;

/** A try that committed this recently is taken to be alive, and about to file its reply. */
const ALIVE_MS = 2000;
const POLL_MS = 20;

const pack = (value: unknown): string => serialize(withoutSecrets(value)).toString('base64');
const unpack = (text: string): unknown => deserialize(Buffer.from(text, 'base64'));

/** Another try began at the same moment and committed first, so this one must wait for it. */
export class Overtaken extends Error {}

export type Earlier = { state: 'none' | 'cut_short' } | { state: 'answered'; reply: unknown };

/**
 * What one call has done, over all its tries. Each transaction files its result in its own commit,
 * so whichever try comes second, in whatever process, gets that result and does not do the work.
 */
export class Journal {
  /** How many of this try's transactions had been done by another try, and how many by this one. */
  readonly steps = { replayed: 0, done: 0 };
  private next = 0;
  private seenOthers = false;

  constructor(
    private readonly db: Db,
    private readonly callId: string,
    private readonly fingerprint: Fingerprint,
  ) {}

  /** What other tries have left, once they have finished or stopped. */
  async earlier(): Promise<Earlier> {
    for (;;) {
      const rows = await this.db
        .selectFrom('call_steps')
        .selectAll()
        .where('callId', '=', this.callId)
        .orderBy('step')
        .execute();
      const [first] = rows;
      if (!first) return { state: 'none' };
      this.seenOthers = true;
      await this.fingerprint.requireSame(first.requestHash);
      if (first.step === REPLY && first.result !== null)
        return { state: 'answered', reply: unpack(first.result) };
      if (!rows.some(({ at }) => Math.abs(Date.now() - Date.parse(at)) < ALIVE_MS))
        return { state: 'cut_short' };
      await setTimeout(POLL_MS);
    }
  }

  /** The database for the handler. */
  handle(): Db {
    return wrapTransactions(this.db, work => this.once(this.next++, work));
  }

  async fileReply(reply: unknown): Promise<void> {
    await this.claim(this.db, REPLY, pack(reply));
  }

  private once<Result>(step: number, work: Work<Result>): Work<Result> {
    return async trx => {
      const filed = { callId: this.callId, step };
      // On PostgreSQL this waits for a try that has claimed the step and not yet committed.
      if (!(await this.claim(trx, step, null))) {
        if (!this.seenOthers && this.steps.done === 0) throw new Overtaken();
        const { requestHash, result } = await trx
          .selectFrom('call_steps')
          .selectAll()
          .where(eb => eb.and(filed))
          .executeTakeFirstOrThrow();
        await this.fingerprint.requireSame(requestHash);
        this.steps.replayed++;
        return unpack(result ?? '') as Result;
      }
      const result = await work(trx);
      // A refusal that is returned has only counted a failed attempt, and the next try is another.
      const filing =
        result instanceof Refusal
          ? trx.deleteFrom('call_steps').where(eb => eb.and(filed))
          : trx
              .updateTable('call_steps')
              .set({ result: pack(result), at: toInstant(Date.now()) })
              .where(eb => eb.and(filed));
      await filing.execute();
      this.steps.done++;
      return result;
    };
  }

  private async claim(db: Db, step: number, result: CallStepRow['result']): Promise<boolean> {
    const { callId, fingerprint } = this;
    const claimed = await db
      .insertInto('call_steps')
      .values({ callId, step, requestHash: fingerprint.stored, result, at: toInstant(Date.now()) })
      .onConflict(conflict => conflict.doNothing())
      .returning('step')
      .executeTakeFirst();
    return claimed !== undefined;
  }
}
