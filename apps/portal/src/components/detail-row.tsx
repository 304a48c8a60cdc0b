import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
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
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
  label: { flexShrink: 1 },
  // With large text, a value that is left less room than this moves under its label.
  value: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 96 * PixelRatio.getFontScale(),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  text: { flexShrink: 1, minWidth: 0 },
});
