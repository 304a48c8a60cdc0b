import type { Payment } from '@portal/contract';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { PagedRead } from '../../../components/read';
import { POLL_MS, usePagedRead } from '../../../hooks/use-read';
import { useAppDispatch, useAppSelector } from '../../../hooks/use-store';
import { decided } from '../../../store/decisions';
import { billingApi } from '../../../store/staff-billing-api';
import { useBranchId } from '../branch-choice';

/** How many transfers after the open one are loaded ahead, with their photos. */
const LOOK_AHEAD = 2;

export interface ReviewQueue {
  /** The pending transfers, oldest first. */
  read: PagedRead<Payment>;
  openId: string | undefined;
  open: (id: string) => void;
  previousId: string | undefined;
  /** What follows the open transfer, going round to any that were skipped. */
  upcomingIds: string[];
  /** Takes a decided transfer off the queue and opens the next. */
  advance: (id: string) => void;
}

/**
 * The open transfer changes only when the reviewer moves on. One that someone else decides stays
 * on screen and says so, so that a key press never lands on a transfer that slid into its place.
 */
export function useReviewQueue(firstId?: string): ReviewQueue {
  const branchId = useBranchId();
  const list = usePagedRead(
    billingApi.endpoints.staffPayments,
    { status: 'pending', branchId },
    { pollMs: POLL_MS },
  );
  const dispatch = useAppDispatch();
  const decidedIds = useAppSelector(state => state.decisions.decidedIds);
  const [opened, setOpened] = useState({ id: firstId, branchId });
  const waiting = list.data?.filter(({ id }) => !decidedIds.includes(id));
  const ids = waiting?.map(({ id }) => id) ?? [];

  const keptId = opened.branchId === branchId ? opened.id : undefined;
  // A saved copy of the queue may be days old, so nothing opens by itself from it unless offline.
  const openId = keptId ?? (list.fresh || list.error ? ids[0] : undefined);
  if (openId !== opened.id || branchId !== opened.branchId) setOpened({ id: openId, branchId });

  const at = openId ? ids.indexOf(openId) : -1;
  const later = ids.slice(at + 1);
  const upcomingIds = [...later, ...ids.slice(0, Math.max(at, 0))].slice(0, LOOK_AHEAD);
  const runningOut = later.length <= LOOK_AHEAD && list.hasMore && !list.loadingMore && !list.error;
  useEffect(() => {
    if (runningOut) list.loadMore();
  });

  const following = useRef<string>(undefined);
  useEffect(() => {
    following.current = upcomingIds[0];
  });
  const open = useCallback((id: string) => setOpened(now => ({ ...now, id })), []);
  const advance = useCallback(
    (id: string) => {
      const next = following.current;
      dispatch(decided(id));
      // The reviewer may have opened another transfer while the decision was on its way.
      setOpened(now => (now.id === id ? { ...now, id: next } : now));
    },
    [dispatch],
  );

  const read = { ...list, data: waiting };
  return { read, openId, open, previousId: ids[at - 1], upcomingIds, advance };
}
