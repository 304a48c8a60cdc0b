import { storageKey } from '../../src/config/storage-keys';
import { headStart, readNow, storedSession } from '../../src/platform/early-reply/head-start.web';
import { call } from './call';
import { paintLastFrame } from './last-frame';
import { opensEarly } from './opening';

// Inlined ahead of the early view, so that these calls travel while the rest of the page arrives.

declare const ENTRY_URL: string;
declare const PAGE_COLOURS: Record<'light' | 'dark', string>;

const session = storedSession();
const { calls } = headStart();
if (session && opensEarly(session)) calls['/home'] = call('/home', { token: session.token });
calls['/portal'] = call('/portal');

const theme = readNow<{ theme?: string }>(storageKey('preferences'))?.theme;
const dark =
  theme === 'dark' || (theme !== 'light' && matchMedia('(prefers-color-scheme: dark)').matches);
const scheme = dark ? 'dark' : 'light';
document.documentElement.style.colorScheme = scheme;
document.documentElement.style.background = PAGE_COLOURS[scheme];

if (calls['/home']) paintLastFrame(ENTRY_URL);
