import type { Home } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/text';
import { Checkbox } from '../../components/toggles';
import { useFormat } from '../../i18n/format';
import { useInvoiceTitle } from '../../i18n/invoice-title';

interface InvoiceTicksProps {
  home: Home;
  value: string[];
  onChange: (invoiceIds: string[]) => void;
  disabled?: boolean;
}

/** The open invoices, each with what remains on it, to tick for a payment. */
export function InvoiceTicks({ home, value, onChange, disabled }: InvoiceTicksProps): ReactNode {
  const { t } = useTranslation(['pay', 'common']);
  const format = useFormat();
  const titleOf = useInvoiceTitle();
  return (
    <View role="group" aria-label={t('ticks.title')}>
      {home.openInvoices.map(invoice => {
        const { id, amount, remaining, dueDate } = invoice;
        const facts = [
          t('common:invoice.due', { day: format.day(dueDate, 'short') }),
          remaining < amount && t('ticks.partPaid', { amount: format.money(amount, home) }),
        ];
        return (
          <Checkbox
            key={id}
            label={titleOf(invoice)}
            detail={facts.filter(Boolean).join(' · ')}
            trailing={<Text variant="label">{format.money(remaining, home)}</Text>}
            disabled={disabled}
            value={value.includes(id)}
            onChange={ticked => onChange(ticked ? [...value, id] : value.filter(one => one !== id))}
          />
        );
      })}
    </View>
  );
}
