import type { ApproveRequest, PaymentDetail } from '@portal/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/toast';
import { useAppDispatch } from '../../../hooks/use-store';
import { useFormat } from '../../../i18n/format';
import { warnBeforeLeaving } from '../../../platform/leave-warning';
import { keys } from '../../../platform/shortcuts';
import { type ApiError, isApiError } from '../../../services/http';
import { approvalSaved, approvalStarted, approvalUndone } from '../../../store/decisions';
import { billingApi } from '../../../store/staff-billing-api';
import { LEDGER_TAGS } from '../../../store/staff-requests';
import { useStaffNavigation } from '../routes';

export interface Decision {
  /** Both reject with the refusal, unless it is that someone else decided first. */
  approve: (request: ApproveRequest) => Promise<void>;
  reject: (reason: string) => Promise<void>;
  /** Moves on at once, and sends the approval when the key proves not to have begun a sentence. */
  approveByKey: (request: ApproveRequest) => void;
  busy: boolean;
  /** The server's word on who decided first. */
  overtaken: string | undefined;
}

/** Lets the next transfer reach the screen before anything else is drawn. */
function afterNextFrame(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work));
}

export function useDecision(
  transfer: PaymentDetail,
  onDecided: () => void,
  onReturn: () => void,
): Decision {
  const { id } = transfer;
  const { t } = useTranslation('staff');
  const format = useFormat();
  const navigation = useStaffNavigation();
  const [busy, setBusy] = useState(false);
  const [overtaken, setOvertaken] = useState<string>();
  const dispatch = useAppDispatch();
  const sending = useRef(false);

  // Not through hooks: an approval by key outlives the desk that made it.
  const { approveTransfer, rejectTransfer } = billingApi.endpoints;
  const approve = (request: ApproveRequest): Promise<PaymentDetail> =>
    dispatch(approveTransfer.initiate({ id, ...request }, { track: false })).unwrap();
  const reject = (reason: string): Promise<PaymentDetail> =>
    dispatch(rejectTransfer.initiate({ id, reason }, { track: false })).unwrap();

  const refreshLedger = (): void => void dispatch(billingApi.util.invalidateTags([...LEDGER_TAGS]));
  const factsOf = (payment: PaymentDetail): { name: string | undefined; amount: string } => ({
    name: payment.customerName,
    amount: format.money(payment.amount, payment),
  });
  function announce(payment: PaymentDetail): void {
    if (payment.status === 'approved') showToast(t('review.approved', factsOf(payment)));
    else showToast(t('review.rejected', factsOf(payment)), 'quiet');
    refreshLedger();
  }

  async function decide(send: () => Promise<PaymentDetail>): Promise<void> {
    if (sending.current) return;
    sending.current = true;
    setBusy(true);
    try {
      const payment = await send();
      onDecided();
      afterNextFrame(() => announce(payment));
    } catch (error) {
      refreshLedger();
      if (!isApiError(error) || error.code !== 'already_decided') throw error;
      setOvertaken(error.message);
    } finally {
      sending.current = false;
      setBusy(false);
    }
  }

  async function approveByKey(request: ApproveRequest): Promise<void> {
    const stopWarning = warnBeforeLeaving();
    dispatch(approvalStarted(id));
    onDecided();
    try {
      if (await keys.stoodAlone()) {
        announce(await approve(request));
        dispatch(approvalSaved());
      } else {
        dispatch(approvalUndone({ id }));
        onReturn();
        showToast(t('review.typing', factsOf(transfer)), 'quiet');
      }
    } catch (error) {
      const { status, message } = error as ApiError;
      const why = status === 0 ? t('review.noReply') : message;
      dispatch(approvalUndone({ id, failure: t('review.failed', { ...factsOf(transfer), why }) }));
      if (!navigation.isFocused()) showToast(t('review.failedBriefly', factsOf(transfer)), 'bad');
      refreshLedger();
    } finally {
      stopWarning();
    }
  }

  return {
    approve: request => decide(() => approve(request)),
    reject: reason => decide(() => reject(reason)),
    approveByKey: request => void approveByKey(request),
    busy,
    overtaken,
  };
}
