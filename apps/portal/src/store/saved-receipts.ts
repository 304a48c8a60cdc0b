import type { Receipt } from '@portal/contract';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './session';

/** Within what Android's store can read as one value. */
const MOST_CHARACTERS = 600_000;

export interface SavedReceipt {
  receipt: Receipt;
  /** The language and region that the PDF was made for. */
  locale: string;
  /** In base 64. */
  pdf: string;
}

/** The receipts that a customer last opened, newest first, for when there is no network. */
export const savedReceiptsSlice = createSlice({
  name: 'savedReceipts',
  initialState: null as SavedReceipt[] | null,
  reducers: {
    // One for each payment, so that a replacement pushes out the receipt that it voided.
    receiptSaved(saved, { payload }: PayloadAction<SavedReceipt>) {
      const others = (saved ?? []).filter(
        ({ receipt }) => receipt.paymentId !== payload.receipt.paymentId,
      );
      let room = MOST_CHARACTERS;
      return [payload, ...others].filter(({ pdf }) => (room -= pdf.length) >= 0);
    },
  },
  extraReducers: builder => builder.addMatcher(isAnyOf(signedIn, signedOut), () => null),
});

export const { receiptSaved } = savedReceiptsSlice.actions;
