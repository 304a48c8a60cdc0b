import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/** What to search for, once the typing has paused. */
export function useSearchText(typed: string): string | undefined {
  const text = typed.replace(/\s+/g, ' ').trim();
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled || undefined;
}
