import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/theme';
import { Text, type TextTone } from './text';

interface DetailRowProps {
  label: string;
  /** A row with neither a value nor children is not drawn. */
  value?: string | null;
  tone?: TextTone;
  /** Follows the value: a pill, a thumbnail or a copy button. */
  children?: ReactNode;
}

export function DetailRow({ label, value, tone, children }: DetailRowProps): ReactNode {
  if (!value && !children) return null;
  return (
    <View style={styles.row}>
      <Text variant="detail" tone="quiet" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        {value ? (
          <Text selectable variant="label" tone={tone} align="right" style={styles.text}>
            {value}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  label: { maxWidth: '55%' },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  text: { flexShrink: 1, minWidth: 0 },
});
