import { accessSync, chmodSync, constants, mkdirSync, statSync } from 'node:fs';
import { StartError } from './start-error';

const STICKY = 0o1000;
const GROUP_AND_OTHERS = 0o077;

/** Makes the folder, or closes an existing one, so that only its owner can read it. */
export function claimDataFolder(path: string): void {
  try {
    mkdirSync(path, { recursive: true, mode: 0o700 });
    const { mode } = statSync(path);
    // A folder such as /tmp is everyone's, and closing it would break the machine.
    if (mode & STICKY) throw new Error('it is shared with other users');
    if (mode & GROUP_AND_OTHERS) chmodSync(path, 0o700);
    accessSync(path, constants.R_OK | constants.W_OK);
  } catch (error) {
    throw new StartError(
      `Cannot use DATA_DIR ${path} (${(error as Error).message}). Choose a folder of this user's own.`,
    );
  }
}
