import { doneSchema, sandboxClockRequest, toInstant } from '@portal/contract';
import { holdClock } from '../modules/installation/sandbox-clock';
import { DONE, type Route, route } from '../modules/route';
import { runJobs } from './run-jobs';

export const sandboxRoutes: Route[] = [
  route({
    method: 'POST',
    url: '/sandbox/clock',
    summary: 'Set the clock and hold it there. From then on jobs run only on request',
    access: 'owner',
    sandboxOnly: true,
    body: sandboxClockRequest,
    returns: doneSchema,
    retry: 'repeat',
    handle: ({ ctx, body }) => holdClock(ctx, toInstant(Date.parse(body.now))).then(() => DONE),
  }),
  route({
    method: 'POST',
    url: '/sandbox/jobs',
    summary: 'Run every due job, and answer when they have finished',
    access: 'owner',
    sandboxOnly: true,
    returns: doneSchema,
    retry: 'repeat',
    handle: ({ ctx }) => runJobs(ctx).then(() => DONE),
  }),
];
