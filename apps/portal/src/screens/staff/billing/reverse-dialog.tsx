import type { PaymentDetail } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/toast';
import { counterApi } from '../../../store/counter-api';
import { ReasonDialog } from '../parts/reason-dialog';

export interface CorrectionProps {
  payment: Pick<PaymentDetail, 'id' | 'method'> & Partial<Pick<PaymentDetail, 'splitId'>>;
  /** The payment's amount and customer, in words. */
  facts: { amount: string; name: string | undefined };
  onClose: () => void;
}

/** `reason` is filled in, and can be changed. */
export function ReverseDialog(props: CorrectionProps & { reason?: string }): ReactNode {
  const { payment, facts, ...dialog } = props;
  const { t } = useTranslation('staff');
  const [reverse] = counterApi.useReversePaymentMutation();
  const effects = [
    t('reverse.effect', facts),
    payment.method === 'card' && t('reverse.notARefund'),
    payment.splitId && t('reverse.onlyThisPart'),
  ];
  return (
    <ReasonDialog
      danger
      {...dialog}
      title={t('reverse.title')}
      message={effects.filter(Boolean).join(' ')}
      submitLabel={t('reverse.submit', facts)}
      send={reason =>
        reverse({ id: payment.id, reason })
          .unwrap()
          .then(() => showToast(t('reverse.done')))
      }
    />
  );
}
