import type { Currency, StatementPreview } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Card } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { useFormat } from '../../../i18n/format';
import { DepositLine } from './deposit-line';

/** What a statement holds, with its first deposits as they were read. */
export function StatementSummary({
  preview,
  unit,
}: {
  preview: StatementPreview;
  unit: Currency;
}): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const format = useFormat();
  const { deposits, total, known, otherLines, lookalikes, firstDay, lastDay, sample } = preview;
  const counted = (number: number): string | null => (number ? t('number', { number }) : null);
  return (
    <Card title={t('upload.deposits', { count: deposits })}>
      <DetailRow
        label={t('upload.period')}
        value={firstDay && lastDay && `${format.day(firstDay)} – ${format.day(lastDay)}`}
      />
      <DetailRow label={t('upload.total')} value={format.money(total, unit)} />
      <DetailRow label={t('upload.known')} value={counted(known)} />
      <DetailRow label={t('upload.otherLines')} value={counted(otherLines)} />
      {lookalikes > 0 && (
        <Banner tone="warning" message={t('upload.lookalikes', { count: lookalikes })} />
      )}
      {sample.map(line => (
        <DepositLine key={line.row} deposit={line} unit={unit} />
      ))}
    </Card>
  );
}
