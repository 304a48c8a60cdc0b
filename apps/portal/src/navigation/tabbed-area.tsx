import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  type InitialState,
  useNavigationContainerRef,
  type ParamListBase,
  StackActions,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { TabsContext } from '../components/shell';
import { useAccount } from '../hooks/use-account';
import type { Namespace } from '../i18n/catalogues';
import { useIsWide } from '../theme/theme';
import { Area, ScreenStack } from './area';
import { linksFor, routeAt, type ScreenEntry } from './links';
import { useLoadAhead } from './load-ahead';
import { TabBar, type TabLook } from './tab-bar';
import { rememberWantedPath, wantedPath } from './wanted-path';

/** `tab` is where the screen's address opens it. Every tab's stack can show every screen. */
export type ScreenTable<Screens, Tab> = Record<keyof Screens, ScreenEntry & { tab: Tab }>;

/** In the order shown. The first is the start, and the last holds the account's own pages. */
export type TabTable<Screens, Tab extends string> = Record<Tab, TabLook & { first: keyof Screens }>;

interface TabbedAreaProps {
  screens: Record<string, ScreenEntry & { tab: string }>;
  tabs: Record<string, TabLook & { first: string }>;
  /** The text that its screens use. */
  namespaces: readonly Namespace[];
  /** Drawn once navigation is ready, with a way to open an address of the app. */
  children?: (openPath: (path: string) => void) => ReactNode;
}

const Tabs = createBottomTabNavigator();

export function TabbedArea({ screens, tabs, namespaces, children }: TabbedAreaProps): ReactNode {
  const rail = useIsWide();
  const account = useAccount();
  const accountName = account?.name ?? '';
  const ref = useNavigationContainerRef<ParamListBase>();
  const [ready, setReady] = useState(false);

  // Labels and badges change; the tabs themselves and their first screens do not.
  const [{ links, initialState, openPath, accountTab }] = useState(() => {
    const names = Object.keys(tabs);
    const place = (
      path: string,
    ): { tab: string; first: string; route: { name: string; params?: object } } => {
      const route = routeAt(path, screens);
      const tab = (route && screens[route.name]?.tab) ?? names[0]!;
      const { first } = tabs[tab]!;
      return { tab, first, route: route ?? { name: first } };
    };
    const stateAt = (path: string): InitialState => {
      const { tab, first, route } = place(path);
      const routes = route.name === first ? [route] : [{ name: first }, route];
      return { routes: [{ name: tab, state: { index: routes.length - 1, routes } }] };
    };
    const wanted = wantedPath(account?.id);
    return {
      links: linksFor(screens, stateAt),
      initialState: wanted ? stateAt(wanted) : undefined,
      accountTab: names.at(-1)!,
      openPath(path: string) {
        const { tab, first, route } = place(path);
        if (route.name === first) ref.navigate(tab, { screen: first, pop: true });
        else ref.dispatch(StackActions.push(route.name, route.params));
      },
    };
  });
  useEffect(() => rememberWantedPath(null), []);
  useLoadAhead(namespaces);

  const shell = useMemo(
    () => ({ accountName, openAccount: () => ref.navigate(accountTab), openPath }),
    [accountName, ref, accountTab, openPath],
  );
  return (
    <TabsContext value={shell}>
      <Area ref={ref} links={links} initialState={initialState} onReady={() => setReady(true)}>
        <Tabs.Navigator
          backBehavior="history"
          screenOptions={{ headerShown: false, tabBarPosition: rail ? 'left' : 'bottom' }}
          tabBar={bar => <TabBar {...bar} looks={tabs} rail={rail} />}
        >
          {Object.entries(tabs).map(([name, { first }]) => (
            <Tabs.Screen key={name} name={name}>
              {() => <ScreenStack screens={screens} first={first} />}
            </Tabs.Screen>
          ))}
        </Tabs.Navigator>
      </Area>
      {ready && children?.(openPath)}
    </TabsContext>
  );
}
