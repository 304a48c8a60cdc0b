import type { CustomerField, StatementField, SpreadsheetPreview } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { Select } from '../../../components/select';
import { Text } from '../../../components/text';
import { space } from '../../../theme/theme';

const UNUSED = -1;

export type ColumnLabels = Partial<Record<StatementField | CustomerField, string>>;

interface ColumnsCardProps {
  preview: SpreadsheetPreview;
  /** Each field's name, in the order to show them. */
  labels: ColumnLabels;
  hint: string;
  onChange: (columns: SpreadsheetPreview['columns']) => void;
}

/** Which column each field is read from. It opens for editing when a needed one is missing. */
export function ColumnsCard({ preview, labels, hint, onChange }: ColumnsCardProps): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const { headings, columns, missingColumns } = preview;
  const [opened, setOpened] = useState(false);
  const editing = opened || missingColumns !== null;
  const options = [
    { value: UNUSED, label: t('columns.unused') },
    ...headings.map(({ heading, example }, value) => ({ value, label: heading, detail: example })),
  ];
  const unread = headings.filter(
    ({ example }, at) => example && !Object.values(columns).includes(at),
  );

  const assign = (field: string, position: number): void => {
    const others = Object.entries(columns).filter(
      ([name, at]) => name !== field && at !== position,
    );
    setOpened(true);
    onChange(Object.fromEntries(position === UNUSED ? others : [...others, [field, position]]));
  };
  const change = !editing && (
    <Button compact variant="plain" label={t('columns.change')} onPress={() => setOpened(true)} />
  );
  return (
    <Card title={t('columns.title')} action={change} gap={editing ? space.m : space.s}>
      <Text variant="detail" tone="quiet">
        {hint}
      </Text>
      <Banner tone="warning" message={missingColumns} />
      {Object.entries(labels).map(([field, label]) => {
        const position = columns[field] ?? UNUSED;
        return editing ? (
          <Select
            key={field}
            {...{ label, options }}
            value={position}
            onChange={at => assign(field, at)}
          />
        ) : (
          <DetailRow key={field} label={label} value={headings[position]?.heading} />
        );
      })}
      <DetailRow
        label={t('columns.unused')}
        tone="quiet"
        value={unread.map(({ heading }) => heading).join(', ')}
      />
    </Card>
  );
}
