import type { Slip } from '@portal/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session';

export interface SlipRun {
  /** Names the run to the server, which logs it as one action. */
  id: string;
  staffId: string;
  customerIds: string[];
  /** How many of them the server has dealt with. */
  done: number;
  /** The only readable copy of these PINs. */
  issued: Slip[];
}

/** A run of sign-in slips, from its start until staff press Done. A browser keeps it with the tab. */
export const slipRunSlice = createSlice({
  name: 'slipRun',
  initialState: null as SlipRun | null,
  reducers: {
    slipRunStarted: (_run, { payload }: PayloadAction<SlipRun>) => payload,
    slipsIssued(run, { payload }: PayloadAction<{ id: string; asked: number; slips: Slip[] }>) {
      if (run?.id !== payload.id) return;
      run.done += payload.asked;
      run.issued.push(...payload.slips);
    },
    slipRunEnded: () => null,
  },
  extraReducers: builder => builder.addCase(signedOut, () => null),
});

export const { slipRunStarted, slipsIssued, slipRunEnded } = slipRunSlice.actions;
