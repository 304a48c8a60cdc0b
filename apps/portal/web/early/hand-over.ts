import { headStart } from '../../src/platform/early-reply/head-start.web';

/** A click follows its pointer's release in a task of its own on a touch screen. */
const CLICK_MS = 50;

/** The app's element in the same place as an early one. The same components drew both. */
function twinOf(element: Element | null): Element | null | undefined {
  if (!element?.parentElement) return undefined;
  if (element.matches('main')) return document.querySelector('#root main:not([data-offstage] *)');
  const place = [...element.parentElement.children].indexOf(element);
  return twinOf(element.parentElement)?.children[place];
}

function moveCaretAndScroll(layer: HTMLElement): void {
  const from = document.activeElement;
  const to = layer.contains(from) && twinOf(from);
  if (to instanceof HTMLElement) to.focus({ preventScroll: true });
  if (from instanceof HTMLInputElement && to instanceof HTMLInputElement)
    to.setSelectionRange(from.selectionStart, from.selectionEnd);
  for (const scroller of layer.querySelectorAll('.scroll'))
    if (scroller.scrollTop) twinOf(scroller)?.scrollTo(0, scroller.scrollTop);
}

/** Lets the app replace `layer`, but never between a press and its release. */
export function offerHandOver(layer: HTMLElement, remove: () => void, signal: AbortSignal): void {
  const root = document.getElementById('root')!;
  // What the app draws while it starts lies under the layer, and is not for screen readers either.
  root.inert = true;
  let pressed = false;
  let waiting: (() => void) | undefined;

  headStart().handOver = deliver => {
    const swap = (): void => {
      if (signal.aborted) return;
      root.inert = false;
      deliver();
      moveCaretAndScroll(layer);
      remove();
    };
    if (pressed) waiting = swap;
    else swap();
  };

  function release(): void {
    setTimeout(() => {
      const swap = waiting;
      [pressed, waiting] = [false, undefined];
      swap?.();
    }, CLICK_MS);
  }
  layer.addEventListener('pointerdown', ({ button }) => (pressed = button === 0));
  for (const type of ['pointerup', 'pointercancel']) addEventListener(type, release, { signal });
}
