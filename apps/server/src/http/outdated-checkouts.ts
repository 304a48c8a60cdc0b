import type { FastifyInstance } from 'fastify';
import { closeOutdatedCheckouts } from '../modules/cards/refresh';
import type { Context } from '../runtime/context';

/**
 * Many of staff's actions pay or void invoices, and none can call the processor from inside its
 * transaction. So checkouts are closed here, before the reply. The sweep catches any that are missed.
 */
export function closeCheckoutsAfterChanges(app: FastifyInstance, ctx: Context): void {
  app.addHook('onSend', ({ method, caller }, reply, _payload, done) => {
    const byStaff = Boolean(caller) && caller?.role !== 'customer';
    if (!ctx.cards || !byStaff || method === 'GET' || reply.statusCode >= 300) return done();
    void closeOutdatedCheckouts(ctx)
      .catch((err: unknown) => ctx.log.error({ err }, 'checkouts not closed'))
      .finally(done);
  });
}
