import type { Currency, ImportedCustomer, ImportPreview } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Card } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { Divider } from '../../../components/layout';
import { ListRow } from '../../../components/list-row';
import { Text } from '../../../components/text';
import { useFormat } from '../../../i18n/format';
import { useBalanceText } from '../parts/use-balance-text';

const CUSTOMERS_SHOWN = 3;

/** Who a file would add, with its first customers as they were read. */
export function ImportSummary({
  preview,
  customers,
  unit,
}: {
  preview: ImportPreview;
  /** The new rows, with those in doubt that staff have called new. */
  customers: ImportedCustomer[];
  unit: Currency;
}): ReactNode {
  const { t } = useTranslation(['spreadsheets', 'common']);
  const format = useFormat();
  const balanceText = useBalanceText();
  const { known, otherBranches } = preview;
  const total = (sign: number): number =>
    customers.reduce((sum, row) => sum + Math.max(0, sign * row.openingBalance), 0);
  return (
    <Card title={t('import.ready', { count: customers.length })}>
      <DetailRow label={t('import.known')} value={known ? t('number', { number: known }) : null} />
      {customers.length > 0 && (
        <>
          <DetailRow label={t('import.debt')} value={format.money(total(1), unit)} />
          <DetailRow label={t('import.credit')} value={format.money(total(-1), unit)} />
          <Divider />
        </>
      )}
      {customers.slice(0, CUSTOMERS_SHOWN).map((customer, at) => {
        const { name, serviceStatus, firstDueDate, dueDay, openingBalance } = customer;
        const due = firstDueDate
          ? t('import.firstDue', { day: format.day(firstDueDate) })
          : t('import.dueDay', { dueDay });
        return (
          <ListRow
            key={at}
            title={name}
            subtitle={`${t(`common:serviceStatus.${serviceStatus}`)} · ${due}`}
            trailing={<Text variant="label">{balanceText(openingBalance, unit)}</Text>}
          />
        );
      })}
      {otherBranches.map(({ name, rows }) => (
        <Banner
          key={name}
          tone="warning"
          message={t('import.otherBranch', { name, count: rows })}
        />
      ))}
    </Card>
  );
}
