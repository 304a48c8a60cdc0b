import type { CustomerNote, Day, Instant, Page, PageQuery } from '@portal/contract';
import type { SelectQueryBuilder } from 'kysely';
import { branchTime } from '../../billing/branch-time';
import { newId } from '../../db/ids';
import { insertMany } from '../../db/insert-many';
import type { Db, Tables, Trx } from '../../db/types';
import { found } from '../../refusal';
import { audit } from '../audit/record';
import { branchOf } from '../branches/queries';
import type { Scope, StaffCaller } from '../caller';
import { fetchPage } from '../paging';
import { lockCustomer } from './lock';
import { customerRow } from './row';

export type DatedText = Pick<CustomerNote, 'day' | 'text'>;

function notesOf(
  db: Db,
  customerId: string,
): SelectQueryBuilder<Tables, 'customer_notes' | 'staff', CustomerNote> {
  return db
    .selectFrom('customer_notes')
    .innerJoin('staff', 'staff.id', 'authorId')
    .select(['customer_notes.id', 'day', 'text', 'createdAt', 'displayName as authorName'])
    .where('customerId', '=', customerId)
    .where('removedAt', 'is', null);
}

export async function listNotes(
  db: Db,
  scope: Scope,
  customerId: string,
  query: PageQuery,
): Promise<Page<CustomerNote>> {
  await customerRow(db, scope, customerId);
  const order = { table: 'customer_notes', by: 'day', direction: 'desc' } as const;
  return fetchPage(notesOf(db, customerId), order, query, note => note);
}

/** The standing notes of customers whom the caller may see, oldest first, by customer. */
export async function notesByCustomer(db: Db, ids: string[]): Promise<Map<string, DatedText[]>> {
  const notes = new Map<string, DatedText[]>();
  if (ids.length === 0) return notes;
  const rows = await db
    .selectFrom('customer_notes')
    .select(['customerId', 'day', 'text'])
    .where('customerId', 'in', ids)
    .where('removedAt', 'is', null)
    .orderBy('day')
    .orderBy('id')
    .execute();
  for (const { customerId, ...note } of rows)
    notes.set(customerId, [...(notes.get(customerId) ?? []), note]);
  return notes;
}

/** Gives the new notes' ids. */
export async function insertNotes(
  trx: Trx,
  now: Instant,
  { authorId, customerId, today }: { authorId: string; customerId: string; today: Day },
  notes: { text: string; day?: Day }[],
): Promise<string[]> {
  const rows = notes.map(({ text, day = today }) => {
    return { id: newId(), customerId, day, text, authorId, createdAt: now };
  });
  await insertMany(trx, 'customer_notes', rows);
  return rows.map(row => row.id);
}

export async function addNote(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  customerId: string,
  note: { text: string; day?: Day },
): Promise<CustomerNote> {
  const customer = await lockCustomer(trx, customerId, staff.scope);
  const { today } = branchTime(now, (await branchOf(trx, customer)).timezone);
  const ids = await insertNotes(trx, now, { authorId: staff.id, customerId, today }, [note]);
  const after = { note: note.text };
  await audit(trx, now, {
    actorId: staff.id,
    action: 'customer.note',
    entityId: customerId,
    after,
  });
  return notesOf(trx, customerId).where('customer_notes.id', 'in', ids).executeTakeFirstOrThrow();
}

/** The note is hidden, and the audit log keeps its text. Removing it twice changes nothing. */
export async function removeNote(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  id: string,
): Promise<void> {
  const note = trx.selectFrom('customer_notes').selectAll().where('id', '=', id);
  const { customerId } = found(await note.executeTakeFirst());
  await lockCustomer(trx, customerId, staff.scope);
  const { text, removedAt } = await note.executeTakeFirstOrThrow();
  if (removedAt) return;
  await trx.updateTable('customer_notes').set({ removedAt: now }).where('id', '=', id).execute();
  await audit(trx, now, {
    actorId: staff.id,
    action: 'customer.remove_note',
    entityId: customerId,
    after: { note: text },
  });
}
