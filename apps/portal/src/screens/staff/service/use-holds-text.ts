import type { WorklistRow } from '@portal/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';

/** Words a customer's holds, and a promise that they did not keep. Empty when there is none. */
export function useHoldsText(): (row: WorklistRow) => string {
  const { t } = useTranslation('service');
  const format = useFormat();
  return ({ holds, promisedDate }) => {
    const day = promisedDate && format.day(promisedDate, 'short');
    const broken = day && !holds.includes('promise') ? [t('brokenPromise', { day })] : [];
    return [...holds.map(hold => t(`hold.${hold}`, { day })), ...broken].join(' · ');
  };
}
