import { addDays, type Home } from '@portal/contract';
import { storedSession } from '../../src/platform/early-reply/head-start.web';
import { conditionsNow, figuresOf, FRAME_KEY, type LastFrame } from '../boot/last-frame';
import { readHome } from './reads';
import { state } from './state';

/** Saves Home for the next visit, drawn as it looks while newer figures are being fetched. */
export function keepFrame(release: string, drawToText: () => string): void {
  const read = readHome();
  // Another tab may have signed this account out a moment ago.
  if (!read.fresh || read.refreshing || storedSession()?.token !== state.session?.token) return;
  const home = read.data as Home;
  const midnight = Date.parse(addDays(home.today, 1)) - home.utcOffsetMinutes * 60_000;
  read.refreshing = true;
  const frame: LastFrame = {
    html: drawToText(),
    conditions: conditionsNow(release),
    figures: figuresOf(home),
    dayEndsAt: read.updatedAt! + midnight - Date.parse(home.serverTime),
  };
  read.refreshing = false;
  try {
    localStorage.setItem(FRAME_KEY, JSON.stringify(frame));
  } catch {
    // A full store costs only that moment.
  }
}
