import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { makeStyles, radius, size, space, useIsCramped } from '../theme/theme';
import { FieldFrame } from './field-frame';
import { Icon, IconDisc, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
  disabled?: boolean;
}

interface ToggleRowProps extends ToggleProps {
  role: 'checkbox' | 'switch';
  leading: ReactNode;
  trailing: ReactNode;
}

function ToggleRow(props: ToggleRowProps): ReactNode {
  const { role, label, detail, value, onChange, error, disabled, leading, trailing } = props;
  const styles = useStyles();
  return (
    <FieldFrame hideLabel label={label} error={error}>
      <Touchable
        role={role}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        {leading}
        <View style={styles.words}>
          <Text variant="label">{label}</Text>
          {detail ? (
            <Text variant="caption" tone="quiet">
              {detail}
            </Text>
          ) : null}
        </View>
        {trailing}
      </Touchable>
    </FieldFrame>
  );
}

export function Checkbox({
  trailing,
  ...props
}: ToggleProps & { trailing?: ReactNode }): ReactNode {
  const box = props.value ? (
    <Icon name="check-square" size={22} tone="brand" />
  ) : (
    <Icon name="square" size={22} tone="quiet" />
  );
  return <ToggleRow {...props} role="checkbox" leading={box} trailing={trailing} />;
}

export function Switch({ icon, ...props }: ToggleProps & { icon?: IconName }): ReactNode {
  const styles = useStyles();
  const cramped = useIsCramped();
  const track = (
    <View style={[styles.track, props.value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ToggleRow
      {...props}
      role="switch"
      leading={icon && !cramped && <IconDisc name={icon} />}
      trailing={track}
    />
  );
}

const useStyles = makeStyles(colours => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.touch,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  words: { flex: 1, minWidth: 80 * PixelRatio.getFontScale(), gap: 2 },
  track: { width: 46, padding: 3, borderRadius: 14, backgroundColor: colours.quiet },
  trackOn: { alignItems: 'flex-end', backgroundColor: colours.fill },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colours.onFill },
}));
