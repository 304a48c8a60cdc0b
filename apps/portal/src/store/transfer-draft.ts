import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './session';

export interface TransferDraft {
  customerId: string;
  idempotencyKey: string;
}

/** Saved on the device. It survives a 401, and goes on sign-out or when someone else signs in. */
export const transferDraftSlice = createSlice({
  name: 'transferDraft',
  initialState: null as TransferDraft | null,
  reducers: {
    draftChanged: (_draft, { payload }: PayloadAction<TransferDraft | null>) => payload,
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, (draft, { payload }) => (payload === 'expired' ? draft : null))
      .addCase(signedIn, (draft, { payload }) =>
        draft?.customerId === payload.account.id ? draft : null,
      ),
});

export const { draftChanged } = transferDraftSlice.actions;
