import { createRoot } from 'react-dom/client';
import { App } from '../src/app';
import { storageKey } from '../src/config/storage-keys';
import { headStart, storedSession } from '../src/platform/early-reply/head-start.web';
import { onForegroundChange } from '../src/platform/foreground';
import { start } from '../src/start';
import { homeApi } from '../src/store/home-api';
import type { AppStore } from '../src/store/store';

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

void start().then(async store => {
  // With the fresh figures already in the store, Home is drawn once and not twice.
  if (headStart().home?.arrived)
    await store.dispatch(homeApi.endpoints.home.initiate(undefined, { subscribe: false }));
  createRoot(document.getElementById('root')!).render(<App store={store} />);
  followOtherTabs(store);
  keepReleaseCached();
});
