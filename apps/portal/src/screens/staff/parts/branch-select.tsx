import type { Branch } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '../../../components/select';

interface BranchSelectProps {
  branches: Branch[];
  value: string | null;
  onChange: (branchId: string) => void;
  error: string | undefined;
}

/** A form's branch, out of those that take new records. */
export function BranchSelect({ branches, ...field }: BranchSelectProps): ReactNode {
  const { t } = useTranslation('staff');
  const offered = branches.filter(({ id, active }) => active || id === field.value);
  return (
    <Select
      label={t('field.branchId')}
      hint={offered.length ? undefined : t('branches.needed')}
      options={offered.map(({ id, name, currency }) => ({
        value: id,
        label: name,
        detail: currency,
      }))}
      {...field}
    />
  );
}
