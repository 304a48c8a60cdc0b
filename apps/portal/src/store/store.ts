import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from './api';
import { decisionsSlice } from './decisions';
import { forgetAccount } from './forget-account';
import { portalSlice } from './portal';
import { preferencesSlice } from './preferences';
import { savedReadsSlice } from './saved-reads';
import { savedReceiptsSlice } from './saved-receipts';
import { lastSignOutSlice, sessionSlice } from './session';
import { slipRunSlice } from './slip-run';
import { staffChoicesSlice } from './staff-choices';
import { transferDraftSlice } from './transfer-draft';

const reducer = combineSlices(
  api,
  sessionSlice,
  lastSignOutSlice,
  preferencesSlice,
  portalSlice,
  savedReadsSlice,
  savedReceiptsSlice,
  transferDraftSlice,
  staffChoicesSlice,
  slipRunSlice,
  decisionsSlice,
);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, undefined, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(preloadedState: Partial<RootState> = {}): AppStore {
  return configureStore({
    reducer,
    preloadedState,
    // Uploads carry files and progress callbacks in their arguments.
    middleware: defaults =>
      defaults({ serializableCheck: false }).concat(api.middleware, forgetAccount),
  });
}
