import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../components/icon';
import { ProviderMark } from '../components/provider-mark';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { makeStyles, radius, size, space } from '../theme/theme';

export interface TabLook {
  label: string;
  icon: IconName;
  /** A count of things waiting. Zero shows nothing. */
  badge?: number;
}

interface TabBarProps extends BottomTabBarProps {
  looks: Record<string, TabLook>;
  rail: boolean;
}

interface TabProps extends TabLook {
  rail: boolean;
  selected: boolean;
  onPress: () => void;
}

function Tab({ label, icon, badge, rail, selected, onPress }: TabProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = selected ? 'brand' : 'quiet';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={badge ? t('tabs.withCount', { label, count: badge }) : label}
      onPress={onPress}
      style={rail ? [styles.railTab, selected && styles.railSelected] : styles.barTab}
    >
      <Icon name={icon} size={rail ? 20 : 22} tone={tone} />
      <Text
        variant={rail ? 'label' : 'caption'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={rail && styles.railLabel}
      >
        {label}
      </Text>
      {badge ? (
        <Text
          variant="badge"
          tone="onFill"
          maxFontSizeMultiplier={1.2}
          style={[styles.badge, !rail && styles.barBadge]}
        >
          {badge > 99 ? '99+' : badge}
        </Text>
      ) : null}
    </Touchable>
  );
}

/** Bottom tabs on a phone, where a page above a tab's first one hides them; a rail when wide. */
export function TabBar({ state, navigation, insets, looks, rail }: TabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const stack = state.routes[state.index]?.state;
  if (!rail && stack && stack.routes.length > 1) return null;
  const tabs = state.routes.map((route, index) => {
    const look = looks[route.name];
    const onPress = (): void => {
      // A stack answers this event by returning to its first page.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (index !== state.index) navigation.navigate(route.name);
    };
    return (
      look && (
        <Tab key={route.key} {...look} {...{ rail, onPress }} selected={index === state.index} />
      )
    );
  });
  const edges = rail
    ? { paddingTop: insets.top, marginLeft: insets.left }
    : { paddingBottom: insets.bottom };
  return (
    <View
      role="navigation"
      aria-label={t('tabs.label')}
      style={[rail ? styles.rail : styles.bar, edges]}
    >
      {rail && (
        <View style={styles.mark}>
          <ProviderMark stacked />
        </View>
      )}
      <View role="tablist" style={rail ? styles.railTabs : styles.barTabs}>
        {tabs}
      </View>
    </View>
  );
}

const useStyles = makeStyles(colours => ({
  bar: { borderTopWidth: 1, borderColor: colours.line, backgroundColor: colours.surface },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 56 },
  barBadge: { position: 'absolute', top: 3, left: '50%', marginLeft: 4 },
  rail: {
    width: size.rail,
    borderRightWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  mark: { paddingLeft: space.gutter, paddingRight: space.m, paddingVertical: space.xl },
  railTabs: { gap: space.xs, paddingHorizontal: space.m },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.touch,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
  },
  railSelected: { backgroundColor: colours.brandTint },
  railLabel: { flex: 1 },
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 9,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: colours.fill,
  },
}));
