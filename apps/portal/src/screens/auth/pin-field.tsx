import type { ReactNode } from 'react';
import { Field, type FieldProps } from '../../components/field';

export function PinField(props: FieldProps): ReactNode {
  return (
    <Field secret inputMode="numeric" maxLength={6} autoComplete="current-password" {...props} />
  );
}
