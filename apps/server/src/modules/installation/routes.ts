import { doneSchema, type Portal, portalEditRequest, portalSchema } from '@portal/contract';
import { transact } from '../../db/transact';
import type { Context } from '../../runtime/context';
import { audit, changesBetween } from '../audit/record';
import { DONE, type Route, route } from '../route';
import { logoPath } from './brand';
import { lockInstallation, readInstallation } from './queries';

async function describePortal(ctx: Context): Promise<Portal> {
  const installation = await readInstallation(ctx.db);
  const { providerName, publicUrl, colour } = installation;
  return {
    providerName,
    publicUrl,
    colour,
    logo: logoPath(installation),
    sandbox: ctx.sandbox,
    needsSetup: providerName === null,
    cardProcessorReady: ctx.cards !== null,
  };
}

export const installationRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/health',
    summary: 'Answer 200 when the server can reach its database',
    access: 'public',
    returns: doneSchema,
    handle: ({ ctx }) => readInstallation(ctx.db).then(() => DONE),
  }),
  route({
    method: 'GET',
    url: '/portal',
    summary: "Read the provider's name, colour and logo, and the installation's mode",
    access: 'public',
    returns: portalSchema,
    handle: ({ ctx }) => describePortal(ctx),
  }),
  route({
    method: 'PATCH',
    url: '/portal',
    summary: "Change the provider's name, public address or colour",
    access: 'owner',
    body: portalEditRequest,
    returns: portalSchema,
    async handle({ ctx, caller, body }) {
      await transact(ctx.db, async trx => {
        const { providerName, publicUrl, colour } = await lockInstallation(trx);
        const edited = { providerName, publicUrl, colour, ...body };
        await trx.updateTable('installation').set(edited).execute();
        await audit(trx, ctx.clock.now(), {
          actorId: caller.id,
          action: 'portal.edit',
          entityId: caller.id,
          ...changesBetween({ providerName, publicUrl, colour }, edited),
        });
      });
      return describePortal(ctx);
    },
  }),
];
