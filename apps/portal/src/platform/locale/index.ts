import { getLocales } from 'react-native-localize';

/** The device's language tags, most wanted first. */
export function deviceLocales(): readonly string[] {
  return getLocales().map(locale => locale.languageTag);
}
