import type { Day } from '@portal/contract';

export interface DateInputProps {
  value: Day | '';
  /** A browser reports '' while the date is incomplete. */
  onChange(day: Day | ''): void;
  min?: Day;
  max?: Day;
  /** The accessible name. The visible label belongs to the field around it. */
  label: string;
  invalid?: boolean;
}
