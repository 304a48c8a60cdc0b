import {
  headStart,
  readNow,
  type SavedView,
  VIEW_KEY,
  viewConditions,
} from '../../src/platform/early-reply/head-start.web';

const CONTROLS = '[role=button], [role=tab]';

/** What a control is called in both views. A tab's count of unread notices may have changed. */
function nameOf(control: Element): string | null {
  const name = control.getAttribute('data-testid') ?? control.getAttribute('aria-label');
  return (name ?? control.textContent).replace(/ \(\d+\)$/, '');
}

function scrollerIn(view: ParentNode): Element | undefined {
  return [...view.querySelectorAll('main > div > div')].at(-1);
}

/** Paints the last Home over the empty page, if it is still this account's and would look the same. */
export function paintSavedView(): boolean {
  const view = readNow<SavedView>(VIEW_KEY);
  if (view?.conditions !== viewConditions()) return false;
  if (Date.now() >= view.expiresAt) {
    localStorage.removeItem(VIEW_KEY);
    return false;
  }

  // A shadow root keeps the saved rules and the live ones, which may be a release apart, separate.
  const host = Object.assign(document.createElement('div'), { id: 'saved-view' });
  const shadow = host.attachShadow({ mode: 'open' });
  shadow.innerHTML = view.html;
  shadow.append(Object.assign(document.createElement('style'), { textContent: view.css }));
  if (Date.now() >= view.dayEndsAt) shadow.querySelector('[data-testid=countdown]')?.remove();
  document.body.append(host);

  let tapped: HTMLElement | null = null;
  let fingerDown = false;
  let appReady = false;
  let scrolled = 0;

  function swapWhenFree(): void {
    if (!appReady || fingerDown || !host.isConnected) return;
    const live = document.getElementById('root')!;
    host.remove();
    if (scrolled) scrollerIn(live)?.scrollTo(0, scrolled);
    if (!tapped) return;
    const name = nameOf(tapped);
    // After the effects in which the navigators finish mounting.
    setTimeout(() =>
      [...live.querySelectorAll<HTMLElement>(CONTROLS)].find(one => nameOf(one) === name)?.click(),
    );
  }

  shadow.addEventListener('click', ({ target }) => {
    const control = (target as Element).closest<HTMLElement>(CONTROLS);
    if (!control) return;
    if (tapped) tapped.style.opacity = '';
    tapped = control;
    tapped.style.opacity = '0.6';
  });
  shadow.addEventListener(
    'scroll',
    ({ target }) => (scrolled = (target as Element).scrollTop),
    true,
  );
  // Removing the view between a press and its release would lose that tap.
  host.onpointerdown = () => (fingerDown = true);
  for (const release of ['pointerup', 'pointercancel'])
    addEventListener(release, () => {
      if (fingerDown) setTimeout(() => ((fingerDown = false), swapWhenFree()), 50);
    });

  Object.assign(headStart(), {
    discard: () => host.remove(),
    handOver() {
      appReady = true;
      swapWhenFree();
    },
  });
  return true;
}
