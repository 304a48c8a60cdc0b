import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import {
  type ComponentType,
  memo,
  type ReactNode,
  type RefObject,
  Suspense,
  useContext,
  useMemo,
} from 'react';
import { CrashBoundary } from '../components/crash-boundary';
import { ProviderContext } from '../components/shell';
import { Loading } from '../components/states';
import { Offstage } from '../platform/offstage';
import { useTheme } from '../theme/theme';
import type { Links, ScreenEntry } from './links';
import { TakeOver } from './take-over';

type AreaRef = NavigationContainerRef<ParamListBase>;

interface AreaProps {
  links: Links;
  initialState?: InitialState;
  ref?: RefObject<AreaRef | null>;
  onReady?: () => void;
  children: ReactNode;
}

/** One navigation tree. Each kind of account has its own, with its own addresses. */
export function Area({ links, ...container }: AreaProps): ReactNode {
  const { scheme, colours } = useTheme();
  const provider = useContext(ProviderContext).name;
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colours.page } };
  }, [scheme, colours]);
  return (
    <NavigationContainer
      theme={theme}
      linking={links}
      documentTitle={{
        formatter: options => (options?.title ? `${options.title} · ${provider}` : provider),
      }}
      {...container}
    />
  );
}

const Stack = createStackNavigator();

interface ScreenStackProps {
  screens: Record<string, ScreenEntry>;
  first: string;
}

export const ScreenStack = memo(function ScreenStack({
  screens,
  first,
}: ScreenStackProps): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={first}
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
      screenLayout={({ children }) => (
        <Offstage>
          <CrashBoundary>
            <Suspense fallback={<Loading />}>
              {children}
              <TakeOver />
            </Suspense>
          </CrashBoundary>
        </Offstage>
      )}
    >
      {Object.entries(screens).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
});
