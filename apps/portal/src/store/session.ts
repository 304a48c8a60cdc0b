import type { SignIn } from '@portal/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `expired` is a 401 from the server; `chosen` is the user's own sign-out. */
export type SignOutReason = 'chosen' | 'expired';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: null as SignIn | null,
  reducers: {
    signedIn: (_session, { payload }: PayloadAction<SignIn>) => payload,
    signedOut: (_session, _action: PayloadAction<SignOutReason>) => null,
    pinChangeRequired: (session, { payload }: PayloadAction<boolean>) =>
      session && { ...session, mustChangePin: payload },
  },
});

export const { signedIn, signedOut, pinChangeRequired } = sessionSlice.actions;

/** How the last sign-in ended in this run of the app, which decides what Welcome does. */
export const lastSignOutSlice = createSlice({
  name: 'lastSignOut',
  initialState: null as SignOutReason | null,
  reducers: {},
  extraReducers: builder => builder.addCase(signedOut, (_last, { payload }) => payload),
});
