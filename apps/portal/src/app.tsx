import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmHost } from './components/confirm';
import { CrashBoundary } from './components/crash-boundary';
import { ToastHost } from './components/toast';
import { PortalSync } from './hooks/use-portal';
import { AreaSwitch } from './navigation/area-switch';
import { ProviderLook } from './provider-look';
import type { AppStore } from './store/store';
import { useTheme } from './theme/theme';

function Screens(): ReactNode {
  const { scheme, colours } = useTheme();
  return (
    <>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider
        initialMetrics={initialWindowMetrics}
        style={{ backgroundColor: colours.page }}
      >
        <CrashBoundary>
          <ConfirmHost>
            <AreaSwitch />
          </ConfirmHost>
        </CrashBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </>
  );
}

export function App({ store }: { store: AppStore }): ReactNode {
  return (
    <Provider store={store}>
      <ProviderLook>
        <Screens />
      </ProviderLook>
      <PortalSync />
    </Provider>
  );
}
