import type { PaymentLabel } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Choice } from '../../../components/choice';
import { Sheet } from '../../../components/sheet';

export const LABELS: PaymentLabel[] = [
  'pending',
  'processing',
  'approved',
  'rejected',
  'failed',
  'cancelled',
  'reversed',
];

interface StatusFilterProps {
  value: PaymentLabel | undefined;
  onChange: (status: PaymentLabel | undefined) => void;
}

export function StatusFilter({ value, onChange }: StatusFilterProps): ReactNode {
  const { t } = useTranslation(['pay', 'common']);
  const [open, setOpen] = useState(false);
  const options = [
    { value: 'all' as const, label: t('history.all') },
    ...LABELS.map(status => ({ value: status, label: t(`common:paymentStatus.${status}`) })),
  ];
  return (
    <>
      <Button
        compact
        icon="filter"
        variant={value ? 'primary' : 'secondary'}
        label={value ? t(`common:paymentStatus.${value}`) : t('history.filter')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('history.filterTitle')} onClose={() => setOpen(false)}>
        <Choice<PaymentLabel | 'all'>
          hideLabel
          label={t('history.filterTitle')}
          options={options}
          value={value ?? 'all'}
          onChange={choice => {
            setOpen(false);
            onChange(choice === 'all' ? undefined : choice);
          }}
        />
      </Sheet>
    </>
  );
}
