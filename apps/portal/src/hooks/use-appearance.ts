import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveLanguage } from '../i18n/i18n';
import { applyChrome } from '../platform/chrome';
import { useSystemScheme } from '../platform/system-scheme';
import { type Theme, themeFor } from '../theme/theme';
import { useAppSelector } from './use-store';

/** Applies the saved theme and language, and gives the theme in force. */
export function useAppearance(): Theme {
  const { i18n } = useTranslation();
  const preferences = useAppSelector(state => state.preferences);
  const systemScheme = useSystemScheme();
  const colour = useAppSelector(state => state.portal?.colour);
  const choice = preferences.theme;
  const theme = themeFor(choice === 'system' ? systemScheme : choice, colour);
  const language = resolveLanguage(preferences.language);

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  useLayoutEffect(() => applyChrome({ ...theme, choice, language }), [theme, choice, language]);
  return theme;
}
