import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import type { PagedRead } from '../../../components/read';
import { Empty, type EmptyProps, Loaded } from '../../../components/states';

interface RowsProps<Item> {
  read: PagedRead<Item>;
  empty: EmptyProps;
  row: (item: Item) => ReactNode;
}

/** A paged list inside a card, which scrolls with its page. */
export function PagedRows<Item extends { id: string }>({
  read,
  empty,
  row,
}: RowsProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Loaded read={read}>
        {items =>
          items.length ? (
            items.map(item => <Fragment key={item.id}>{row(item)}</Fragment>)
          ) : (
            <Empty {...empty} />
          )
        }
      </Loaded>
      {read.hasMore && (
        <Button
          variant="plain"
          label={t('action.showMore')}
          busy={read.loadingMore}
          onPress={read.loadMore}
        />
      )}
    </>
  );
}
