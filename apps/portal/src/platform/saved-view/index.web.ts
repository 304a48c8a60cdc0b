import {
  headStart,
  type SavedView,
  storedSession,
  VIEW_KEY,
  viewConditions,
} from '../early-reply/head-start.web';
import { writeStored } from '../storage';
import type { SavedViewControl, ViewLifetime } from '.';

const SETTLE_MS = 300;

function save(token: string, lifetime: ViewLifetime): void {
  // Another tab may have signed this account out, or another one in, a moment ago.
  if (storedSession()?.token !== token) return;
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
  saveSoon(token, lifetime) {
    function callOff(): void {
      clearTimeout(timer);
      removeEventListener('pagehide', saveNow);
    }
    function saveNow(): void {
      callOff();
      save(token, lifetime);
    }
    const timer = setTimeout(saveNow, SETTLE_MS);
    addEventListener('pagehide', saveNow);
    return callOff;
  },
  forget() {
    headStart().discard?.();
    void writeStored(VIEW_KEY, null);
  },
};
