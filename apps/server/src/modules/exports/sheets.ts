import type { Readable } from 'node:stream';
import type { ExportName } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import type { Db } from '../../db/types';
import { inScope, type Scope } from '../caller';
import { PAYMENT_LABEL } from '../ledger/payment-label';
import { scan } from '../scan';
import type { Column, Money } from './csv';
import { HEADINGS, WORDS } from './words';

type Write = <Row>(pages: AsyncIterable<Row[]>, columns: Column<Row>[]) => Readable;

function money(minorUnits: number, { currencyDigits }: { currencyDigits: number }): Money {
  return { minorUnits, digits: currencyDigits };
}

function customers(db: Db, scope: Scope, write: Write): Readable {
  const query = db
    .selectFrom('customers')
    .innerJoin('branches', 'branches.id', 'customers.branchId')
    .innerJoin('plans', 'plans.id', 'customers.planId')
    .select(['customers.id', 'searchText', 'code', 'customers.name', 'customers.phone'])
    .select(['legacyNumber', 'dueDay', 'serviceStatus', 'balance', 'nextBillDate'])
    .select(['branches.name as branch', 'currency', 'currencyDigits'])
    .select(['plans.name as plan', 'monthlyPrice', 'ownPrice'])
    .where(inScope(scope, 'customers.branchId'));
  return write(scan(query, { table: 'customers', by: 'searchText' }), [
    [HEADINGS.code, row => row.code],
    [HEADINGS.name, row => row.name],
    [HEADINGS.phone, row => row.phone],
    [HEADINGS.legacyNumber, row => row.legacyNumber],
    [HEADINGS.branch, row => row.branch],
    [HEADINGS.plan, row => row.plan],
    [HEADINGS.price, row => money(row.ownPrice ?? row.monthlyPrice, row)],
    [HEADINGS.dueDay, row => row.dueDay],
    [HEADINGS.status, row => WORDS[row.serviceStatus]],
    [HEADINGS.balance, row => money(row.balance, row)],
    [HEADINGS.currency, row => row.currency],
    [HEADINGS.nextBill, row => row.nextBillDate],
  ]);
}

function invoices(db: Db, scope: Scope, write: Write): Readable {
  const query = db
    .selectFrom('invoices')
    .innerJoin('branches', 'branches.id', 'invoices.branchId')
    .innerJoin('customers', 'customers.id', 'invoices.customerId')
    .selectAll('invoices')
    .select(['branches.name as branch', 'code'])
    .where(inScope(scope, 'invoices.branchId'));
  return write(scan(query, { table: 'invoices', by: 'dueDate' }), [
    [HEADINGS.invoice, row => row.number],
    [HEADINGS.code, row => row.code],
    [HEADINGS.name, row => row.customerName],
    [HEADINGS.branch, row => row.branch],
    [HEADINGS.kind, row => WORDS[row.kind]],
    [HEADINGS.description, row => row.description ?? row.planName],
    [HEADINGS.periodStart, row => row.periodStart],
    [HEADINGS.periodEnd, row => row.periodEnd],
    [HEADINGS.issuedOn, row => row.issuedOn],
    [HEADINGS.dueDate, row => row.dueDate],
    [HEADINGS.status, row => WORDS[row.status]],
    [HEADINGS.amount, row => money(row.amount, row)],
    [HEADINGS.remaining, row => money(row.remaining, row)],
    [HEADINGS.currency, row => row.currency],
    [HEADINGS.reason, row => row.voidReason],
  ]);
}

function payments(db: Db, scope: Scope, write: Write): Readable {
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
  return write(scan(query, { table: 'payments', by: 'createdAt' }), [
    [HEADINGS.recordedOn, row => branchTime(row.createdAt, row.timezone).today],
    [HEADINGS.code, row => row.code],
    [HEADINGS.name, row => row.name],
    [HEADINGS.branch, row => row.branch],
    [HEADINGS.method, row => WORDS[row.method]],
    [HEADINGS.status, row => WORDS[row.label]],
    [HEADINGS.amount, row => money(row.amount, row)],
    [HEADINGS.claimed, row => money(row.claimedAmount, row)],
    [HEADINGS.currency, row => row.currency],
    [HEADINGS.transferDate, row => row.transferDate],
    [HEADINGS.reference, row => row.bankReference ?? row.processorRef],
    [HEADINGS.approvedOn, row => row.approvedOn],
    [HEADINGS.reversedOn, row => row.reversedOn],
    [HEADINGS.receipt, row => row.number],
    [HEADINGS.reason, row => row.reversalReason ?? row.rejectionReason ?? row.adjustmentReason],
  ]);
}

export const SHEETS: Record<ExportName, typeof customers> = { customers, invoices, payments };
