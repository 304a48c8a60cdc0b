import { type Account, SIGN_IN_MINUTES, type SignIn } from '@portal/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session } from './session-time';

export { endOf, type Session } from './session-time';

function timed(signIn: SignIn): { payload: Session } {
  const minutes = SIGN_IN_MINUTES[signIn.account.role === 'customer' ? 'customer' : 'staff'];
  return { payload: { ...signIn, endsAt: Date.now() + minutes * 60_000 } };
}

/** `expired` is a 401 from the server or the end of its time; `chosen` is the user's own sign-out. */
export type SignOutReason = 'chosen' | 'expired';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: null as Session | null,
  reducers: {
    signedIn: {
      prepare: timed,
      reducer: (_session, { payload }: PayloadAction<Session>) => payload,
    },
    accountRead(session, { payload }: PayloadAction<Account>) {
      if (session?.account.id === payload.id) Object.assign(session.account, payload);
    },
    signedOut: (_session, _action: PayloadAction<SignOutReason>) => null,
    pinChangeRequired: (session, { payload }: PayloadAction<boolean>) =>
      session && { ...session, mustChangePin: payload },
  },
});

export const { signedIn, signedOut, accountRead, pinChangeRequired } = sessionSlice.actions;

/** How the last sign-in ended in this run of the app, which decides what Welcome does. */
export const lastSignOutSlice = createSlice({
  name: 'lastSignOut',
  initialState: null as SignOutReason | null,
  reducers: {},
  extraReducers: builder => builder.addCase(signedOut, (_last, { payload }) => payload),
});
