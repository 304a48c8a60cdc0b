import type { CustomerField, ServiceStatus } from '@portal/contract';
import { wordKey } from '../../spreadsheets/cells';
import { vocabularyOf } from '../../spreadsheets/headings';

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
});

const STATUS_WORDS = vocabularyOf<ServiceStatus>({
  active: 'active, activo, activa, enabled, connected, habilitado',
  suspended: 'suspended, suspendido, suspendida, paused, pausado',
  cut_off: 'cut off, cut, disconnected, cortado, cortada, desconectado, desconectada',
});

export function statusNamed(cell: string): ServiceStatus | undefined {
  const word = wordKey(cell);
  return (Object.keys(STATUS_WORDS) as ServiceStatus[]).find(status =>
    STATUS_WORDS[status].includes(word),
  );
}
