import type { Currency } from '@portal/contract';
import { useFormat } from '../../../i18n/format';
import { useBranches, useBranchId } from '../branch-choice';

/** Many currencies share the sign $, so a list that can mix currencies names each one. */
export function useListMoney(): (amount: number, unit: Currency) => string {
  const format = useFormat();
  const currencies = new Set(useBranches().data?.map(branch => branch.currency));
  const mixed = !useBranchId() && currencies.size > 1;
  return (amount, unit) => format.money(amount, unit) + (mixed ? ` ${unit.currency}` : '');
}
