import type { Home } from '@portal/contract';
import { useAppSelector } from './use-store';

/** From the last Home that was read, in this run of the app or an earlier one. */
export function useUnreadCount(): number {
  return useAppSelector(state => {
    const saved = state.savedReads?.entries.find(({ key }) => key.startsWith('home('));
    return (saved?.data as Home | undefined)?.unreadCount ?? 0;
  });
}
