import type { Customer } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Card } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { Divider } from '../../../components/layout';
import { MonthsPicker } from '../../../components/months-picker';
import { ServicePill } from '../../../components/status-pills';
import { Text } from '../../../components/text';
import { Checkbox } from '../../../components/toggles';
import { useFormat } from '../../../i18n/format';
import { useInvoiceTitle } from '../../../i18n/invoice-title';
import { useBalanceText } from '../parts/use-balance-text';
import { SplitParts } from './split-parts';
import { useReconnectionText } from './standing-words';
import type { Recording } from './use-record-payment';

interface CardProps {
  customer: Customer;
  recording: Recording;
}

/** Who is paying, and whether this puts their service back on. */
export function PayerCard({ customer, recording }: CardProps): ReactNode {
  const { t } = useTranslation('staff');
  const balanceText = useBalanceText();
  const reconnectionText = useReconnectionText();
  const { form, draft, counter } = recording;
  const { code, address, branchName, serviceStatus } = customer;
  return (
    <Card spacing="tight" title={customer.name} action={<ServicePill status={serviceStatus} />}>
      <Text variant="detail" tone="quiet">
        {[code, address, branchName].filter(Boolean).join(' · ')}
      </Text>
      <DetailRow label={t('field.balance')} value={balanceText(counter.balance, customer)} />
      {serviceStatus !== 'active' && (
        <Checkbox
          label={t('counter.reconnect')}
          detail={reconnectionText(counter)}
          {...form.field('activateService')}
          value={draft.activateService}
        />
      )}
    </Card>
  );
}

/** What the money is for: open invoices, months ahead and other customers. */
export function PurposeCard({ customer, recording }: CardProps): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const format = useFormat();
  const titleOf = useInvoiceTitle();
  const { form, draft, counter } = recording;
  const { value: unticked, onChange, error } = form.field('invoiceIds');
  const money = (amount: number): string => format.money(amount, customer);
  const over = draft.total ? draft.total - draft.split.othersTotal - draft.due : 0;
  return (
    <Card title={t('counter.purpose')}>
      {counter.openInvoices.length === 0 && <Text tone="quiet">{t('counter.nothingOwed')}</Text>}
      {counter.openInvoices.map(invoice => (
        <Checkbox
          key={invoice.id}
          label={titleOf(invoice)}
          detail={`${invoice.number} · ${t('common:invoice.due', { day: format.day(invoice.dueDate) })}`}
          trailing={<Text variant="label">{money(invoice.remaining)}</Text>}
          value={!unticked.includes(invoice.id)}
          onChange={ticked =>
            onChange(ticked ? unticked.filter(id => id !== invoice.id) : [...unticked, invoice.id])
          }
        />
      ))}
      <Banner tone="bad" message={error} />
      <MonthsPicker
        ahead={counter.monthsAhead}
        {...form.field('monthsAhead')}
        value={draft.monthsAhead}
      />
      <Divider />
      <DetailRow label={t('counter.due')} value={money(draft.due)} />
      {over !== 0 && (
        <DetailRow
          label={t(over > 0 ? 'counter.over' : 'counter.short')}
          value={money(Math.abs(over))}
          tone={over > 0 ? 'good' : 'warning'}
        />
      )}
      <SplitParts payer={customer} total={draft.total} unit={customer} {...form.field('parts')} />
    </Card>
  );
}
