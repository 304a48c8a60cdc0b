import type { Inbox, Instant, PageQuery } from '@portal/contract';
import type { Db } from '../../db/types';
import type { Reader } from '../../wording';
import { fetchPage } from '../paging';
import { wordNotice } from './word-notice';

export async function countUnread(db: Db, ownerId: string): Promise<number> {
  const { count } = await db
    .selectFrom('notifications')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('ownerId', '=', ownerId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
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
  const unread = db
    .updateTable('notifications')
    .set({ readAt: now })
    .where('ownerId', '=', ownerId)
    .where('readAt', 'is', null);
  await (ids ? unread.where('id', 'in', ids) : unread).execute();
}
