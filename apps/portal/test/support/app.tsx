import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import { PhoneApp } from '../../src/phone-app';
import { PIN } from './accounts';

export function launch() {
  // Replies come from a real server at their own pace, so no act() can be wrapped around them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(<PhoneApp />);
}

/** Starts the app again with nothing but what it saved on the device. */
export function restart() {
  screen.unmount();
  launch();
}

/** The customer leaves for another app and comes back. */
export async function returnToApp() {
  for (const state of ['background', 'active'] as const) {
    const { calls, results } = jest.mocked(AppState.addEventListener).mock;
    const listening = calls.filter((_, at) => !results[at]!.value.remove.mock.calls.length);
    await act(async () => listening.forEach(([, listener]) => listener(state)));
  }
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false, busy: false }));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const see = (text: string | RegExp) => screen.findAllByText(text);

export async function signIn(code: string, pin = PIN) {
  await press("I'm a customer");
  await type('Customer code', code);
  await type('PIN', pin);
  await press('Sign in');
}

export async function openHome({ code }: { code: string }) {
  launch();
  await signIn(code);
  await see('Your service');
}

export const findWebView = () => waitFor(() => screen.UNSAFE_getByType('WebView' as never));

/** Android's Back, as the system sends it to the app. */
export function pressBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
