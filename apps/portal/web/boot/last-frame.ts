import type { Home } from '@portal/contract';
import { SHORT_BELOW } from '../../src/config/breakpoints';
import { storageKey } from '../../src/config/storage-keys';
import { readNow, storedSession } from '../../src/platform/early-reply/head-start.web';

// The early view's last drawing of Home, which fills the moment that it takes to draw it again.

export const FRAME_KEY = storageKey('homeFrame');

export interface LastFrame {
  html: string;
  conditions: string;
  figures: string;
  /** On the device's clock. The countdown is untrue from then on. */
  dayEndsAt: number;
}

export const figuresOf = (home: Home | undefined): string =>
  JSON.stringify({ ...home, serverTime: undefined });

/** Everything besides Home's figures that decides how it looks. */
export function conditionsNow(release: string): string {
  return JSON.stringify([
    release,
    storedSession()?.account?.id,
    readNow(storageKey('preferences')),
    readNow(storageKey('portal')),
    document.documentElement.style.colorScheme,
    navigator.languages,
    innerWidth,
    innerHeight < SHORT_BELOW,
  ]);
}

export function paintLastFrame(release: string): void {
  const frame = readNow<LastFrame>(FRAME_KEY);
  if (frame?.conditions !== conditionsNow(release)) return;
  // The markup is the browser's own account of a drawing, in which users' text is escaped.
  const layer = Object.assign(document.createElement('div'), {
    id: 'early',
    innerHTML: frame.html,
  });
  if (Date.now() >= frame.dayEndsAt) layer.querySelector('[data-testid=countdown]')?.remove();
  document.body.append(layer);
}
