import { useEffect, useState } from 'react';
import { useScreenFocused } from '../../../hooks/use-screen-focused';

/** Longer than a double click, and shorter than anyone takes to read a receipt. */
const GLANCE_MS = 600;

/** True once `shown` has been in view, unchanged, for long enough to have been looked at. */
export function useSeen(shown: string | undefined): boolean {
  const inView = useScreenFocused() ? shown : undefined;
  const [seen, setSeen] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSeen(inView), inView ? GLANCE_MS : 0);
    return () => clearTimeout(timer);
  }, [inView]);
  return inView !== undefined && seen === inView;
}
