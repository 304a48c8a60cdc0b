import type { PaymentDetail } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/toast';
import { counterApi } from '../../../store/counter-api';
import { ReasonDialog } from '../parts/reason-dialog';

export interface CorrectionProps {
  payment: Pick<PaymentDetail, 'id' | 'method'>;
  /** The payment's amount and customer, in words. */
  facts: { amount: string; name: string | undefined };
  onClose: () => void;
}

/** `reason` is filled in, and can be changed. */
export function ReverseDialog(props: CorrectionProps & { reason?: string }): ReactNode {
  const { payment, facts, ...dialog } = props;
  const { t } = useTranslation('staff');
  const [reverse] = counterApi.useReversePaymentMutation();
  const effect = t('reverse.effect', facts);
  return (
    <ReasonDialog
      danger
      {...dialog}
      title={t('reverse.title')}
      message={payment.method === 'card' ? `${effect} ${t('reverse.notARefund')}` : effect}
      submitLabel={t('reverse.submit', facts)}
      send={reason =>
        reverse({ id: payment.id, reason })
          .unwrap()
          .then(() => showToast(t('reverse.done')))
      }
    />
  );
}
