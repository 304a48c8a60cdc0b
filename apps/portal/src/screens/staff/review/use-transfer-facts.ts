import type { PaymentDetail } from '@portal/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Read } from '../../../components/read';
import { POLL_MS, useRead } from '../../../hooks/use-read';
import { useAppSelector } from '../../../hooks/use-store';
import type { RemotePhoto } from '../../../platform/photo/remote';
import { billingApi } from '../../../store/staff-billing-api';
import { statementsApi } from '../../../store/statements-api';
import { useTransferPhoto } from '../billing/transfer-photo';
import { useSeen } from './use-seen';

export interface TransferFacts {
  read: Read<PaymentDetail>;
  photo: RemotePhoto;
  /** True once the reviewer has had all of it, as it stands now, in front of them. */
  seen: boolean;
}

/** What is loaded ahead is read again when its turn comes: the last decision may have changed it. */
export function useTransferFacts(id: string, active: boolean): TransferFacts {
  const read = useRead(billingApi.endpoints.staffPayment, id, { pollMs: active ? POLL_MS : 0 });
  const bank = useRead(statementsApi.endpoints.evidence, id);
  const photo = useTransferPhoto(id);

  const due = useAppSelector(state => active && state.decisions.sendingId === null);
  const [activeSince, setActiveSince] = useState(Infinity);
  const readAgain = useEffectEvent(() => [read, bank].forEach(one => one.readAgain()));
  useEffect(() => {
    setActiveSince(due ? Date.now() : Infinity);
    if (due) readAgain();
  }, [due]);

  const current = [read, bank].every(one => one.error || (one.updatedAt ?? 0) >= activeSince);
  const complete = active && read.data && (photo.uri || photo.failed);
  const glanced = useSeen(complete ? JSON.stringify([read.data?.review, bank.data]) : undefined);
  return { read, photo, seen: due && glanced && current };
}
