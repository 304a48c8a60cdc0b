import type { Day } from '@portal/contract';
import type { ReactNode } from 'react';
import { FieldFrame, type FrameProps } from '../../../components/field-frame';
import { DateInput } from '../../../platform/date-input';

interface DayFieldProps extends FrameProps {
  value: Day | '';
  onChange: (day: Day | '') => void;
}

export function DayField({ label, hint, error, value, onChange }: DayFieldProps): ReactNode {
  return (
    <FieldFrame {...{ label, hint, error }}>
      <DateInput {...{ label, value, onChange }} invalid={Boolean(error)} />
    </FieldFrame>
  );
}
