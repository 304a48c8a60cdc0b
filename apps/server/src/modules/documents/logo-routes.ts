import { createHash } from 'node:crypto';
import { doneSchema } from '@portal/contract';
import { z } from 'zod';
import { transact } from '../../db/transact';
import { found, invalid } from '../../refusal';
import type { Context } from '../../runtime/context';
import { audit } from '../audit/record';
import { readLogo } from '../installation/brand';
import { lockInstallation } from '../installation/queries';
import { cleanPhoto, withSharp } from '../proofs/clean-photo';
import { readPhotoUpload } from '../proofs/read-upload';
import { DONE, type Route, route } from '../route';

/** Sharp on Welcome on a dense screen, and light enough to go in every PDF. */
const SIDE = 256;

/** Only the upload's pixels are kept. The white ground lets dark lettering show in the dark theme. */
async function redraw(upload: Buffer): Promise<Buffer> {
  const picture = await cleanPhoto(upload);
  return withSharp(sharp =>
    sharp(picture)
      .resize(SIDE, SIDE, { fit: 'contain', background: 'white' })
      .png({ palette: true, colours: 128 })
      .toBuffer(),
  );
}

function replaceLogo(ctx: Context, actorId: string, png: Buffer | null): Promise<void> {
  const logo = png && {
    hash: createHash('sha256').update(png).digest('hex').slice(0, 16),
    png: png.toString('base64'),
  };
  const logoVersion = logo?.hash ?? null;
  return transact(ctx.db, async trx => {
    if ((await lockInstallation(trx)).logoVersion === logoVersion) return;
    await trx.deleteFrom('logos').execute();
    if (logo) await trx.insertInto('logos').values(logo).execute();
    await trx.updateTable('installation').set({ logoVersion }).execute();
    const action = logo ? 'portal.set_logo' : 'portal.remove_logo';
    await audit(trx, ctx.clock.now(), { actorId, action, entityId: actorId });
  });
}

export const logoRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/portal/logo',
    summary: "Fetch the provider's logo",
    access: 'public',
    query: z.object({ v: z.string().optional() }),
    returns: 'image/png',
    async handle({ ctx, query, reply }) {
      const { hash, png } = found(await readLogo(ctx.db));
      if (query.v === hash) reply.header('cache-control', 'public, max-age=31536000, immutable');
      return Buffer.from(png, 'base64');
    },
  }),
  route({
    method: 'POST',
    url: '/portal/logo',
    summary: "Set the provider's logo from a JPEG or PNG",
    access: 'owner',
    multipart: z.object({ photo: z.file() }),
    returns: doneSchema,
    async handle({ ctx, caller, request }) {
      const { photo } = await readPhotoUpload(request);
      if (!photo) throw invalid('photo', 'photoRequired');
      await replaceLogo(ctx, caller.id, await redraw(photo));
      return DONE;
    },
  }),
  route({
    method: 'POST',
    url: '/portal/remove-logo',
    summary: "Remove the provider's logo",
    access: 'owner',
    returns: doneSchema,
    handle: ({ ctx, caller }) => replaceLogo(ctx, caller.id, null).then(() => DONE),
  }),
];
