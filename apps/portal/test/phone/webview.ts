// The WebView's native view. The library's filter of addresses, which comes first, runs for real.
import { act, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Platform } from 'react-native';

const { createOnShouldStartLoadWithRequest, defaultOriginWhitelist } = jest.requireActual(
  'react-native-webview/src/WebViewShared',
);

export const WebView = (props: object) => createElement('WebView', props);

const shown = () => screen.UNSAFE_getByType('WebView' as never).props;

/** Asks the app whether an address may load. Android does not say which frame it is for. */
export function request(url: string, { isTopFrame = true } = {}): boolean {
  const { originWhitelist = defaultOriginWhitelist, onShouldStartLoadWithRequest } = shown();
  let allowed = false;
  const ask = createOnShouldStartLoadWithRequest(
    (answer: boolean) => (allowed = answer),
    originWhitelist,
    onShouldStartLoadWithRequest,
  );
  act(() => ask({ nativeEvent: { url, ...(Platform.OS === 'ios' && { isTopFrame }) } }));
  return allowed;
}

/** Takes the page to an address, and says whether it was fetched. Android does not ask about a POST. */
export function navigate(url: string, method = 'GET'): boolean {
  const { onNavigationStateChange } = shown();
  const asks = Platform.OS === 'ios' || method === 'GET';
  if (asks && !request(url)) return false;
  act(() => onNavigationStateChange({ url }));
  return true;
}
