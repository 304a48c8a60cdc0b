import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palette';
import { radius, size, space, useIsCramped } from '../theme/theme';
import { Icon, IconDisc, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const FULL_ROW_FROM = 440;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Inside the pressable part: a pill or an amount. A pressable row without it has a chevron. */
  trailing?: ReactNode;
  /** Beside the pressable part: a button of its own. */
  action?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, icon, tone, trailing, action, onPress } = props;
  // On a phone, a pill and a button together leave the words too little room for an icon as well.
  const cramped = useIsCramped(trailing && action ? FULL_ROW_FROM : undefined);
  const content = (
    <>
      {icon && !cramped && <IconDisc name={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="quiet">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" tone="quiet" />)}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  main: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: space.m,
    minHeight: size.control,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  words: { flex: 1, minWidth: 64 * PixelRatio.getFontScale(), gap: 2 },
});
