const edge = (side: string): number =>
  parseFloat(getComputedStyle(document.documentElement).getPropertyValue(`--safe-${side}`)) || 0;

let insets: Record<'top' | 'right' | 'bottom' | 'left', number> | undefined;

export const useSafeAreaInsets = (): typeof insets =>
  (insets ??= {
    top: edge('top'),
    right: edge('right'),
    bottom: edge('bottom'),
    left: edge('left'),
  });
