import enAuth from '../../../src/i18n/en/auth';
import enCommon from '../../../src/i18n/en/common';
import enHome from '../../../src/i18n/en/home';
import esAuth from '../../../src/i18n/es/auth';
import esCommon from '../../../src/i18n/es/common';
import esHome from '../../../src/i18n/es/home';
import { resolveLanguage } from '../../../src/i18n/i18n';
import { state } from '../state';
import { translate } from './translate';

// Stands in for both i18next and react-i18next.

const CATALOGUES = {
  en: { auth: enAuth, common: enCommon, home: enHome },
  es: { auth: esAuth, common: esCommon, home: esHome },
};

type Namespace = keyof typeof CATALOGUES.en;
type Translate = (key: string, values?: Record<string, unknown>) => string;

const language = resolveLanguage(state.preferences.language);

function translatorFor(usual: Namespace): Translate {
  return (key, values) => {
    const [path = '', namespace = usual] = key.split(':').reverse();
    return translate(CATALOGUES[language][namespace as Namespace], path, values);
  };
}

const i18n = { language, t: translatorFor('common') };
export default i18n;

export const initReactI18next = undefined;

export function useTranslation(names: Namespace | Namespace[] = 'common'): {
  t: Translate;
  i18n: typeof i18n;
} {
  return { t: translatorFor([names].flat()[0]!), i18n };
}
