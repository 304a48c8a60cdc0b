import { TIMEOUT_MS } from '../../src/config/network';
import {
  type HeadStart,
  headStart,
  storedScheme,
  storedSession,
} from '../../src/platform/early-reply/head-start.web';
import { paintSavedView } from './paint-saved-view';

// Inlined in index.html: what can be done before the app's code has arrived.

declare const PAGE_COLOURS: Record<'light' | 'dark', string>;
declare const ENTRY_URL: string;

function runApp(): void {
  const script = Object.assign(document.createElement('script'), {
    type: 'module',
    src: ENTRY_URL,
  });
  document.head.append(script);
}

async function readHome(token: string): Promise<unknown> {
  const response = await fetch('/api/home', {
    headers: { Authorization: `Bearer ${token}` },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (response.status === 401) headStart().discard?.();
  return response.ok ? response.json() : undefined;
}

const scheme = storedScheme();
document.documentElement.style.colorScheme = scheme;
document.documentElement.style.background = PAGE_COLOURS[scheme];

const session = storedSession();
const opensHome =
  session?.account?.role === 'customer' &&
  !session.mustChangePin &&
  /^\/(home)?$/.test(location.pathname);

if (opensHome) {
  const home: HeadStart['home'] = { token: session.token, reply: readHome(session.token) };
  headStart().home = home;
  home.reply.then(
    figures => (home.arrived = Boolean(figures)),
    // The app reports the failure when it takes the reply.
    () => undefined,
  );
}

// A cached bundle would otherwise run, and hold the thread, before the saved view is on screen.
if (opensHome && !document.hidden && paintSavedView())
  requestAnimationFrame(() => setTimeout(runApp));
else runApp();
