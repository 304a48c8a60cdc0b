import { groupCode } from '@portal/contract';
import { randomCode } from '../adapters/secrets';
import { resetPassword } from '../modules/auth/reset-password';
import { openContext } from '../open-context';
import type { Settings } from '../runtime/settings';
import { StartError } from '../runtime/start-error';

/** Makes the password itself, so that none is typed into a shell's history. */
export async function resetOwnerPassword(settings: Settings, username: string): Promise<void> {
  const ctx = await openContext(settings);
  try {
    const owners = await ctx.db
      .selectFrom('staff')
      .select(['id', 'signInSubject'])
      .where('role', '=', 'owner')
      .where('active', '=', 1)
      .execute();
    const owner = owners.find(({ signInSubject }) => signInSubject === username.toLowerCase());
    if (!owner) {
      const names = owners.map(({ signInSubject }) => signInSubject).join(', ') || 'none';
      throw new StartError(`No active owner is called ${username}. Owners: ${names}.`);
    }
    const password = groupCode(randomCode(16));
    await resetPassword(ctx, null, owner.id, password);
    console.log(`New password for ${owner.signInSubject}: ${password}`);
  } finally {
    await ctx.db.destroy();
  }
}
