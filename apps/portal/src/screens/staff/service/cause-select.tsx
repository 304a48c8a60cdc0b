import { type ServiceStatus, type StatusCause, statusCause } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '../../../components/select';

/** Someone who has left is cut off, since a suspended customer is still billed. */
export function causesFor(status: ServiceStatus): StatusCause[] {
  if (status === 'active') return [];
  return statusCause.options.filter(cause => cause !== 'left' || status === 'cut_off');
}

interface CauseSelectProps {
  status: ServiceStatus;
  value: StatusCause | null | undefined;
  onChange: (cause: StatusCause) => void;
  error: string | undefined;
}

/** Asks why a service is off. It draws nothing for an active one. */
export function CauseSelect({ status, ...field }: CauseSelectProps): ReactNode {
  const { t } = useTranslation('service');
  if (status === 'active') return null;
  return (
    <Select
      label={t('status.cause')}
      options={causesFor(status).map(value => ({
        value,
        label: t(`cause.${value}`),
        detail: t(`causeHint.${value}`),
      }))}
      {...field}
    />
  );
}
