import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '../theme/theme';
import { FieldFrame, type FrameProps, useControlStyles } from './field-frame';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> extends FrameProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One of a few options, as ticked cards. */
export function Choice<Value extends string | number>(props: ChoiceProps<Value>): ReactNode {
  const { options, value, onChange, label, hideLabel, hint, error } = props;
  const control = useControlStyles();
  const styles = useStyles();
  return (
    <FieldFrame {...{ label, hideLabel, hint, error }}>
      <Column role="radiogroup" aria-label={label} gap={space.s}>
        {options.map(option => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[control.box, chosen && styles.chosen]}
            >
              {option.icon && <Icon name={option.icon} tone={chosen ? 'brand' : 'quiet'} />}
              <View style={styles.words}>
                <Text variant={chosen ? 'strong' : 'body'}>{option.label}</Text>
                {option.detail ? (
                  <Text variant="caption" tone="quiet">
                    {option.detail}
                  </Text>
                ) : null}
              </View>
              {chosen && <Icon name="check" tone="brand" />}
            </Touchable>
          );
        })}
      </Column>
    </FieldFrame>
  );
}

const useStyles = makeStyles(colours => ({
  chosen: { borderColor: colours.fill, backgroundColor: colours.brandTint },
  words: { flex: 1, minWidth: 0, paddingVertical: space.s },
}));
