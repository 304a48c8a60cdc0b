export function deviceLocales(): readonly string[] {
  return navigator.languages;
}
