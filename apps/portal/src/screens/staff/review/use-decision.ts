import type { ApproveRequest, PaymentDetail } from '@portal/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/toast';
import { useAppDispatch } from '../../../hooks/use-store';
import { useFormat } from '../../../i18n/format';
import { isApiError } from '../../../services/http';
import { billingApi } from '../../../store/staff-billing-api';
import { LEDGER_TAGS } from '../../../store/staff-requests';

export interface Decision {
  /** Both reject with the refusal, unless it is that someone else decided first. */
  approve: (request: ApproveRequest) => Promise<void>;
  reject: (reason: string) => Promise<void>;
  busy: boolean;
  /** The server's word on who decided first. */
  overtaken: string | undefined;
}

/** Lets the next transfer reach the screen before anything else is drawn. */
function afterNextFrame(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work));
}

export function useDecision(id: string, onDecided: () => void): Decision {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const [approve] = billingApi.useApproveTransferMutation();
  const [reject] = billingApi.useRejectTransferMutation();
  const [busy, setBusy] = useState(false);
  const [overtaken, setOvertaken] = useState<string>();
  const dispatch = useAppDispatch();
  const refreshLedger = (): void => void dispatch(billingApi.util.invalidateTags([...LEDGER_TAGS]));
  const sending = useRef(false);

  async function decide(send: () => Promise<PaymentDetail>): Promise<void> {
    if (sending.current) return;
    sending.current = true;
    setBusy(true);
    try {
      const payment = await send();
      const facts = { name: payment.customerName, amount: format.money(payment.amount, payment) };
      onDecided();
      afterNextFrame(() => {
        if (payment.status === 'approved') showToast(t('review.approved', facts));
        else showToast(t('review.rejected', facts), 'quiet');
        refreshLedger();
      });
    } catch (error) {
      refreshLedger();
      if (!isApiError(error) || error.code !== 'already_decided') throw error;
      setOvertaken(error.message);
    } finally {
      sending.current = false;
      setBusy(false);
    }
  }

  return {
    approve: request => decide(() => approve({ id, ...request }).unwrap()),
    reject: reason => decide(() => reject({ id, reason }).unwrap()),
    busy,
    overtaken,
  };
}
