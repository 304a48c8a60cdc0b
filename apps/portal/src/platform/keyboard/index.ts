import { useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard, Platform, TextInput, type ScrollView, type View } from 'react-native';
import type { UseFieldInView, UseKeyboardOpen } from './types';

/** Room for the label above a field and for its hint or error below. */
const MARGIN = 44;

export const useFieldInView: UseFieldInView = () => {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const content = useRef<View>(null);
  return {
    ref,
    innerViewRef: content as RefObject<View>,
    onScroll: event => void (offset.current = event.nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_x, top, _width, height) => {
          const y = Math.min(top - MARGIN, top + height + MARGIN - layout.height);
          if (y > offset.current) ref.current?.scrollTo({ y });
        },
      );
    },
  };
};

export const useKeyboardOpen: UseKeyboardOpen = () => {
  const [open, setOpen] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const when = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${when}Show`, () => setOpen(true)),
      Keyboard.addListener(`keyboard${when}Hide`, () => setOpen(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return open;
};
