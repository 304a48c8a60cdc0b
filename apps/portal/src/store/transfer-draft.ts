import type { Day } from '@portal/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Photo } from '../platform/photo/types';
import { signedIn, signedOut } from './session';

export interface TransferEntries {
  invoiceIds: string[];
  /** As typed. */
  amount: string;
  transferDate: Day | '';
  bankReference: string;
  photo: Photo | null;
}

export interface TransferDraft {
  customerId: string;
  /** Edits never change it, so however often the draft is sent, it makes one payment at most. */
  idempotencyKey: string;
  entries: TransferEntries;
  /** Set before the first upload starts. From then on the server may hold this transfer. */
  sent: boolean;
  /** Why the transfer that this draft corrects was rejected. */
  rejection: string | null;
}

/** `start` is the draft to begin with when none is saved yet. */
type Edit = PayloadAction<{ start: TransferDraft; changes: Partial<TransferEntries> }>;

/** Saved on the device. It survives a 401, and goes on sign-out or when someone else signs in. */
export const transferDraftSlice = createSlice({
  name: 'transferDraft',
  initialState: null as TransferDraft | null,
  reducers: {
    draftChanged: (_draft, { payload }: PayloadAction<TransferDraft | null>) => payload,
    draftEdited(saved, { payload: { start, changes } }: Edit) {
      const draft = saved ?? start;
      return { ...draft, entries: { ...draft.entries, ...changes } };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, (draft, { payload }) => (payload === 'expired' ? draft : null))
      .addCase(signedIn, (draft, { payload }) =>
        draft?.customerId === payload.account.id ? draft : null,
      ),
});

export const { draftChanged, draftEdited } = transferDraftSlice.actions;
