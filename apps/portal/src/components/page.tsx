import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, PixelRatio, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFieldInView, useKeyboardOpen } from '../platform/keyboard';
import { PullToRefresh } from '../platform/pull-to-refresh';
import { makeStyles, size, space, useIsWide, useTheme } from '../theme/theme';
import { IconButton } from './button';
import { Freshness } from './freshness';
import { Column, Row } from './layout';
import { PageHeader } from './page-header';
import type { Read } from './read';
import { TabsContext } from './shell';
import { Text } from './text';

const WIDTHS = { column: size.column + 2 * space.gutter, wide: size.wide, full: undefined };

export interface PageProps {
  /** The page's heading, and the browser tab's title. */
  title: string;
  subtitle?: string;
  /** For a page that draws its own level 1 heading. */
  hideTitle?: boolean;
  /** Sits opposite the title. */
  action?: ReactNode;
  /** The page's main read: adds pull to refresh, a refresh button and the offline notice. */
  read?: Read<unknown>;
  /** Stays at the bottom, above the keyboard: the page's main button. */
  footer?: ReactNode;
  width?: keyof typeof WIDTHS;
  /** False when the content scrolls by itself, as a PagedList does. */
  scroll?: boolean;
  children?: ReactNode;
}

export function RefreshButton({ read }: { read: Read<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="refresh-cw"
      tone="quiet"
      label={t('action.refresh')}
      busy={read.refreshing}
      onPress={read.refresh}
    />
  );
}

export function Page(props: PageProps): ReactNode {
  const {
    title,
    subtitle,
    hideTitle,
    action,
    read,
    footer,
    width = 'column',
    scroll = true,
  } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const colour = useTheme().colours.fill;
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { key } = useRoute();
  const first = useNavigationState(state => state.routes[0]?.key === key);
  const fieldInView = useFieldInView();
  const typing = useKeyboardOpen();
  const inTabs = useContext(TabsContext) !== null;
  const besideRail = useIsWide() && inTabs;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const back = !first && (
    <IconButton
      filled
      icon="chevron-left"
      tone="text"
      label={t('action.back')}
      onPress={navigation.goBack}
    />
  );
  const frame = [styles.frame, { maxWidth: WIDTHS[width] }];
  const content = (
    <>
      {hideTitle ? (
        besideRail && back
      ) : (
        <Row wrap gap={space.s} style={styles.titleRow}>
          {besideRail && back}
          <Column grow gap={2} style={styles.title}>
            <Text variant="title" level={1}>
              {title}
            </Text>
            {subtitle ? <Text tone="quiet">{subtitle}</Text> : null}
          </Column>
          {read && <RefreshButton read={read} />}
          {action}
        </Row>
      )}
      {read && <Freshness read={read} />}
      {props.children}
    </>
  );
  const aboveTabBar = inTabs && first && !besideRail;
  const edges = {
    paddingTop: besideRail ? insets.top + space.m : 0,
    paddingBottom: aboveTabBar || typing ? 0 : insets.bottom,
    paddingLeft: besideRail ? 0 : insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {!besideRail && <PageHeader back={back} />}
      <View role="main" style={[styles.fill, edges]}>
        {scroll ? (
          <ScrollView
            {...fieldInView}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[frame, styles.scrolled]}
            refreshControl={
              read && (
                <PullToRefresh
                  colour={colour}
                  refreshing={read.refreshing}
                  onRefresh={read.refresh}
                />
              )
            }
          >
            {content}
          </ScrollView>
        ) : (
          <View style={[frame, styles.fill]}>{content}</View>
        )}
        {footer && <View style={[frame, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(colours => ({
  page: { flex: 1, backgroundColor: colours.page },
  fill: { flex: 1, minHeight: 0 },
  frame: {
    alignSelf: 'center',
    width: '100%',
    gap: space.m + 2,
    paddingTop: space.m,
    paddingHorizontal: space.gutter,
  },
  scrolled: { flexGrow: 1, paddingBottom: space.gutter },
  // With large text, the buttons move under a title that would be left less than this.
  title: { minWidth: 120 * PixelRatio.getFontScale() },
  titleRow: { minHeight: size.touch },
  footer: { gap: space.s, paddingBottom: space.l },
}));
