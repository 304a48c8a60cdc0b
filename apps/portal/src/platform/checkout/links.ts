import { Linking } from 'react-native';

/** These would read the phone's own files, or run code, on a page's say. */
const NEVER = /^(file|content|javascript):/i;

/** Banks draw their 3-D Secure step in frames with these. */
const FRAMES = /^(about|data|blob):/i;

/** Where a request of the processor's page goes. Only iOS says whether it is for the top frame. */
export function destinationOf(url: string, isTopFrame?: boolean): 'here' | 'app' | 'nowhere' {
  if (/^https?:/i.test(url)) return 'here';
  // As a whole page, `data:` would stand under the processor's name in the bar.
  if (FRAMES.test(url)) return isTopFrame && /^data:/i.test(url) ? 'nowhere' : 'here';
  return NEVER.test(url) ? 'nowhere' : 'app';
}

/** Chrome's `intent:` links mean nothing to `Linking`, so the link and fallback in them are used. */
function addressesIn(url: string): string[] {
  const [, target, extras] = /^intent:(.*)#Intent;(.*)end;?$/i.exec(url) ?? [];
  if (extras === undefined) return [url];
  const extra = (name: string): string | undefined =>
    extras
      .split(';')
      .find(pair => pair.startsWith(`${name}=`))
      ?.slice(name.length + 1);
  const scheme = extra('scheme');
  const fallback = extra('S.browser_fallback_url');
  return [scheme && `${scheme}:${target}`, fallback && decodeURIComponent(fallback)].filter(
    (address): address is string => Boolean(address),
  );
}

/**
 * Hands a link to the app that takes it, such as a bank's. False when there is none.
 * `canOpenURL` is not asked, since it says no for any app that this one has not declared.
 */
export async function openInApp(url: string): Promise<boolean> {
  for (const address of addressesIn(url)) {
    if (NEVER.test(address)) continue;
    const opened = await Linking.openURL(address).then(
      () => true,
      () => false,
    );
    if (opened) return true;
  }
  return false;
}
