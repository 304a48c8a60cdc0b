import { type ReactNode, useMemo } from 'react';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmHost } from './components/confirm';
import { CrashBoundary } from './components/crash-boundary';
import { ProviderContext } from './components/shell';
import { ToastHost } from './components/toast';
import { brand } from './config/brand';
import { useAppearance } from './hooks/use-appearance';
import { PortalSync, usePortal } from './hooks/use-portal';
import { AreaSwitch } from './navigation/area-switch';
import type { AppStore } from './store/store';
import { ThemeContext } from './theme/theme';

function Themed(): ReactNode {
  const theme = useAppearance();
  const portal = usePortal();
  const provider = useMemo(
    () => ({ name: portal?.providerName ?? brand.name, sandbox: portal?.sandbox ?? false }),
    [portal],
  );
  return (
    <ThemeContext value={theme}>
      <ProviderContext value={provider}>
        <StatusBar barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'} />
        <SafeAreaProvider
          initialMetrics={initialWindowMetrics}
          style={{ backgroundColor: theme.colours.page }}
        >
          <CrashBoundary>
            <ConfirmHost>
              <AreaSwitch />
            </ConfirmHost>
          </CrashBoundary>
          <ToastHost />
        </SafeAreaProvider>
      </ProviderContext>
    </ThemeContext>
  );
}

export function App({ store }: { store: AppStore }): ReactNode {
  return (
    <Provider store={store}>
      <Themed />
      <PortalSync />
    </Provider>
  );
}
