import type { StackScreenProps } from '@react-navigation/stack';

export type AuthScreens = {
  Welcome: undefined;
  CustomerSignIn: undefined;
  StaffSignIn: undefined;
  Setup: undefined;
};

export type AuthScreenProps<Name extends keyof AuthScreens> = StackScreenProps<AuthScreens, Name>;
