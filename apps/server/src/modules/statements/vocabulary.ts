import type { StatementField } from '@portal/contract';
import { wordKey } from '../../spreadsheets/cells';
import { vocabularyOf } from '../../spreadsheets/headings';

export const STATEMENT_VOCABULARY = vocabularyOf<StatementField>({
  date: `date, fecha, transaction date, fecha de operación, fecha operación, fecha de transacción,
    fecha movimiento, fecha de movimiento, booking date, posting date, posted date, post date,
    posted, txn date, trans date, entry date, fecha contable, value date, fecha valor, data, datum,
    completed date, date completed, date and time, date time, fecha y hora, f. operación,
    buchungstag, buchungsdatum, date opération, date d'opération, data operazione, data movimento,
    tanggal, dato`,
  description: `description, descripción, concepto, transaction description, narrative, narration,
    particulars, transaction details, details, detalle, detalles, glosa, movimiento, memo, text,
    remarks, observaciones, descrição, histórico, lançamento, verwendungszweck, libellé,
    omschrijving, descrizione, keterangan, tekst`,
  reference: `reference, referencia, ref, bank reference, payment reference, reference number,
    reference no, ref no, referencia 1, número de referencia, transaction reference, transaction id,
    documento, comprobante, número de operación, folio`,
  details: `details, detalle, memo, referencia 2, payer, payee, name, sender, counterparty,
    ordenante, remitente, nombre, counter party`,
  amount: `amount, importe, monto, valor, transaction amount, net amount, value, cantidad, betrag,
    montant, umsatz, bedrag, importo, montante, belopp, beløb, beløp, jumlah`,
  direction: `debit/credit, credit/debit, dr/cr, cr/dr, d/c, c/d, d/k, débito/crédito, cargo/abono,
    abono/cargo, debe/haber, soll/haben, af bij, credit debit indicator, debit credit indicator,
    direction, sign, signo, naturaleza, type, tipo, transaction type, tipo de movimiento`,
  credit: `credit, credits, credit amount, crédito, créditos, abono, abonos, deposit, deposits,
    deposit amount, depósito, depósitos, paid in, money in, haber, ingreso, ingresos, entrada, cr,
    entradas, deposit amt, depósitos y abonos, inflow, haben, kredit, entrate, accrediti`,
  debit: `debit, debits, debit amount, débito, débitos, cargo, cargos, withdrawal, withdrawals,
    withdrawal amount, retiro, retiros, paid out, money out, debe, egreso, egresos, salida, dr,
    salidas, saída, saídas, withdrawal amt, cheques y cargos, outflow, soll, debet, uscite, addebiti`,
  balance: `balance, running balance, running bal, saldo, closing balance, ledger balance,
    saldo contable, saldo disponible, available balance, solde, kontostand`,
  status: `status, state, transaction status, estado, estatus, situación, situação`,
  currency: `currency, moneda, divisa, ccy, currency code, moeda, währung, devise`,
  time: `time, hora, transaction time, hora de operación, uhrzeit, heure`,
  bankId: `fitid, bank id, unique id, transaction number, txn id, movement id, id de transacción,
    id transacción, id de operación, número de movimiento, número de transacción, id`,
});

const CARRIED_BALANCE =
  /^((opening|closing|beginning|starting|ending|previous|initial|final)balance|balance(brought|carried)?forward|balance[bc]f$|(brought|carried)forward|saldo(inicial|final|anterior|dodia|deldia))/;

/** A line that only restates the account's balance, perhaps "as of" a day. */
export function isCarriedBalance(cell: string): boolean {
  if (cell.length > 60) return false;
  const key = wordKey(cell);
  const rest = key.replace(CARRIED_BALANCE, '');
  return (
    rest !== key && /^((asof|asat|at|on|al|del|em)[a-z]{0,9})?(\d+[a-z]{0,12}\d*)?$/.test(rest)
  );
}
