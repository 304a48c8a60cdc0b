import type { ApplyChrome } from './types';

export const applyChrome: ApplyChrome = ({ scheme, language, colours }) => {
  const page = document.documentElement;
  page.lang = language;
  page.style.colorScheme = scheme;
  page.style.background = colours.page;
  page.style.setProperty('--focus', colours.brand);
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', colours.surface);
};
