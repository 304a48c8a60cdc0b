import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { useFormat } from '../../../i18n/format';
import { makeStyles, space } from '../../../theme/theme';

interface CountTabsProps<Value> {
  options: readonly { value: Value; label: string; count: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs of equal width. Each count stands over its label, so that a phone fits one row. */
export function CountTabs<Value extends string>(props: CountTabsProps<Value>): ReactNode {
  const styles = useStyles();
  const { locale } = useFormat();
  return (
    <View role="tablist" style={styles.list}>
      {props.options.map(({ value, label, count }) => {
        const selected = value === props.value;
        const look = { align: 'center', tone: selected ? 'brand' : 'quiet' } as const;
        const number = count.toLocaleString(locale);
        return (
          <Touchable
            key={value}
            role="tab"
            aria-label={`${label} (${number})`}
            aria-selected={selected}
            onPress={() => props.onChange(value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text variant="heading" {...look}>
              {number}
            </Text>
            <Text variant="label" {...look}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(colours => ({
  list: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colours.line },
  tab: {
    flex: 1,
    minWidth: 0,
    marginBottom: -1,
    paddingVertical: space.s,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colours.fill },
}));
