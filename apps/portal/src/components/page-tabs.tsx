import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, size, space } from '../theme/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface PageTabsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs within a page. */
export function PageTabs<Value extends string>({
  options,
  value,
  onChange,
}: PageTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.list}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text variant="strong" align="center" tone={selected ? 'brand' : 'quiet'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(colours => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1, borderColor: colours.line },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: size.control,
    marginBottom: -1,
    paddingHorizontal: space.s,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colours.fill },
}));
