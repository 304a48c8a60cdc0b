import { AppState } from 'react-native';

/** On the web, the foreground is a visible tab. Returns the function that stops listening. */
export function onForegroundChange(handler: (active: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', state => handler(state === 'active'));
  return () => subscription.remove();
}
