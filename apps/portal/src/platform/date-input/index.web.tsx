import { isDay } from '@portal/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useControlStyles } from '../../components/field-frame';
import { size, typography, useTheme } from '../../theme/theme';
import type { DateInputProps } from './types';

export function DateInput(props: DateInputProps): ReactNode {
  const { value, onChange, min, max = '9999-12-31', label, invalid } = props;
  const { scheme, colours } = useTheme();
  const control = useControlStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[control.box, invalid && control.invalid, focused && control.focused]}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        min={min}
        max={max}
        onChange={({ target }) => onChange(isDay(target.value) ? target.value : '')}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: size.control - 2,
          padding: 0,
          border: 0,
          outline: 0,
          background: 'none',
          color: colours.text,
          colorScheme: scheme,
          fontFamily: typography.body.fontFamily,
          fontSize: typography.body.fontSize,
        }}
      />
    </View>
  );
}
