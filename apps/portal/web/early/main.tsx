import type { Portal } from '@portal/contract';
import { type ComponentChild, render } from 'preact';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Loading } from '../../src/components/states';
import AuthArea from '../../src/navigation/auth-area';
import { CustomerArea } from '../../src/navigation/customer-area';
import { headStart } from '../../src/platform/early-reply/head-start.web';
import { ProviderLook } from '../../src/provider-look';
import { useTheme } from '../../src/theme/theme';
import { opensEarly } from '../boot/opening';
import { offerHandOver } from './hand-over';
import { keepFrame } from './keep-frame';
import { dataOf, readHome } from './reads';
import { onChange, redraw, state } from './state';

// Inlined in index.html: the app's own Welcome, sign-in and Home, run by Preact until the app has
// loaded. web/build/early-view.ts lists what stands in for the libraries and the store.

declare const ENTRY_URL: string;

/** How long the app's start, which holds the thread, gives way to a reply that is on its way. */
const GIVE_WAY_MS = 700;

/** How long the last frame stays for a reply, so that Home is drawn once and not twice. */
const REPLY_SOON_MS = 60;

const refused = (): boolean => [401, 403].includes(readHome().error?.status ?? 0);

/** A dialog or sheet has been asked for, and will open with the app. */
const opening = (): boolean => Object.values(headStart().input).includes(true);

function Screen(): ReactNode {
  if (!opensEarly(state.session) || (state.session && refused())) return <Loading />;
  return state.session ? (
    <CustomerArea />
  ) : (
    <AuthArea mustChangePin={false} lastAccountId={undefined} />
  );
}

function Frame(): ReactNode {
  const { page, scrim } = useTheme().colours;
  return (
    <View style={{ flex: 1, backgroundColor: page }}>
      <Screen />
      {opening() && (
        <View style={{ position: 'absolute', inset: 0, backgroundColor: scrim }}>
          <Loading />
        </View>
      )}
    </View>
  );
}

function drawInto(element: HTMLElement): void {
  const view = (
    <ProviderLook>
      <Frame />
    </ProviderLook>
  );
  render(view as ComponentChild, element);
}

function drawToText(): string {
  const element = document.createElement('div');
  drawInto(element);
  const text = element.innerHTML;
  render(null, element);
  return text;
}

const pause = (ms: number): Promise<void> => new Promise(done => setTimeout(done, ms));
const painted = (): Promise<void> =>
  new Promise(done => requestAnimationFrame(() => setTimeout(done)));

/** Resolves once the server has answered, with whether the provider's look differs from the saved one. */
async function readPortal(): Promise<boolean> {
  const before = JSON.stringify(state.portal);
  const made = headStart().calls['/portal'];
  const portal = made && (await dataOf(made).catch(() => undefined));
  state.portal = (portal as Portal | undefined) ?? state.portal;
  return !state.portal || JSON.stringify(state.portal) !== before;
}

/** Draws the view, and resolves once what the server said is on screen. */
async function show(): Promise<void> {
  const lastFrame = document.getElementById('early');
  const layer = Object.assign(document.createElement('div'), { id: 'early' });
  const stop = new AbortController();
  const home = state.session && readHome();
  // A first visit waits for the provider's name, logo and colour, and never shows the defaults.
  let mayDraw = state.portal !== null;
  const portal = readPortal().then(changed => {
    mayDraw = true;
    if (changed) redraw();
  });

  function draw(): void {
    if (!mayDraw) return;
    lastFrame?.remove();
    drawInto(layer);
    if (!layer.isConnected) document.body.append(layer);
  }
  function remove(): void {
    stop.abort();
    render(null, layer);
    layer.remove();
  }

  if (lastFrame && !document.hidden) {
    await Promise.race([painted(), pause(GIVE_WAY_MS / 2)]);
    await Promise.race([home?.settled, pause(REPLY_SOON_MS)]);
  }
  onChange(draw, stop.signal);
  addEventListener('popstate', () => headStart().reopen?.(), { signal: stop.signal });
  offerHandOver(layer, remove, stop.signal);
  draw();
  await (home?.settled ?? portal);
  await painted();
  if (home && opensEarly(state.session) && !opening() && !stop.signal.aborted)
    keepFrame(ENTRY_URL, drawToText);
}

function addToHead(tag: string, attributes: object): void {
  document.head.append(Object.assign(document.createElement(tag), attributes));
}

const runApp = (): void => addToHead('script', { type: 'module', src: ENTRY_URL });

if (opensEarly(state.session)) {
  void Promise.race([show(), pause(GIVE_WAY_MS)]).finally(runApp);
  // The download can start meanwhile. Where the worker has the app, this would only cost time.
  if (!navigator.serviceWorker?.controller)
    addToHead('link', { rel: 'modulepreload', href: ENTRY_URL });
} else runApp();
