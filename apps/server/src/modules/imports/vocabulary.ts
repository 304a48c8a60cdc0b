import type { CustomerField, ServiceStatus, StatusCause } from '@portal/contract';
import { wordsOf } from '../../search-terms';
import { wordKey } from '../../spreadsheets/cells';
import { type Vocabulary, vocabularyOf } from '../../spreadsheets/headings';

export const CUSTOMER_VOCABULARY = vocabularyOf<CustomerField>({
  name: `name, nombre, customer name, full name, client name, nombre completo, nombre del cliente,
    nombres y apellidos, razón social, customer, cliente, client, subscriber, abonado, titular`,
  phone: `phone, teléfono, phone number, telephone, mobile, mobile number, cell, tel, celular,
    móvil, whatsapp`,
  plan: 'plan, plan name, nombre del plan, package, paquete, tariff, tarifa, service, servicio',
  dueDay: `due day, día de pago, día de vencimiento, día de cobro, día de corte, billing day,
    payment day, pay day, day, día`,
  status: 'status, estado, service status, estado del servicio, estatus',
  legacyNumber: `old customer number, old number, número anterior, legacy number, old id, old code,
    old customer no, customer number, customer no, customer id, account number, account no, account,
    número de cliente, código de cliente, contract, contrato, código, code, id, número, number`,
  debt: `opening balance, opening debt, opening debt or credit, saldo inicial, deuda inicial, debt,
    deuda, balance, saldo, saldo pendiente, balance due, amount due, owed, owes, arrears, adeudo`,
  credit: 'opening credit, saldo a favor, credit, crédito, a favor',
  firstDueDate: `first due date, primer vencimiento, first due, next due date, próximo vencimiento,
    fecha del primer pago, próximo pago, due date, fecha de vencimiento, vencimiento`,
  debtSince: `debt since, deuda desde, debt date, debt from, opening debt date, opening balance date,
    owed since, owes since, owing since, overdue since, fecha de la deuda, fecha de deuda, debe desde`,
  branch: 'branch, sucursal, branch name, sede, office, oficina',
  code: 'customer code, código del portal, portal code',
  address: 'address, dirección, street address, service address, domicilio, street, calle',
  sector: 'sector, zone, zona, neighbourhood, neighborhood, barrio, colonia, area, área',
  idNumber: `id number, documento de identidad, national id, id no, id card, identity number, tax id,
    número de documento, documento, identificación, cédula, dni, nit, rut, ruc, rfc`,
  routerUser: `router username, usuario del router, router user, pppoe username, pppoe user, pppoe,
    usuario pppoe, radius username, username, usuario`,
  monthlyPrice: `own price, precio propio, special price, custom price, precio especial,
    monthly price, precio mensual`,
  promisedDate: `promise to pay, promesa de pago, promised date, promise date, promised,
    compromiso de pago`,
  statusCause: 'status reason, motivo del estado',
  notes: 'notes, notas, note, nota, comments, comentarios, remarks, observaciones',
});

const STATUS_WORDS = vocabularyOf<ServiceStatus>({
  active: 'active, activo, activa, enabled, connected, habilitado',
  suspended: 'suspended, suspendido, suspendida, paused, pausado',
  cut_off: 'cut off, cut, disconnected, cortado, cortada, desconectado, desconectada',
});

const CAUSE_WORDS = vocabularyOf<StatusCause>({
  unpaid: 'unpaid, impago, falta de pago, mora',
  on_request: 'on request, a petición, a solicitud',
  not_installed: 'not yet installed, not installed, sin instalar',
  left: 'left, baja, retirado',
});

function named<Value extends string>(words: Vocabulary<Value>, cell: string): Value | undefined {
  const word = wordKey(cell);
  return (Object.keys(words) as Value[]).find(value => words[value].includes(word));
}

export const statusNamed = (cell: string): ServiceStatus | undefined => named(STATUS_WORDS, cell);

export const causeNamed = (cell: string): StatusCause | undefined => named(CAUSE_WORDS, cell);

const TOTAL_WORDS = new Set(
  `total totals totales subtotal grand gran sub sum suma sumas general of de del la customers clientes
  debt deuda owed due balance saldo branch sucursal`.split(/\s+/),
);

/** "Total" and "Total debt" label a sum. "Total Fitness" is a customer. */
export function isTotalLabel(name: string): boolean {
  return wordsOf(name).every(word => TOTAL_WORDS.has(word) || /^\d+$/.test(word));
}
