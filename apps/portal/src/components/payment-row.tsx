import type { Currency, PaymentSummary } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/format';
import { ListRow, type ListRowProps } from './list-row';
import { PaymentPill } from './status-pills';

interface PaymentRowProps extends Pick<ListRowProps, 'onPress' | 'action'> {
  payment: Currency & Pick<PaymentSummary, 'amount' | 'method' | 'label' | 'createdOn'>;
  /** Leads the second line, such as the customer's name in a staff list. */
  note?: string;
}

const METHOD_ICONS = {
  card: 'credit-card',
  terminal: 'credit-card',
  transfer: 'repeat',
  cash: 'dollar-sign',
} as const;

export function PaymentRow({ payment, note, ...row }: PaymentRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    note,
    t(`method.${payment.method}`),
    format.day(payment.createdOn).replace(/ /g, '\u00a0'),
  ];
  return (
    <ListRow
      icon={METHOD_ICONS[payment.method]}
      title={format.money(payment.amount, payment)}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={<PaymentPill payment={payment} />}
      {...row}
    />
  );
}
