import type {
  InvoiceKind,
  InvoiceStatus,
  PaymentMethod,
  PaymentStatus,
  ServiceStatus,
} from '@portal/contract';
import type { Text } from '../../i18n/reader';

type Word =
  ServiceStatus | InvoiceStatus | InvoiceKind | PaymentStatus | PaymentMethod | 'reversed';

/** How an export writes each stored value. */
export const WORDS: Record<Word, Text> = {
  active: { en: 'Active', es: 'Activo' },
  suspended: { en: 'Suspended', es: 'Suspendido' },
  cut_off: { en: 'Cut off', es: 'Cortado' },
  open: { en: 'Open', es: 'Abierta' },
  paid: { en: 'Paid', es: 'Pagada' },
  void: { en: 'Void', es: 'Anulada' },
  monthly: { en: 'Monthly', es: 'Mensual' },
  service: { en: 'Service', es: 'Servicio' },
  extra: { en: 'Extra charge', es: 'Cargo adicional' },
  opening: { en: 'Opening balance', es: 'Saldo inicial' },
  pending: { en: 'Pending', es: 'Pendiente' },
  processing: { en: 'Processing', es: 'En proceso' },
  approved: { en: 'Approved', es: 'Aprobado' },
  rejected: { en: 'Rejected', es: 'Rechazado' },
  failed: { en: 'Failed', es: 'Fallido' },
  reversed: { en: 'Reversed', es: 'Revertido' },
  card: { en: 'Card', es: 'Tarjeta' },
  transfer: { en: 'Transfer', es: 'Transferencia' },
};

export const HEADINGS = {
  code: { en: 'Customer code', es: 'Código del portal' },
  name: { en: 'Name', es: 'Nombre' },
  phone: { en: 'Phone', es: 'Teléfono' },
  legacyNumber: { en: 'Old customer number', es: 'Número anterior' },
  branch: { en: 'Branch', es: 'Sucursal' },
  plan: { en: 'Plan', es: 'Plan' },
  price: { en: 'Monthly price', es: 'Precio mensual' },
  dueDay: { en: 'Due day', es: 'Día de pago' },
  status: { en: 'Status', es: 'Estado' },
  balance: { en: 'Balance', es: 'Saldo' },
  currency: { en: 'Currency', es: 'Moneda' },
  nextBill: { en: 'Next unbilled day', es: 'Próximo día por facturar' },
  invoice: { en: 'Invoice', es: 'Factura' },
  kind: { en: 'Kind', es: 'Tipo' },
  description: { en: 'Description', es: 'Descripción' },
  periodStart: { en: 'Period start', es: 'Inicio del periodo' },
  periodEnd: { en: 'Period end', es: 'Fin del periodo' },
  issuedOn: { en: 'Issued', es: 'Emitida' },
  dueDate: { en: 'Due date', es: 'Vencimiento' },
  amount: { en: 'Amount', es: 'Importe' },
  remaining: { en: 'Remaining', es: 'Pendiente' },
  reason: { en: 'Reason', es: 'Motivo' },
  recordedOn: { en: 'Recorded', es: 'Registrado' },
  method: { en: 'Method', es: 'Método' },
  claimed: { en: 'Claimed amount', es: 'Importe declarado' },
  transferDate: { en: 'Transfer date', es: 'Fecha de transferencia' },
  reference: { en: 'Reference', es: 'Referencia' },
  approvedOn: { en: 'Approved', es: 'Aprobado' },
  reversedOn: { en: 'Reversed', es: 'Revertido' },
  receipt: { en: 'Receipt', es: 'Recibo' },
} satisfies Record<string, Text>;
