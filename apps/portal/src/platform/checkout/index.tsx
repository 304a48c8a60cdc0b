import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';
import { Banner } from '../../components/banner';
import { Empty, Loading } from '../../components/states';
import { useTheme } from '../../theme/theme';
import { FullScreen } from '../full-screen';
import { destinationOf, openInApp } from './links';
import type { CheckoutProps } from './types';

/** The host and the path, without any user name that could pose as the host. */
const ADDRESS = /^https?:\/\/(?:[^/?#]*@)?([^/?#]+)([^?#]*)/;

const EVERY_ORIGIN = ['*'];

export function Checkout({ url, paymentId, onClose }: CheckoutProps): ReactNode {
  const { t } = useTranslation(['device', 'common']);
  const cover = [StyleSheet.absoluteFill, { backgroundColor: useTheme().colours.page }];
  const [address, setAddress] = useState(url);
  const [attempt, setAttempt] = useState(0);
  const [noApp, setNoApp] = useState(false);
  const closed = useRef(false);
  const [visible, setVisible] = useState(true);

  // iOS strands a modal that is closed together with one above it, and the pay sheet lies under
  // this one. So there `onClose` waits until this one has gone.
  function close() {
    if (closed.current) return;
    closed.current = true;
    if (Platform.OS === 'ios') setVisible(false);
    else onClose();
  }

  // A return that the server must see has another path, and is sent on to this one.
  // The host is not compared: it is the server's setting, and coming back approves nothing.
  function endsCheckout(next: string): boolean {
    const returned = ADDRESS.exec(next)?.[2] === `/payments/${paymentId}`;
    if (returned) close();
    return returned;
  }

  function shouldLoad({ url: next, isTopFrame }: ShouldStartLoadRequest): boolean {
    const destination = destinationOf(next, isTopFrame);
    if (destination === 'app')
      void openInApp(next).then(
        opened => setNoApp(!opened),
        () => setNoApp(true),
      );
    return destination === 'here' && !endsCheckout(next);
  }

  function follow(next: string): void {
    if (endsCheckout(next) || next === address || !ADDRESS.test(next)) return;
    setAddress(next);
    setNoApp(false);
  }

  return (
    <FullScreen
      title={t('checkout.title')}
      subtitle={ADDRESS.exec(address)?.[1]}
      onClose={close}
      visible={visible}
      onDismiss={onClose}
    >
      {noApp && <Banner tone="warning" message={t('checkout.noApp')} />}
      <WebView
        key={attempt}
        source={{ uri: url }}
        // The library cancels whatever is not on this list, before it asks.
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={shouldLoad}
        // Android doesn't ask before it loads the answer to a POST.
        onNavigationStateChange={state => follow(state.url)}
        onRenderProcessGone={close}
        onContentProcessDidTerminate={close}
        startInLoadingState
        renderLoading={() => (
          <View style={cover}>
            <Loading />
          </View>
        )}
        renderError={() => (
          <View style={cover}>
            <Empty
              icon="wifi-off"
              tone="warning"
              title={t('checkout.failedTitle')}
              message={t('checkout.failed')}
              action={{ label: t('common:action.retry'), onPress: () => setAttempt(attempt + 1) }}
            />
          </View>
        )}
      />
    </FullScreen>
  );
}
