import { type RunningPortal, startPortal } from '../main';
import type { Settings } from '../settings';

/** Starts the portal, says where it is, and stops it cleanly on a signal. */
export async function serve(settings: Settings): Promise<RunningPortal> {
  const portal = await startPortal(settings);
  console.log(`The portal (${settings.PORTAL_MODE}) is at ${portal.url}`);
  // After the #, the token is not sent with the page request, so it reaches no proxy's log.
  if (portal.setupToken)
    console.log(
      `Create the owner at ${portal.url}/setup#token=${encodeURIComponent(portal.setupToken)}`,
    );
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (stopping ??= portal.stop()));
  return portal;
}
