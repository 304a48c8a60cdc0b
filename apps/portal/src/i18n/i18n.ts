import { type Language, LANGUAGES } from '@portal/contract';
import i18next, { type BackendModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { deviceLocales } from '../platform/locale';
import { catalogues, type Namespace } from './catalogues';
import common from './en/common';
import home from './en/home';

export type LanguageChoice = Language | 'system';

const languageOf = (tag: string): string => tag.split('-')[0] ?? tag;

export function resolveLanguage(choice: LanguageChoice): Language {
  if (choice !== 'system') return choice;
  const wanted = deviceLocales().flatMap(tag => LANGUAGES.filter(one => one === languageOf(tag)));
  return wanted[0] ?? 'en';
}

/** The device's regional form of a language, such as es-CO, which decides how figures read. */
export function localeFor(language: string): string {
  const regional = deviceLocales().find(tag => languageOf(tag) === language);
  // Some Linux browsers report tags such as en-US@posix, which Intl refuses.
  return regional?.split('@')[0] ?? language;
}

export function currentLocale(): string {
  return localeFor(i18next.language);
}

const lazyCatalogues: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read(language, namespace, done) {
    catalogues[namespace as Namespace][language as Language]().then(
      catalogue => done(null, catalogue.default),
      (error: Error) => done(error, true),
    );
  },
};

export async function startI18n(choice: LanguageChoice): Promise<void> {
  await i18next
    .use(lazyCatalogues)
    .use(initReactI18next)
    .init({
      lng: resolveLanguage(choice),
      // A test holds the catalogues in step, so no second language is loaded as a fallback.
      fallbackLng: false,
      ns: ['common', 'home'],
      defaultNS: 'common',
      resources: { en: { common, home } },
      partialBundledLanguages: true,
      initAsync: false,
      maxRetries: 2,
      // React escapes what it draws, and a user's text is never read as a nested key.
      interpolation: { escapeValue: false, skipOnVariables: true },
    });
}
