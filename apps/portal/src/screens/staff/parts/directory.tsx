import { createContext, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/button';
import { useConfirm } from '../../../components/confirm';
import { Column } from '../../../components/layout';
import { Page } from '../../../components/page';
import { PagedList } from '../../../components/paged-list';
import type { PagedRead, Read } from '../../../components/read';
import { Empty, type EmptyProps } from '../../../components/states';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import { space, useIsWide } from '../../../theme/theme';
import { useStaffNavigation } from '../routes';
import { type Entry, EntryCard } from './entry-card';
import { Pane } from './pane';

/** What a form in a directory's detail tells the directory. */
export const DetailContext = createContext<{
  setDirty: (dirty: boolean) => void;
  close: () => void;
}>({ setDirty: () => undefined, close: () => undefined });

/** The id of a record that does not exist yet. */
export const NEW = 'new';

export interface DirectoryProps<Item> {
  title: string;
  read: PagedRead<Item>;
  entry: (item: Item) => Entry;
  empty: EmptyProps;
  /** Stays above the list: a search box or a picker. */
  filters?: ReactNode;
  /** Without `onPress`, it opens the detail of `NEW`. */
  add?: { label: string; onPress?: () => void };
  /** Opens a record on a page of its own, where there is no room beside the list. */
  open: (id: string) => void;
  detail?: { id: string; title: string; read?: Read<unknown>; content: ReactNode };
}

/** A list beside the open record's detail on a wide window, and one of the two on a phone. */
export function Directory<Item extends { id: string }>(props: DirectoryProps<Item>): ReactNode {
  const { title, read, entry, empty, filters, add, open, detail } = props;
  const { t } = useTranslation(['staff', 'common']);
  const navigation = useStaffNavigation();
  const confirm = useConfirm();
  const wide = useIsWide();
  const [dirty, setDirty] = useState(false);
  useDiscardGuard(dirty);

  const close = (): void => (wide ? navigation.setParams({ id: undefined }) : navigation.goBack());
  const content = detail && (
    <DetailContext key={detail.id} value={{ setDirty, close }}>
      {detail.content}
    </DetailContext>
  );
  if (detail && !wide) {
    return (
      <Page title={detail.title} read={detail.read}>
        {content}
      </Page>
    );
  }

  const mayDiscard = (): Promise<boolean> =>
    confirm({
      title: t('common:discard.title'),
      message: t('common:discard.message'),
      confirmLabel: t('common:discard.confirm'),
      cancelLabel: t('common:discard.cancel'),
      danger: true,
    });
  const select = async (id: string): Promise<void> => {
    if (!wide) return open(id);
    if (id !== detail?.id && (!dirty || (await mayDiscard()))) navigation.setParams({ id });
  };
  const adder = add && ({ icon: 'plus', onPress: () => select(NEW), ...add } as const);
  const action = adder && (wide ? <Button compact {...adder} /> : <IconButton filled {...adder} />);
  return (
    <Page {...{ title, read, action }} scroll={false} width={wide ? 'wide' : 'column'}>
      <View style={styles.split}>
        <Column style={wide ? styles.list : styles.fill}>
          {filters}
          <PagedList
            {...{ read, empty }}
            renderItem={item => (
              <EntryCard
                {...entry(item)}
                selected={item.id === detail?.id}
                onPress={() => select(item.id)}
              />
            )}
          />
        </Column>
        {wide && (
          <Pane key={detail?.id}>
            {content ??
              (read.data?.length ? (
                <Empty icon="mouse-pointer" tone="quiet" title={t('chooseFromList')} />
              ) : null)}
          </Pane>
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, minHeight: 0, flexDirection: 'row', gap: space.gutter },
  list: { width: '38%', minWidth: 290 },
  fill: { flex: 1, minWidth: 0 },
});
