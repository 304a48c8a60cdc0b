import type { Counter } from '@portal/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';

export interface Warning {
  /** The payment that it is about. */
  id: string;
  message: string;
}

/** The payments that may be the same money as the one about to be recorded. */
export function useWarnings(counter: Counter | undefined): Warning[] {
  const { t } = useTranslation(['staff', 'common']);
  const format = useFormat();
  const payments = counter ? [...counter.unsettled, ...counter.approvedToday] : [];
  return payments.map(payment => ({
    id: payment.id,
    message: t(`counter.warning.${payment.status as 'pending' | 'processing' | 'approved'}`, {
      amount: format.money(payment.amount, payment),
      method: t(`common:method.${payment.method}`),
      time: format.dateTime(payment.createdAt),
    }),
  }));
}

export function useReconnectionText(): (counter: Counter) => string {
  const { t } = useTranslation('staff');
  const format = useFormat();
  return ({ reconnection }) => {
    const last = reconnection.charges.at(-1);
    if (!last) return t('counter.reconnectFree');
    const amount = format.money(reconnection.total, reconnection);
    return t('counter.reconnectBills', { amount, day: format.day(last.periodEnd) });
  };
}
