import { setImmediate } from 'node:timers/promises';
import type { ImportUpdate, ImportUpdatesRequest, Instant, UpdatesOutcome } from '@portal/contract';
import { transact } from '../../db/transact';
import type { Trx } from '../../db/types';
import type { Reader } from '../../i18n/reader';
import { found, Refusal } from '../../refusal';
import type { Context } from '../../runtime/context';
import { auditAsOne } from '../audit/record';
import type { StaffCaller } from '../caller';
import { addNote, notesByCustomer } from '../customers/notes';
import { editCustomer } from '../enrolment/edit-customer';
import { bulkIdOf } from './bulk-id';
import { newNotes } from './compare';
import { namedCustomers } from './issue-pins';

async function applyUpdate(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  { customerId, changes, expected, notes = [] }: ImportUpdate,
): Promise<void> {
  await editCustomer(trx, now, staff, customerId, { ...changes, expected });
  const standing = (await notesByCustomer(trx, [customerId])).get(customerId) ?? [];
  for (const note of newNotes(notes, standing)) await addNote(trx, now, staff, customerId, note);
}

/** Each is an ordinary edit, in a transaction of its own. Sending the same ones again changes nothing more. */
export async function updateCustomers(
  { db, clock }: Context,
  staff: StaffCaller,
  { updates, run }: ImportUpdatesRequest,
  reader: Reader,
): Promise<UpdatesOutcome> {
  const customers = await namedCustomers(
    db,
    staff.scope,
    updates.map(update => update.customerId),
  );
  const bulkId = bulkIdOf(staff.id, clock.now(), run);
  const skipped: UpdatesOutcome['skipped'] = [];
  for (const update of updates) {
    try {
      await transact(db, trx => {
        auditAsOne(trx, bulkId);
        return applyUpdate(trx, clock.now(), staff, update);
      });
    } catch (error) {
      if (!(error instanceof Refusal) || error.kind === 'unavailable') throw error;
      const [problem] = error.kind === 'invalid' ? Object.values(error.details.fields ?? {}) : [];
      const message = problem
        ? reader.problem(problem)
        : reader.words.records.import.editedMeanwhile;
      const { customerId } = update;
      skipped.push({ customerId, name: found(customers.get(customerId)).name, message });
    }
    await setImmediate();
  }
  return { updated: updates.length - skipped.length, skipped };
}
