import { type Account, SIGN_IN_MINUTES, type SignIn } from '@portal/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Session extends SignIn {
  /** When it ends by the device's clock, which may be far from the server's. */
  endsAt?: number;
}

export function endOf(session: Session): number {
  return session.endsAt ?? Date.parse(session.expiresAt);
}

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
