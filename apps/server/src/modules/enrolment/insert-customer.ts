import type { Day, Instant } from '@portal/contract';
import { randomCode } from '../../adapters/secrets';
import { newId } from '../../db/ids';
import type { CustomerRow } from '../../db/tables/core';
import { flag, type Trx } from '../../db/types';
import { searchTextOf } from '../customers/search-text';

const CODE_LENGTH = 8;

export interface CustomerDraft extends Pick<
  CustomerRow,
  'name' | 'branchId' | 'planId' | 'dueDay' | 'serviceStatus' | 'pinHash'
> {
  firstDueDate: Day;
  phone?: string | null;
  legacyNumber?: string | null;
  imported?: boolean;
  openingCredit?: number;
}

/** Stores a checked customer under a new random code. Nothing before `firstDueDate` is billed. */
export async function insertCustomer(
  trx: Trx,
  now: Instant,
  today: Day,
  draft: CustomerDraft,
): Promise<CustomerRow> {
  const {
    firstDueDate,
    phone,
    legacyNumber = null,
    imported = false,
    openingCredit = 0,
    ...fields
  } = draft;
  const code = randomCode(CODE_LENGTH);
  const row = await trx
    .insertInto('customers')
    .values({
      id: newId(),
      ...fields,
      code,
      phone: phone || null,
      legacyNumber,
      imported: flag(imported),
      searchText: searchTextOf({ name: fields.name, code, legacyNumber }),
      mustChangePin: 1,
      failedAttempts: 0,
      statusSince: today,
      remindersOn: 1,
      billFrom: firstDueDate,
      nextBillDate: fields.serviceStatus === 'cut_off' ? null : firstDueDate,
      openingCredit,
      openingUnapplied: openingCredit,
      balance: 0 - openingCredit,
      createdAt: now,
    })
    .onConflict(conflict => conflict.column('code').doNothing())
    .returningAll()
    .executeTakeFirst();
  return row ?? insertCustomer(trx, now, today, draft);
}
