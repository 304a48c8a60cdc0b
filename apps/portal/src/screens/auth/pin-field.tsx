import type { ReactNode } from 'react';
import { Field, type FieldProps } from '../../components/field';

/** It has no `maxLength`, which would cut a pasted `123 456` short before its space is dropped. */
export function PinField({ onChange, ...props }: FieldProps): ReactNode {
  return (
    <Field
      secret
      inputMode="numeric"
      autoComplete="current-password"
      {...props}
      onChange={text => onChange(text.replace(/[\s-]/g, ''))}
    />
  );
}
