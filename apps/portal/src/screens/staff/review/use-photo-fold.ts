import { type RefObject, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';
import { useIsWide } from '../../../theme/theme';

/** How much of the photo must have been on screen for it to count as seen. */
const ENOUGH = 200;

export interface PhotoFold {
  /** True until the photo, which follows the claim on a phone, has been in view. */
  hidesPhoto: boolean;
  showPhoto: () => void;
  pane: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  onClaimLayout: (event: LayoutChangeEvent) => void;
}

export function usePhotoFold(): PhotoFold {
  const ref = useRef<ScrollView>(null);
  const [paneHeight, setPaneHeight] = useState(Infinity);
  const [claimHeight, setClaimHeight] = useState(0);
  const [scrolledTo, setScrolledTo] = useState(false);
  const scrollNeeded = claimHeight + Math.min(ENOUGH, paneHeight) - paneHeight;
  return {
    hidesPhoto: !useIsWide() && scrollNeeded > 0 && !scrolledTo,
    showPhoto: () => ref.current?.scrollTo({ y: claimHeight + 1 }),
    pane: {
      ref,
      scrollEventThrottle: 100,
      onLayout: event => setPaneHeight(event.nativeEvent.layout.height),
      onScroll({ nativeEvent: { contentOffset } }) {
        if (contentOffset.y > 0 && contentOffset.y >= scrollNeeded) setScrolledTo(true);
      },
    },
    onClaimLayout: event => setClaimHeight(event.nativeEvent.layout.height),
  };
}
