import { useEffect } from 'react';
import type { CheckoutProps } from './types';

export function Checkout({ url, onClose }: CheckoutProps): null {
  useEffect(() => location.assign(url), [url]);
  useEffect(() => {
    // Back can restore this page from the browser's cache, just as it was left.
    const restored = (event: PageTransitionEvent) => event.persisted && onClose();
    addEventListener('pageshow', restored);
    return () => removeEventListener('pageshow', restored);
  }, [onClose]);
  return null;
}
