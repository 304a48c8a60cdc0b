import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ComponentProps, type ComponentType, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProviderContext, TabsContext } from '../../../src/components/shell';
import type { ScreenEntry } from '../../../src/navigation/links';
import { TabBar } from '../../../src/navigation/tab-bar';
import type * as real from '../../../src/navigation/tabbed-area';
import { useIsWide } from '../../../src/theme/theme';
import { type Place, PlaceContext } from '../libraries/navigation';
import { go, state } from '../state';

// The navigators. They draw one screen of the app's own tables, and turn a move into its address.

type Params = Record<string, unknown>;

function addressOf({ path }: ScreenEntry, params: Params = {}): string {
  const query = new URLSearchParams(params as Record<string, string>);
  const filled = path.replace(/:(\w+)/g, (_slot, name: string) => {
    query.delete(name);
    return encodeURIComponent(String(params[name]));
  });
  return `/${filled}?${query}`.replace(/\?$/, '');
}

interface StackProps {
  screens: Record<string, ScreenEntry>;
  first: string;
  navigate?: Place['navigation']['navigate'];
}

export function ScreenStack({ screens, first, ...props }: StackProps): ReactNode {
  const provider = useContext(ProviderContext).name;
  const { navigate = (name, params) => go(addressOf(screens[name]!, params)) } = props;
  const key =
    Object.keys(screens).find(name => `/${screens[name]!.path}` === location.pathname) ?? first;
  const place: Place = {
    first,
    route: { key, params: Object.fromEntries(new URLSearchParams(location.search)) },
    navigation: {
      navigate,
      goBack: () => navigate(first),
      setOptions: ({ title }) => void (document.title = `${title} · ${provider}`),
    },
  };
  const Screen = screens[key]!.component as ComponentType<Omit<Place, 'first'>>;
  return (
    <PlaceContext value={place}>
      <Screen navigation={place.navigation} route={place.route} />
    </PlaceContext>
  );
}

export function TabbedArea({ screens, tabs }: ComponentProps<typeof real.TabbedArea>): ReactNode {
  const rail = useIsWide();
  const names = Object.keys(tabs);

  function navigate(name: string, params?: Params): void {
    const tab = tabs[name];
    if (tab) navigate((params?.screen as string) ?? tab.first, params?.params as Params);
    else go(addressOf(screens[name]!, params));
  }

  const bar = {
    state: { index: 0, routes: names.map(name => ({ name, key: name })) },
    navigation: { navigate, emit: () => undefined },
    insets: useSafeAreaInsets(),
  } as unknown as BottomTabBarProps;
  const shell = {
    accountName: state.session?.account.name ?? '',
    openAccount: () => navigate(names.at(-1)!),
    openPath: go,
  };
  return (
    <TabsContext value={shell}>
      <View style={{ flex: 1, flexDirection: rail ? 'row-reverse' : 'column' }}>
        <ScreenStack screens={screens} first={tabs[names[0]!]!.first} navigate={navigate} />
        <TabBar {...bar} looks={tabs} rail={rail} />
      </View>
    </TabsContext>
  );
}

export const Area = ({ children }: { children: ReactNode }): ReactNode => children;
