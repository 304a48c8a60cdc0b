import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnounce } from '../platform/announce';
import type { Tone } from '../theme/palette';
import { radius, size, space, useTheme } from '../theme/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const ICONS: Record<Tone, IconName> = {
  brand: 'info',
  quiet: 'info',
  good: 'check-circle',
  warning: 'alert-triangle',
  bad: 'alert-circle',
};

export interface BannerProps {
  /** Nothing is drawn without it. */
  message: string | null | undefined;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole banner a button. */
  onPress?: () => void;
  /** Follows the message in a banner that is not itself a button. */
  action?: ReactNode;
}

export function Banner({ message, tone = 'brand', icon, onPress, action }: BannerProps): ReactNode {
  const style = [styles.banner, { backgroundColor: useTheme().colours[`${tone}Tint`] }];
  useAnnounce(tone === 'bad' && !onPress && message);
  if (!message) return null;
  const content = (
    <>
      <Icon name={icon ?? ICONS[tone]} size={18} tone={tone} />
      <Text variant="detail" tone={tone} style={styles.message}>
        {message}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-right" size={18} tone={tone} />
    </Touchable>
  ) : (
    <View role={tone === 'bad' ? 'alert' : 'status'} aria-live="polite" style={style}>
      {content}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s + 2,
    minHeight: size.touch,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: space.s },
});
