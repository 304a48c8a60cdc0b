import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session';

interface Decisions {
  /** Transfers that have left the review queue, which a list read earlier still holds. */
  decidedIds: string[];
  /** The transfer whose approval the server has yet to answer, though the desk has moved on. */
  sendingId: string | null;
  /** Why each such approval failed, by transfer, until the reviewer has dealt with it. */
  failures: Record<string, string>;
}

const initialState: Decisions = { decidedIds: [], sendingId: null, failures: {} };

/** In the store, so that a failure is still shown after the reviewer has left and come back. */
export const decisionsSlice = createSlice({
  name: 'decisions',
  initialState,
  reducers: {
    decided(state, { payload: id }: PayloadAction<string>) {
      state.decidedIds.push(id);
      delete state.failures[id];
    },
    approvalStarted(state, { payload: id }: PayloadAction<string>) {
      state.sendingId = id;
    },
    approvalSaved(state) {
      state.sendingId = null;
    },
    approvalUndone(state, { payload }: PayloadAction<{ id: string; failure?: string }>) {
      state.sendingId = null;
      state.decidedIds = state.decidedIds.filter(id => id !== payload.id);
      if (payload.failure) state.failures[payload.id] = payload.failure;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { decided, approvalStarted, approvalSaved, approvalUndone } = decisionsSlice.actions;
