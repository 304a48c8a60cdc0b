import type { SignIn, setupRequest } from '@portal/contract';
import type { z } from 'zod';
import { hashSecret, randomToken, sha256 } from '../../adapters/secrets';
import { adoptFolder } from '../../db/belonging';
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

/** SETUP_TOKEN is good from the first request, which a worker may answer before a token is stored. */
function checkToken({ settings }: Context, installation: InstallationRow, token: string): void {
  if (installation.providerName !== null) {
    throw alreadyDecided(words => words.operations.alreadySetUp);
  }
  const preset = settings.SETUP_TOKEN && sha256(settings.SETUP_TOKEN);
  if (![installation.setupTokenHash, preset].includes(sha256(token))) {
    throw new Refusal('forbidden', 'setup_token_wrong', words => words.operations.setupTokenWrong);
  }
}

/** Creates the first owner and signs them in. */
export async function setUp(ctx: Context, request: z.output<typeof setupRequest>): Promise<SignIn> {
  const { token, providerName, publicUrl, username, displayName } = request;
  checkToken(ctx, await readInstallation(ctx.db), token);
  const passwordHash = await hashSecret(request.password);
  const signIn = await transact(ctx.db, async trx => {
    checkToken(ctx, await lockInstallation(trx), token);
    const id = newId();
    const now = ctx.clock.now();
    await trx
      .updateTable('installation')
      .set({ providerName, publicUrl, setupTokenHash: null, jobsRanAt: now })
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
  await adoptFolder(ctx.settings, ctx.db);
  return signIn;
}
