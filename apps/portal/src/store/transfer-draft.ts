import type { Day, ProofField, ProofReading } from '@portal/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Photo } from '../platform/photo/types';
import { signedIn, signedOut } from './session';

export const PROOF_FIELDS: ProofField[] = ['amount', 'transferDate', 'bankReference'];

export interface TransferEntries {
  invoiceIds: string[];
  monthsAhead?: number;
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
  /** That transfer's id. */
  corrects?: string;
  /** The fields that the customer filled in, which no reading replaces. Absent, it is all of them. */
  typed?: ProofField[];
  /** The customer's latest payments when the draft began. */
  knownPayments?: string[];
  /** The server's name for the photo, once it has been uploaded. */
  proofId?: string;
  reading?: ProofReading;
}

/** `start` is the draft to begin with when none is saved yet. */
type Edit = PayloadAction<{
  start: TransferDraft;
  changes: Partial<TransferEntries>;
  typed?: ProofField;
}>;

/** What is learnt of a photo, or done with the draft, after its entries were last seen. */
export type DraftNotes = Partial<Pick<TransferDraft, 'proofId' | 'reading' | 'sent'>>;

/** Saved on the device. It survives a 401, and goes on sign-out or when someone else signs in. */
export const transferDraftSlice = createSlice({
  name: 'transferDraft',
  initialState: null as TransferDraft | null,
  reducers: {
    draftChanged: (_draft, { payload }: PayloadAction<TransferDraft | null>) => payload,
    draftEdited(saved, { payload: { start, changes, typed } }: Edit) {
      const draft = saved ?? start;
      return {
        ...draft,
        entries: { ...draft.entries, ...changes },
        ...(typed && draft.typed?.includes(typed) === false && { typed: [...draft.typed, typed] }),
        ...('photo' in changes && { proofId: undefined, reading: undefined }),
      };
    },
    draftNoted: (draft, { payload }: PayloadAction<DraftNotes>) =>
      draft && { ...draft, ...payload },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, (draft, { payload }) => (payload === 'expired' ? draft : null))
      .addCase(signedIn, (draft, { payload }) =>
        draft?.customerId === payload.account.id ? draft : null,
      ),
});

export const { draftChanged, draftEdited, draftNoted } = transferDraftSlice.actions;
