import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './session';

export interface StaffChoices {
  /** The branch that the lists of every tab are narrowed to. Undefined means all of them. */
  branchId?: string;
  /** Single-key shortcuts can be turned off, since speech input sets them off by accident. */
  keysOff?: boolean;
}

/** Saved on the device for as long as the sign-in lasts. */
export const staffChoicesSlice = createSlice({
  name: 'staffChoices',
  initialState: null as StaffChoices | null,
  reducers: {
    staffChose: (choices, { payload }: PayloadAction<StaffChoices>) => ({ ...choices, ...payload }),
  },
  extraReducers: builder => builder.addMatcher(isAnyOf(signedIn, signedOut), () => null),
});

export const { staffChose } = staffChoicesSlice.actions;
