import type { Keys, Shortcuts } from './types';

/** Keys closer together than this are one run. It is the pace of about 15 words a minute. */
const PAUSE_MS = 800;

const screens = new Set<() => Shortcuts>();
/** Each is told when another key follows the one that it waits on. */
const waiting = new Set<() => void>();
let last = { key: '', at: -Infinity };
let restUntil = 0;
let buttonEnteredAt = -Infinity;

function rest(): void {
  restUntil = performance.now() + PAUSE_MS;
}

function swallow(event: Event): void {
  event.preventDefault();
  event.stopPropagation();
}

/** Returns whether a shortcut acted. A character that no screen knows is typing. */
function tryShortcut(key: string, again: boolean): boolean {
  const free = performance.now() >= restUntil && !document.querySelector('[aria-modal]');
  const known = free ? [...screens].map(screen => screen()).filter(all => key in all) : [];
  // Pressing one key until it works is not typing.
  if (!known.length && !again) rest();
  const act = known.map(all => all[key]).find(Boolean);
  if (act) act();
  return Boolean(act);
}

function onKeyDown(event: KeyboardEvent): void {
  // A browser's autofill sends events with no key.
  const key = (event.key as string | undefined)?.toLowerCase() ?? '';
  if (key === 'tab') last = { key: '', at: -Infinity };
  const writes = key.length === 1 || ['enter', 'backspace', 'dead'].includes(key);
  if (!writes || event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;

  const inRun = performance.now() - last.at < PAUSE_MS;
  const again = key === last.key;
  const earlier = [...waiting];
  if ((event.target as Element).matches('input, textarea')) {
    // A second Enter on a button would otherwise submit the dialog that the first one opened.
    const doubled = last.at < buttonEnteredAt && performance.now() - buttonEnteredAt < PAUSE_MS;
    if (key === 'enter' && doubled) swallow(event);
    rest();
  } else if (key === ' ' || key === 'enter') {
    // These press whichever button has the focus, but not in the middle of a sentence.
    if (!inRun) return void (buttonEnteredAt = performance.now());
    swallow(event);
    rest();
  } else if (tryShortcut(key, again)) {
    // A key that opens a form would otherwise be typed into its first field.
    swallow(event);
    earlier.length = 0;
  }
  last = { key, at: performance.now() };
  if (!again) earlier.forEach(interrupt => interrupt());
}

window.addEventListener('keydown', onKeyDown, { capture: true });

export const keys: Keys = {
  hasShortcuts: true,
  rest,
  listen(shortcuts) {
    screens.add(shortcuts);
    return () => void screens.delete(shortcuts);
  },
  stoodAlone: () =>
    new Promise(resolve => {
      const answer = (alone: boolean): void => {
        waiting.delete(interrupt);
        resolve(alone);
      };
      const interrupt = (): void => answer(false);
      waiting.add(interrupt);
      setTimeout(() => answer(true), PAUSE_MS);
    }),
};
