import type { PaymentStatus } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Choice } from '../../../components/choice';
import { Sheet } from '../../../components/sheet';

export const STATUSES: PaymentStatus[] = [
  'pending',
  'processing',
  'approved',
  'rejected',
  'failed',
];

interface StatusFilterProps {
  value: PaymentStatus | undefined;
  onChange: (status: PaymentStatus | undefined) => void;
}

export function StatusFilter({ value, onChange }: StatusFilterProps): ReactNode {
  const { t } = useTranslation(['pay', 'common']);
  const [open, setOpen] = useState(false);
  const options = [
    { value: 'all' as const, label: t('history.all') },
    ...STATUSES.map(status => ({ value: status, label: t(`common:paymentStatus.${status}`) })),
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
        <Choice<PaymentStatus | 'all'>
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
