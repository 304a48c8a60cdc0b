import {
  confirmDateRequest,
  doneSchema,
  LOCKED_UNTIL_RESET,
  operationsSchema,
  resumeNumbersRequest,
  type Warnings,
  warningsSchema,
} from '@portal/contract';
import { secondsUntil } from '../../adapters/clock';
import { transact } from '../../db/transact';
import type { Db } from '../../db/types';
import { alreadyDecided, Refusal } from '../../refusal';
import { audit } from '../audit/record';
import { inScope, type Scope } from '../caller';
import { issuingHoldOf } from '../installation/issuing';
import { lockInstallation, readInstallation } from '../installation/queries';
import { DONE, type Route, route } from '../route';
import { backupStatus } from './backup-status';
import { confirmDate } from './confirm-date';
import { lastNumbers, resumeNumbers } from './resume-numbers';

const LOCKED_OUT_SHOWN = 5;
const SAME_DATE_SECONDS = 60 * 60;

function lockedOut(db: Db, scope: Scope): Promise<Warnings['lockedOut']> {
  return db
    .selectFrom('pin_locks')
    .innerJoin('customers', 'customers.id', 'customerId')
    .select(['id', 'name'])
    .where('inARow', '>', 1)
    .where('lockedUntil', '=', LOCKED_UNTIL_RESET)
    .where(inScope(scope, 'branchId'))
    .orderBy('lastAt', 'desc')
    .limit(LOCKED_OUT_SHOWN)
    .execute();
}

export const operationsRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/warnings',
    summary: 'Read whether billing is paused, a backup has failed or a customer is locked out',
    access: 'staff',
    returns: warningsSchema,
    handle: async ({ ctx, caller }) => ({
      hold: issuingHoldOf(await readInstallation(ctx.db), ctx.clock.now()),
      backup: caller.role === 'owner' ? (await backupStatus(ctx)).trouble : null,
      lockedOut: await lockedOut(ctx.db, caller.scope),
    }),
  }),
  route({
    method: 'GET',
    url: '/operations',
    summary: "Read the server's date, the last numbers issued and the state of the nightly backup",
    access: 'owner',
    returns: operationsSchema,
    async handle({ ctx }) {
      const installation = await readInstallation(ctx.db);
      const serverTime = ctx.clock.now();
      return {
        serverTime,
        jobsRanAt: installation.jobsRanAt,
        hold: issuingHoldOf(installation, serverTime),
        numbers: await lastNumbers(ctx.db),
        backup: await backupStatus(ctx),
      };
    },
  }),
  route({
    method: 'POST',
    url: '/operations/confirm-date',
    summary: "Confirm that the server's date is right, so that billing goes on",
    access: 'owner',
    body: confirmDateRequest,
    returns: doneSchema,
    async handle({ ctx, caller, body }) {
      const now = ctx.clock.now();
      if (Math.abs(secondsUntil(now, body.serverTime)) > SAME_DATE_SECONDS)
        throw new Refusal('conflict', 'outdated', words => words.operations.dateChanged);
      await transact(ctx.db, trx => confirmDate(trx, now, caller.id));
      return DONE;
    },
  }),
  route({
    method: 'POST',
    url: '/operations/resume-numbers',
    summary: 'After a restore, give the last numbers that were issued, so that billing goes on',
    access: 'owner',
    body: resumeNumbersRequest,
    returns: doneSchema,
    async handle({ ctx, caller, body }) {
      await transact(ctx.db, async trx => {
        if (!(await lockInstallation(trx)).numbersInDoubt)
          throw alreadyDecided(words => words.operations.numbersSettled);
        await resumeNumbers(trx, ctx.clock.now(), caller.id, body.numbers);
      });
      return DONE;
    },
  }),
  route({
    method: 'POST',
    url: '/operations/back-up',
    summary: 'Make the nightly backup and check within a minute',
    access: 'owner',
    returns: doneSchema,
    async handle({ ctx, caller }) {
      const now = ctx.clock.now();
      await transact(ctx.db, async trx => {
        await trx
          .updateTable('nightly')
          .set({ dueAt: now })
          .where('startedAt', 'is', null)
          .execute();
        await audit(trx, now, {
          actorId: caller.id,
          action: 'portal.back_up',
          entityId: caller.id,
        });
      });
      return DONE;
    },
  }),
];
