import type { Readable } from 'node:stream';
import type { Day, ExportName, ExportQuery, Instant } from '@portal/contract';
import type { InferResult } from 'kysely';
import { branchTime } from '../../billing/branch-time';
import type { Db } from '../../db/types';
import type { Catalogue } from '../../i18n/catalogue';
import { inScope, type Scope } from '../caller';
import { notesByCustomer } from '../customers/notes';
import { notesCell } from '../imports/notes-cell';
import { PAYMENT_LABEL } from '../ledger/payment-label';
import { scan } from '../scan';
import { csvStream, type Money } from './csv';

interface Export extends Pick<ExportQuery, 'separator'> {
  db: Db;
  scope: Scope;
  now: Instant;
  words: Catalogue['records'];
}

function money(minorUnits: number, { currencyDigits }: { currencyDigits: number }): Money {
  return { minorUnits, digits: currencyDigits };
}

function customers({ db, scope, now, words, separator }: Export): Readable {
  const { headings, values } = words;
  const query = db
    .selectFrom('customers')
    .innerJoin('branches', 'branches.id', 'customers.branchId')
    .innerJoin('plans', 'plans.id', 'customers.planId')
    .select(['customers.id', 'searchText', 'code', 'customers.name', 'customers.phone'])
    .select(['legacyNumber', 'dueDay', 'serviceStatus', 'balance', 'nextBillDate'])
    .select(['branches.name as branch', 'currency', 'currencyDigits', 'timezone'])
    .select([
      'address',
      'sector',
      'idNumber',
      'routerUser',
      'oldestDueDate',
      'promisedDate',
      'statusCause',
    ])
    .select(['plans.name as plan', 'monthlyPrice', 'ownPrice'])
    .where(inScope(scope, 'customers.branchId'));
  async function* pages(): AsyncGenerator<(InferResult<typeof query>[0] & { notes: string })[]> {
    for await (const rows of scan(query, { table: 'customers', by: 'searchText' })) {
      const notes = await notesByCustomer(
        db,
        rows.map(row => row.id),
      );
      yield rows.map(row => ({ ...row, notes: notesCell(notes.get(row.id) ?? []) }));
    }
  }
  const ifCome = (day: Day | null, timezone: string): Day | null =>
    day && day <= branchTime(now, timezone).today ? day : null;
  return csvStream(
    pages(),
    [
      [headings.code, row => row.code],
      [headings.name, row => row.name],
      [headings.phone, row => row.phone],
      [headings.legacyNumber, row => row.legacyNumber],
      [headings.branch, row => row.branch],
      [headings.plan, row => row.plan],
      [headings.price, row => money(row.ownPrice ?? row.monthlyPrice, row)],
      [headings.dueDay, row => row.dueDay],
      [headings.status, row => values[row.serviceStatus]],
      [headings.balance, row => money(row.balance, row)],
      [headings.currency, row => row.currency],
      [headings.nextBill, row => row.nextBillDate],
      [headings.debtSince, row => ifCome(row.oldestDueDate, row.timezone)],
      [headings.promisedDate, row => row.promisedDate],
      [headings.statusCause, row => row.statusCause && values[row.statusCause]],
      [headings.ownPrice, row => row.ownPrice && money(row.ownPrice, row)],
      [headings.address, row => row.address],
      [headings.sector, row => row.sector],
      [headings.idNumber, row => row.idNumber],
      [headings.routerUser, row => row.routerUser],
      [headings.notes, row => row.notes],
    ],
    separator,
  );
}

function invoices({ db, scope, words, separator }: Export): Readable {
  const { headings, values } = words;
  const query = db
    .selectFrom('invoices')
    .innerJoin('branches', 'branches.id', 'invoices.branchId')
    .innerJoin('customers', 'customers.id', 'invoices.customerId')
    .selectAll('invoices')
    .select(['branches.name as branch', 'code'])
    .where(inScope(scope, 'invoices.branchId'));
  return csvStream(
    scan(query, { table: 'invoices', by: 'dueDate' }),
    [
      [headings.invoice, row => row.number],
      [headings.code, row => row.code],
      [headings.name, row => row.customerName],
      [headings.branch, row => row.branch],
      [headings.kind, row => values[row.kind]],
      [headings.description, row => row.description ?? row.planName],
      [headings.periodStart, row => row.periodStart],
      [headings.periodEnd, row => row.periodEnd],
      [headings.issuedOn, row => row.issuedOn],
      [headings.dueDate, row => row.dueDate],
      [headings.status, row => values[row.status]],
      [headings.amount, row => money(row.amount, row)],
      [headings.remaining, row => money(row.remaining, row)],
      [headings.currency, row => row.currency],
      [headings.reason, row => row.voidReason],
    ],
    separator,
  );
}

function payments({ db, scope, words, separator }: Export): Readable {
  const { headings, values } = words;
  const query = db
    .selectFrom('payments')
    .innerJoin('branches', 'branches.id', 'payments.branchId')
    .innerJoin('customers', 'customers.id', 'payments.customerId')
    .leftJoin('receipts', join =>
      join.onRef('receipts.paymentId', '=', 'payments.id').on('voidedAt', 'is', null),
    )
    .selectAll('payments')
    .select(PAYMENT_LABEL.as('label'))
    .select(['branches.name as branch', 'timezone', 'code', 'customers.name', 'receipts.number'])
    .where(inScope(scope, 'payments.branchId'));
  return csvStream(
    scan(query, { table: 'payments', by: 'createdAt' }),
    [
      [headings.recordedOn, row => branchTime(row.createdAt, row.timezone).today],
      [headings.code, row => row.code],
      [headings.name, row => row.name],
      [headings.branch, row => row.branch],
      [headings.method, row => values[row.method]],
      [headings.status, row => values[row.label]],
      [headings.amount, row => money(row.amount, row)],
      [headings.claimed, row => money(row.claimedAmount, row)],
      [headings.currency, row => row.currency],
      [headings.transferDate, row => row.transferDate],
      [headings.reference, row => row.bankReference ?? row.processorRef],
      [headings.approvedOn, row => row.approvedOn],
      [headings.reversedOn, row => row.reversedOn],
      [headings.receipt, row => row.number],
      [headings.reason, row => row.reversalReason ?? row.rejectionReason ?? row.adjustmentReason],
    ],
    separator,
  );
}

export const SHEETS: Record<ExportName, typeof customers> = { customers, invoices, payments };
