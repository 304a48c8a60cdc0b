import type { StackScreenProps } from '@react-navigation/stack';

export type AuthScreens = {
  Welcome: undefined;
  /** A slip's QR code carries the customer's code. */
  CustomerSignIn: { code?: string } | undefined;
  StaffSignIn: undefined;
  Setup: undefined;
};

export type AuthScreenProps<Name extends keyof AuthScreens> = StackScreenProps<AuthScreens, Name>;
