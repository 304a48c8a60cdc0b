import { Linking } from 'react-native';

/** Hands a page or a `tel:` number to the system. A tablet with no dialler does nothing. */
export function openAddress(url: string): void {
  Linking.openURL(url).catch(() => undefined);
}
