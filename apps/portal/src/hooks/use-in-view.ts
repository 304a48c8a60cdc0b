import { NavigationContext } from '@react-navigation/native';
import { startTransition, useContext, useEffect, useRef, useState } from 'react';

// Every screen that was opened stays mounted, and drawing them all takes longer than the one in view.

/** Like `useScreenFocused`, but a screen that is left learns so after the next one is drawn. */
export function useInView(): boolean {
  const navigation = useContext(NavigationContext);
  const [inView, setInView] = useState(() => navigation?.isFocused() ?? true);
  useEffect(() => {
    if (!navigation) return;
    const follow = (): void =>
      navigation.isFocused() ? setInView(true) : startTransition(() => setInView(false));
    follow();
    const stops = [navigation.addListener('focus', follow), navigation.addListener('blur', follow)];
    return () => stops.forEach(stop => stop());
  }, [navigation]);
  return inView;
}

/** A selector that repeats its last answer for `key` while the screen is out of view. */
export function useSelectorInView<State, Value>(
  inView: boolean,
  key: string,
  select: (state: State) => Value,
): (state: State) => Value {
  const last = useRef<{ key: string; value: Value }>(undefined);
  return state => {
    if (inView || last.current?.key !== key) last.current = { key, value: select(state) };
    return last.current.value;
  };
}
