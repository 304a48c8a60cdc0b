import type { Currency } from '@portal/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';

/** Words a balance, which is credit when it is below zero. */
export function useBalanceText(): (balance: number, unit: Currency) => string {
  const { t } = useTranslation('staff');
  const format = useFormat();
  return (balance, unit) =>
    balance < 0
      ? t('inCredit', { amount: format.money(-balance, unit) })
      : format.money(balance, unit);
}
