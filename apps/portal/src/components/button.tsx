import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';
import { makeStyles, radius, size, space, useTheme } from '../theme/theme';
import { Icon, type IconName } from './icon';
import { Text, type TextTone } from './text';
import { Touchable } from './touchable';

const TONES = { primary: 'onFill', secondary: 'brand', danger: 'bad', plain: 'brand' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TONES;
  icon?: IconName;
  /** Smaller text and padding; still 44 high. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', icon, compact, busy, style, ...rest } = props;
  const styles = useStyles();
  const tone = TONES[variant];
  const colour = useTheme().colours[tone];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colour} />}
      {icon && !busy && <Icon name={icon} size={compact ? 16 : 18} tone={tone} />}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, which stack when their labels no longer fit. */
export function ButtonRow({
  buttons,
}: {
  buttons: (ButtonProps | false | null | undefined)[];
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {buttons.map((button, at) => button && <Button key={at} {...button} style={styles.shared} />)}
    </View>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  tone?: TextTone;
  /** Draws it on a round ground. */
  filled?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, onPress, tone = 'brand', filled, busy, disabled } = props;
  const styles = useStyles();
  const { colours } = useTheme();
  const backgroundColor = tone === 'brand' ? colours.brandTint : colours.page;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={styles.target}
    >
      <View style={[styles.disc, filled && { backgroundColor }]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colours[tone]} />
        ) : (
          <Icon name={icon} size={20} tone={tone} />
        )}
      </View>
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = makeStyles(colours => ({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.s,
    minHeight: size.control,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touch, gap: 6 },
  primary: { backgroundColor: colours.fill },
  secondary: { backgroundColor: colours.brandTint },
  danger: { borderWidth: 1, borderColor: colours.bad },
  plain: {},
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  shared: { flexGrow: 1, minWidth: 112, maxWidth: '100%' },
  target: { ...centred, width: size.touch, height: size.touch, borderRadius: size.touch },
  disc: { ...centred, width: 40, height: 40, borderRadius: 20 },
}));
