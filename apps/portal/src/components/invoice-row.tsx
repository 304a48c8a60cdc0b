import { type Currency, invoiceLabel, type InvoiceSummary } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/format';
import { useInvoiceTitle } from '../i18n/invoice-title';
import { ListRow, type ListRowProps } from './list-row';
import { InvoicePill } from './status-pills';

interface InvoiceRowProps extends Pick<ListRowProps, 'onPress' | 'action'> {
  invoice: InvoiceSummary & Currency;
}

export function InvoiceRow({ invoice, ...row }: InvoiceRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const titleOf = useInvoiceTitle();
  const amount =
    invoiceLabel(invoice) === 'partPaid'
      ? t('invoice.remaining', { amount: format.money(invoice.remaining, invoice) })
      : format.money(invoice.amount, invoice);
  const day = format.day(invoice.dueDate).replace(/ /g, '\u00a0');
  const due = t('invoice.due', { day });
  return (
    <ListRow
      icon="file-text"
      title={titleOf(invoice)}
      subtitle={`${amount} · ${due}`}
      trailing={<InvoicePill invoice={invoice} />}
      {...row}
    />
  );
}
