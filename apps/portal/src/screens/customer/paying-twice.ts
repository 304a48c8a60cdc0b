import type { Home } from '@portal/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { onItsWay, wouldPayTwice } from './amounts';

/** What to tell a customer who is about to pay `amount` for a debt that they may have covered. */
export function usePayingTwice(home: Home, amount: number, aheadPrice = 0): string | undefined {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const [newest, ...others] = home.unsettledPayments;
  if (!newest || !wouldPayTwice(home, amount, aheadPrice)) return undefined;
  const one = newest.method === 'card' ? 'card' : 'transfer';
  const kind = others.length ? 'several' : one;
  return `${t(`twice.${kind}`, { amount: format.money(onItsWay(home), home) })} ${t('twice.result')}`;
}
