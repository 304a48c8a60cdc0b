import type { InitialState } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useAppSelector } from '../hooks/use-store';
import CustomerSignInScreen from '../screens/auth/customer-sign-in-screen';
import NewPinScreen from '../screens/auth/new-pin-screen';
import type { AuthScreens } from '../screens/auth/routes';
import SetupScreen from '../screens/auth/setup-screen';
import StaffSignInScreen from '../screens/auth/staff-sign-in-screen';
import WelcomeScreen from '../screens/auth/welcome-screen';
import { Area, ScreenStack } from './area';
import { linksFor, routeAt, type ScreenEntry } from './links';
import { rememberWantedPath } from './wanted-path';

const screens: Record<keyof AuthScreens, ScreenEntry> = {
  Welcome: { path: '', component: WelcomeScreen },
  CustomerSignIn: { path: 'sign-in', component: CustomerSignInScreen },
  StaffSignIn: { path: 'staff/sign-in', component: StaffSignInScreen },
  Setup: { path: 'setup', component: SetupScreen },
};

function stateAt(path: string, remember: boolean, ownerId: string | undefined): InitialState {
  const route = routeAt(path, screens);
  if (!route && remember) rememberWantedPath({ path, ownerId });
  const above = route && route.name !== 'Welcome' ? [route] : [];
  return { index: above.length, routes: [{ name: 'Welcome' }, ...above] };
}

const pinScreens = { NewPin: { path: 'new-pin', component: NewPinScreen } };
const pinLinks = linksFor(pinScreens, () => ({ routes: [{ name: 'NewPin' }] }));

interface AuthAreaProps {
  mustChangePin: boolean;
  /** Whose sign-in has just ended, if anyone's. */
  lastAccountId: string | undefined;
}

/** The screens before sign-in, or the only one that a one-time PIN opens. */
export default function AuthArea({ mustChangePin, lastAccountId }: AuthAreaProps): ReactNode {
  // The page on which someone chose to sign out is not where the next person wants to start.
  const remember = useAppSelector(state => state.lastSignOut !== 'chosen');
  const links = useMemo(
    () => linksFor(screens, path => stateAt(path, remember, lastAccountId)),
    [remember, lastAccountId],
  );
  return mustChangePin ? (
    <Area links={pinLinks}>
      <ScreenStack screens={pinScreens} first="NewPin" />
    </Area>
  ) : (
    <Area links={links}>
      <ScreenStack screens={screens} first="Welcome" />
    </Area>
  );
}
