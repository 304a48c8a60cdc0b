import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { earlyView } from '../platform/early-view';

/** Placed beside a screen: replaces the web page's early view once the screen in view is drawn. */
export function TakeOver(): null {
  const focused = useIsFocused();
  useLayoutEffect(() => {
    if (focused) earlyView.takeOver();
  }, [focused]);
  return null;
}
