import type { Home } from '@portal/contract';
import { createRoot } from 'react-dom/client';
import { App } from '../src/app';
import { storageKey } from '../src/config/storage-keys';
import { headStart, readNow, storedSession } from '../src/platform/early-reply/head-start.web';
import { onForegroundChange } from '../src/platform/foreground';
import { writeStored } from '../src/platform/storage';
import { start } from '../src/start';
import { homeApi } from '../src/store/home-api';
import { portalApi } from '../src/store/portal';
import { signedIn } from '../src/store/session';
import type { AppStore } from '../src/store/store';
import { shareToken } from './boot/home-ahead';
import { figuresOf, FRAME_KEY, type LastFrame } from './boot/last-frame';

/** The worker fetches the whole release, which must not compete with the first screen. */
const INSTALL_AFTER_MS = 1500;

function keepReleaseCached(): void {
  // Browsers offer no service worker on plain HTTP.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  const offline = (): undefined => undefined;
  setTimeout(() => workers?.register('/sw.js').catch(offline), INSTALL_AFTER_MS);
  onForegroundChange(async active => {
    if (active) (await workers?.getRegistration())?.update().catch(offline);
  });
}

/** Tabs share one sign-in, so a change of account in one of them reaches the others. */
function followOtherTabs(store: AppStore): void {
  window.addEventListener('storage', ({ key }) => {
    if (key !== null && key !== storageKey('session')) return;
    const [now, before] = [storedSession(), store.getState().session];
    // One account's address is not where the next should start.
    if (before && before.account.id !== now?.account.id) window.location.replace('/');
    else if (now?.token !== before?.token || now?.mustChangePin !== before?.mustChangePin)
      window.location.reload();
  });
}

/** The last frame goes with the sign-in, and as soon as the app knows newer figures than it shows. */
function dropOutdatedFrame(store: AppStore): void {
  let checked: unknown;
  const check = (): void => {
    const { savedReads } = store.getState();
    if (savedReads === checked) return;
    checked = savedReads;
    const home = savedReads?.entries.find(({ key }) => key.startsWith('home('))?.data;
    if (readNow<LastFrame>(FRAME_KEY)?.figures !== figuresOf(home as Home | undefined))
      void writeStored(FRAME_KEY, null);
  };
  check();
  store.subscribe(check);
}

/** The worker's copy of a customer's token goes with the sign-in. */
function shareTokenWithWorker(store: AppStore): void {
  let shared: string | undefined | null = null;
  const check = (): void => {
    const { session } = store.getState();
    const token = session?.account.role === 'customer' ? session.token : undefined;
    if (token !== shared) shareToken((shared = token));
  };
  check();
  store.subscribe(check);
}

/** Puts what the page has already learnt into the store, so that the first screen is drawn once. */
async function takeHeadStart(store: AppStore): Promise<void> {
  const { calls, signIn } = headStart();
  const once = { subscribe: false };
  if (signIn) store.dispatch(signedIn(signIn));
  if (calls['/portal']?.arrived)
    await store.dispatch(portalApi.endpoints.portal.initiate(undefined, once));
  if (calls['/home']?.arrived)
    await store.dispatch(homeApi.endpoints.home.initiate(undefined, once));
}

void start().then(async store => {
  const root = createRoot(document.getElementById('root')!);
  const open = (): void => root.render(<App key={location.href} store={store} />);
  headStart().reopen = open;
  await takeHeadStart(store);
  open();
  dropOutdatedFrame(store);
  followOtherTabs(store);
  shareTokenWithWorker(store);
  keepReleaseCached();
  // Earlier releases kept Home's markup here, which no sign-out would now remove.
  void writeStored(storageKey('homeView'), null);
});
