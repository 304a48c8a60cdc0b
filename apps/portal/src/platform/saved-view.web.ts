import { headStart, type SavedView, VIEW_KEY, viewConditions } from './head-start.web';
import type { SavedViewControl, ViewLifetime } from './saved-view';
import { writeStored } from './storage';

const SETTLE_MS = 300;

function save(lifetime: ViewLifetime): void {
  const page = document.getElementById('root')!.cloneNode(true) as HTMLElement;
  page.querySelectorAll('[data-offstage], [data-testid^=toast]').forEach(part => part.remove());
  const html = page.innerHTML;
  // react-native-web adds its rules through the CSSOM, so they are in no element's text.
  const css = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule instanceof CSSStyleRule)
    .filter(({ selectorText }) => html.includes(/^\.([\w-]+)/.exec(selectorText)?.[1] ?? ''))
    .map(rule => rule.cssText)
    .join('');
  const view: SavedView = { ...lifetime, conditions: viewConditions(), html, css };
  void writeStored(VIEW_KEY, view);
}

export const savedView: SavedViewControl = {
  handOver: () => headStart().handOver?.(),
  saveSoon(lifetime) {
    const timer = setTimeout(save, SETTLE_MS, lifetime);
    return () => clearTimeout(timer);
  },
  forget() {
    headStart().discard?.();
    void writeStored(VIEW_KEY, null);
  },
};
