import type { CustomerDetails, Day, Instant, StatusCause } from '@portal/contract';
import { randomCode } from '../../adapters/secrets';
import { newId } from '../../db/ids';
import type { CustomerRow } from '../../db/tables/customers';
import { flag, type Trx } from '../../db/types';
import { refuseTakenRouterUser } from '../customers/router-user';
import { indexCustomer, searchColumnsOf } from '../customers/search-text';
import { columnsOf } from './details';

const CODE_LENGTH = 8;

export interface CustomerDraft
  extends CustomerDetails, Pick<CustomerRow, 'serviceStatus' | 'pinHash'> {
  firstDueDate: Day;
  legacyNumber?: string | null;
  imported?: boolean;
  statusCause?: StatusCause;
}

/** Stores a checked customer under a new random code. Nothing before `firstDueDate` is billed. */
export async function insertCustomer(
  trx: Trx,
  now: Instant,
  today: Day,
  draft: CustomerDraft,
): Promise<CustomerRow> {
  const { firstDueDate, serviceStatus, pinHash, legacyNumber = null, imported = false } = draft;
  const code = randomCode(CODE_LENGTH);
  const row = await trx
    .insertInto('customers')
    .values({
      id: newId(),
      ...columnsOf(draft),
      serviceStatus,
      pinHash,
      code,
      legacyNumber,
      imported: flag(imported),
      ...searchColumnsOf({ ...draft, code }),
      mustChangePin: 1,
      failedAttempts: 0,
      statusSince: today,
      statusCause: serviceStatus === 'active' ? null : draft.statusCause,
      remindersOn: 1,
      billFrom: firstDueDate,
      nextBillDate: serviceStatus === 'cut_off' ? null : firstDueDate,
      balance: 0,
      createdAt: now,
    })
    .onConflict(conflict => conflict.column('code').doNothing())
    .returningAll()
    .executeTakeFirst()
    .catch(refuseTakenRouterUser);
  if (!row) return insertCustomer(trx, now, today, draft);
  await indexCustomer(trx, row);
  return row;
}
