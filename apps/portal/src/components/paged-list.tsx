import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { PullToRefresh } from '../platform/pull-to-refresh';
import { space, useTheme } from '../theme/theme';
import { Button } from './button';
import type { PagedRead } from './read';
import { Empty, type EmptyProps, Loaded } from './states';

interface PagedListProps<Item> {
  read: PagedRead<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyProps;
  /** Scrolls away with the items. */
  header?: ReactNode;
}

/** A long list that scrolls by itself: put it in a `<Page scroll={false}>`. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactNode {
  const { read, renderItem, empty, header } = props;
  const { t } = useTranslation();
  const colour = useTheme().colours.fill;
  return (
    <View style={styles.bleed}>
      <FlatList
        data={read.data}
        extraData={renderItem}
        keyExtractor={item => item.id}
        renderItem={({ item }) => renderItem(item)}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={
          <PullToRefresh colour={colour} refreshing={read.refreshing} onRefresh={read.refresh} />
        }
        onEndReached={() => read.hasMore && !read.error && read.loadMore()}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={<Loaded read={read}>{() => <Empty {...empty} />}</Loaded>}
        ListFooterComponent={
          read.hasMore ? (
            <Button
              variant="plain"
              label={t('action.showMore')}
              busy={read.loadingMore}
              onPress={read.loadMore}
            />
          ) : null
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A scroll view clips, so it reaches into the gutter to leave room for shadows and focus rings.
  bleed: { flex: 1, marginHorizontal: -space.s },
  content: {
    flexGrow: 1,
    gap: space.s + 2,
    paddingHorizontal: space.s,
    paddingTop: space.xs,
    paddingBottom: space.gutter,
  },
  header: { gap: space.m },
});
