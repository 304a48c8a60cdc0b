import type { Inbox, Instant, PageQuery } from '@portal/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../db/types';
import type { Reader } from '../../i18n/reader';
import { fetchPage } from '../paging';
import { wordNotice } from './word-notice';

export function unreadOf(
  db: Db,
  ownerId: string,
): SelectQueryBuilder<Tables, 'notifications', { count: number }> {
  return db
    .selectFrom('notifications')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('ownerId', '=', ownerId)
    .where('readAt', 'is', null);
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
  const { count } = await unreadOf(db, ownerId).executeTakeFirstOrThrow();
  return { ...page, unreadCount: count };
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
