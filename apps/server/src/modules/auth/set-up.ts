import type { SignIn, setupRequest } from '@portal/contract';
import type { z } from 'zod';
import { hashSecret, randomToken, sha256 } from '../../adapters/secrets';
import { newId } from '../../db/ids';
import type { InstallationRow } from '../../db/tables/installation';
import { transact } from '../../db/transact';
import type { Db } from '../../db/types';
import { alreadyDecided, Refusal } from '../../refusal';
import type { Context } from '../../runtime/context';
import { audit } from '../audit/record';
import { lockInstallation, readInstallation } from '../installation/queries';
import { startSession } from './sessions';

/** Replaces any earlier token. Gives null once the portal has been set up. */
export async function issueSetupToken(db: Db, preset?: string): Promise<string | null> {
  const token = preset ?? randomToken();
  const { numUpdatedRows } = await db
    .updateTable('installation')
    .set({ setupTokenHash: sha256(token) })
    .where('providerName', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows ? token : null;
}

function checkToken(installation: InstallationRow, token: string): void {
  if (installation.providerName !== null) {
    throw alreadyDecided({
      en: 'This portal is already set up. Sign in as staff.',
      es: 'Este portal ya está configurado. Entra como personal.',
    });
  }
  if (installation.setupTokenHash !== sha256(token)) {
    throw new Refusal('forbidden', 'setup_token_wrong', {
      en: 'This set-up link is not valid. Use the one that the server printed when it last started.',
      es: 'Este enlace de configuración no es válido. Usa el que mostró el servidor en su último arranque.',
    });
  }
}

/** Creates the first owner and signs them in. */
export async function setUp(ctx: Context, request: z.output<typeof setupRequest>): Promise<SignIn> {
  const { token, providerName, publicUrl, username, displayName } = request;
  checkToken(await readInstallation(ctx.db), token);
  const passwordHash = await hashSecret(request.password);
  return transact(ctx.db, async trx => {
    checkToken(await lockInstallation(trx), token);
    const id = newId();
    const now = ctx.clock.now();
    await trx
      .updateTable('installation')
      .set({ providerName, publicUrl, setupTokenHash: null })
      .execute();
    await trx
      .insertInto('staff')
      .values({ id, signInSubject: username, passwordHash, displayName, role: 'owner', active: 1 })
      .execute();
    await audit(trx, now, {
      actorId: id,
      action: 'portal.setup',
      entityId: id,
      after: { providerName, publicUrl, username },
    });
    return startSession(trx, now, { id, name: displayName, role: 'owner' });
  });
}
