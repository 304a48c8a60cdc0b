import type { Inbox, Instant, PageQuery } from '@portal/contract';
import { prepared } from '../../db/prepared';
import type { Db } from '../../db/types';
import type { Reader } from '../../i18n/reader';
import { fetchPage } from '../paging';
import { wordNotice } from './word-notice';

const unread = prepared((db, { ownerId }: { ownerId: string }) =>
  db
    .selectFrom('notifications')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('ownerId', '=', ownerId)
    .where('readAt', 'is', null),
);

export async function countUnread(db: Db, ownerId: string): Promise<number> {
  return (await unread(db, { ownerId }))[0]?.count ?? 0;
}

export async function readInbox(
  db: Db,
  ownerId: string,
  query: PageQuery,
  reader: Reader,
): Promise<Inbox> {
  const page = await fetchPage(
    db.selectFrom('notifications').selectAll().where('ownerId', '=', ownerId),
    { table: 'notifications', by: 'createdAt', direction: 'desc' },
    query,
    row => ({ ...row, ...wordNotice(JSON.parse(row.facts), reader) }),
  );
  return { ...page, unreadCount: await countUnread(db, ownerId) };
}

export async function markRead(
  db: Db,
  now: Instant,
  ownerId: string,
  ids: string[] | undefined,
): Promise<void> {
  const marking = db
    .updateTable('notifications')
    .set({ readAt: now })
    .where('ownerId', '=', ownerId)
    .where('readAt', 'is', null);
  await (ids ? marking.where('id', 'in', ids) : marking).execute();
}
