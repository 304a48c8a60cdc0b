import type { Home, ProofField } from '@portal/contract';
import { photoStore } from '../platform/photo/store';
import { randomId } from '../platform/random-id';
import {
  draftChanged,
  draftEdited,
  draftNoted,
  type DraftNotes,
  type TransferDraft,
  type TransferEntries,
} from '../store/transfer-draft';
import { useAppDispatch, useAppSelector } from './use-store';

export function newDraft(home: Home, entries: TransferEntries, typed: ProofField[]): TransferDraft {
  return {
    customerId: home.customer.id,
    entries,
    typed,
    knownPayments: home.recentPayments.map(payment => payment.id),
    idempotencyKey: randomId(),
    sent: false,
    rejection: null,
  };
}

interface DraftHandle {
  saved: TransferDraft | null;
  replace: (draft: TransferDraft | null) => void;
  edit: (start: TransferDraft, changes: Partial<TransferEntries>, typed?: ProofField) => void;
  note: (notes: DraftNotes) => void;
}

/** The saved transfer draft. A photo that a change leaves behind is removed from the device. */
export function useTransferDraft(): DraftHandle {
  const dispatch = useAppDispatch();
  const apply = (action: ReturnType<typeof draftChanged | typeof draftEdited>): void =>
    dispatch((_dispatch, getState) => {
      const photoId = (): string | undefined => getState().transferDraft?.entries.photo?.id;
      const before = photoId();
      dispatch(action);
      // A photo that cannot be removed now goes at sign-out.
      if (before && before !== photoId()) photoStore.discard(before).catch(() => undefined);
    });
  return {
    saved: useAppSelector(state => state.transferDraft),
    replace: draft => apply(draftChanged(draft)),
    edit: (start, changes, typed) => apply(draftEdited({ start, changes, typed })),
    note: notes => void dispatch(draftNoted(notes)),
  };
}
