import { addDays, dayOfMonth, dueDateInMonth, type InvoiceSummary } from '@portal/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from './format';

type Titled = Pick<InvoiceSummary, 'kind' | 'description' | 'periodStart' | 'periodEnd'>;

/** Names an invoice as people do: "January 2027", its description, or its days of service. */
export function useInvoiceTitle(): (invoice: Titled) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ kind, description, periodStart, periodEnd }) => {
    if (description) return description;
    if (!periodStart || !periodEnd)
      return t(kind === 'opening' ? 'invoice.opening' : 'invoice.extra');
    const wholeMonth =
      addDays(periodEnd, 1) === dueDateInMonth(periodStart, 1, dayOfMonth(periodStart));
    if (!wholeMonth) return `${format.day(periodStart, 'short')} – ${format.day(periodEnd)}`;
    const month = format.day(periodStart, 'month');
    return month.charAt(0).toUpperCase() + month.slice(1);
  };
}
