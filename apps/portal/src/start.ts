import { setupListeners } from '@reduxjs/toolkit/query';
import { startI18n } from './i18n/i18n';
import { onReconnect } from './platform/connectivity';
import { onForegroundChange } from './platform/foreground';
import { loadSavedState, keepStateSaved } from './store/persistence';
import { type AppStore, createStore } from './store/store';

/** Everything that must be ready before the first screen is drawn. */
export async function start(): Promise<AppStore> {
  const store = createStore(await loadSavedState());
  keepStateSaved(store);
  setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline }) => {
    const stops = [
      onForegroundChange(active => dispatch(active ? onFocus() : onFocusLost())),
      onReconnect(() => dispatch(onOnline())),
    ];
    return () => stops.forEach(stop => stop());
  });
  await startI18n(store.getState().preferences.language);
  return store;
}
