import { photoStore } from '../platform/photo/store';
import { randomId } from '../platform/random-id';
import {
  draftChanged,
  draftEdited,
  type TransferDraft,
  type TransferEntries,
} from '../store/transfer-draft';
import { useAppDispatch, useAppSelector } from './use-store';

export function newDraft(customerId: string, entries: TransferEntries): TransferDraft {
  return { customerId, entries, idempotencyKey: randomId(), sent: false, rejection: null };
}

interface DraftHandle {
  saved: TransferDraft | null;
  replace: (draft: TransferDraft | null) => void;
  edit: (start: TransferDraft, changes: Partial<TransferEntries>) => void;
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
    edit: (start, changes) => apply(draftEdited({ start, changes })),
  };
}
