import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/icon';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { radius, size, space } from '../../../theme/theme';

interface FigureRowProps {
  label: string;
  value: string;
  /** A total, in heavier type. */
  strong?: boolean;
  /** A part of the row above. */
  inset?: boolean;
  onPress: () => void;
}

/** One figure, which opens the records behind it. */
export function FigureRow({ label, value, strong, inset, onPress }: FigureRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={[styles.row, inset && styles.inset]}>
      <Text
        variant={strong ? 'strong' : 'detail'}
        tone={strong ? 'text' : 'quiet'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant={strong ? 'strong' : 'label'} style={styles.value}>
        {value}
      </Text>
      <Icon name="chevron-right" size={16} tone="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: space.s,
    minHeight: size.touch,
    borderRadius: radius.control,
  },
  inset: { paddingLeft: space.l },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  value: { fontVariant: ['tabular-nums'] },
});
