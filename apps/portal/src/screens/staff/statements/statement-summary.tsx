import type { Currency, StatementPreview } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { Column } from '../../../components/layout';
import { Text } from '../../../components/text';
import { useFormat } from '../../../i18n/format';
import { space } from '../../../theme/theme';
import { DepositLine } from './deposit-line';

const LEFT_OUT_AT_FIRST = 5;

interface SummaryProps {
  preview: StatementPreview;
  unit: Currency;
}

/** Money in that is no deposit, each line with its reason. */
function LeftOut({ preview: { leftOut, leftOutLines }, unit }: SummaryProps): ReactNode {
  const { t } = useTranslation(['spreadsheets', 'common']);
  const format = useFormat();
  const [all, setAll] = useState(false);
  if (leftOutLines === 0) return null;
  const shown = all ? leftOut : leftOut.slice(0, LEFT_OUT_AT_FIRST);
  return (
    <Card title={t('leftOut.title', { count: leftOutLines })} gap={space.m}>
      {shown.map(({ row, reason, value, day, amount, text }) => (
        <Column key={row} gap={2}>
          <Text variant="label" tone="warning">
            {t(`leftOut.${reason}`, { row, value })}
          </Text>
          <Text variant="detail" tone="quiet">
            {[format.day(day), reason !== 'currency' && format.money(amount, unit), text]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
      ))}
      {shown.length < leftOut.length && (
        <Button
          compact
          variant="plain"
          label={t('common:action.showMore')}
          onPress={() => setAll(true)}
        />
      )}
    </Card>
  );
}

/** What a statement holds, with its first deposits as they were read. */
export function StatementSummary({ preview, unit }: SummaryProps): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const format = useFormat();
  const { deposits, total, known, otherLines, lookalikes, firstDay, lastDay, sample } = preview;
  const counted = (number: number): string | null => (number ? t('number', { number }) : null);
  return (
    <>
      <Card title={t('upload.deposits', { count: deposits })}>
        <DetailRow
          label={t('upload.period')}
          value={firstDay && lastDay && `${format.day(firstDay)} – ${format.day(lastDay)}`}
        />
        <DetailRow label={t('upload.total')} value={format.money(total, unit)} />
        <DetailRow label={t('upload.known')} value={counted(known)} />
        <DetailRow label={t('upload.otherLines')} value={counted(otherLines)} />
        {preview.proof === 'balance' && <Banner tone="good" message={t('upload.proven')} />}
        {preview.proof === 'none' && deposits > 0 && (
          <Banner tone="warning" message={t('upload.unproven')} />
        )}
        {lookalikes > 0 && (
          <Banner tone="warning" message={t('upload.lookalikes', { count: lookalikes })} />
        )}
        {sample.map(line => (
          <DepositLine key={line.row} deposit={line} unit={unit} />
        ))}
      </Card>
      <LeftOut {...{ preview, unit }} />
    </>
  );
}
