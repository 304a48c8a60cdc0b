import type { StatementField } from '@portal/contract';
import { wordKey } from '../../spreadsheets/cells';
import { vocabularyOf } from '../../spreadsheets/headings';

export const STATEMENT_VOCABULARY = vocabularyOf<StatementField>({
  date: `date, fecha, transaction date, fecha de operación, fecha operación, fecha de transacción,
    fecha movimiento, fecha de movimiento, booking date, posting date, posted date, post date,
    posted, txn date, trans date, entry date, fecha contable, value date, fecha valor, data, datum`,
  description: `description, descripción, concepto, transaction description, narrative, narration,
    particulars, transaction details, details, detalle, detalles, glosa, movimiento, memo, text,
    remarks, observaciones, descrição`,
  reference: `reference, referencia, ref, bank reference, payment reference, reference number,
    reference no, ref no, referencia 1, número de referencia, transaction reference, transaction id,
    documento, comprobante, número de operación, folio`,
  details: `details, detalle, memo, referencia 2, payer, payee, name, sender, counterparty,
    ordenante, remitente, nombre`,
  amount: `amount, importe, monto, valor, transaction amount, net amount, value, cantidad, betrag,
    montant`,
  direction: `debit/credit, credit/debit, dr/cr, cr/dr, d/c, débito/crédito, cargo/abono,
    naturaleza, type, tipo, transaction type, tipo de movimiento`,
  credit: `credit, credits, credit amount, crédito, créditos, abono, abonos, deposit, deposits,
    deposit amount, depósito, depósitos, paid in, money in, haber, ingreso, ingresos, entrada, cr`,
  debit: `debit, debits, debit amount, débito, débitos, cargo, cargos, withdrawal, withdrawals,
    withdrawal amount, retiro, retiros, paid out, money out, debe, egreso, egresos, salida, dr`,
});

const OUTGOING = new Set([...STATEMENT_VOCABULARY.debit, 'd', 'db', 'dbit', 'out']);

/** Whether a debit-or-credit cell says that the money left the account. */
export function saysOutgoing(cell: string): boolean {
  return OUTGOING.has(wordKey(cell));
}

const CARRIED_BALANCE =
  /^((opening|closing|beginning|starting|ending|previous)balance|balance(brought|carried)?forward|saldo(inicial|final|anterior))$/;

/** A line that only restates the account's balance. */
export function isCarriedBalance(cell: string): boolean {
  return cell.length <= 30 && CARRIED_BALANCE.test(wordKey(cell));
}
