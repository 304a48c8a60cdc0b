import type { InvoiceSummary } from '@portal/contract';
import type { Reader, Text } from '../../i18n/reader';

const en = {
  receipt: 'Receipt',
  invoice: 'Invoice',
  taxId: 'Tax ID',
  test: 'TEST · Made in a sandbox. No real money is involved.',
  voidMark: 'VOID',
  receiptVoided: 'This receipt was voided. It is not proof of payment.',
  invoiceVoided: 'This invoice was voided. Nothing is owed on it.',
  page: (page: number, count: number): string => `Page ${page} of ${count}`,
  received: 'Amount received',
  receiptStatus: { valid: 'Paid', voided: 'Voided' },
  invoiceStatus: { open: 'Open', paid: 'Paid', void: 'Voided' },
  customer: 'Customer',
  branch: 'Branch',
  date: 'Date',
  currency: 'Currency',
  method: 'Method',
  methods: { card: 'Card', transfer: 'Bank transfer', cash: 'Cash', terminal: 'Card terminal' },
  transferDate: 'Transfer date',
  bankReference: 'Bank reference',
  credit: 'Kept as credit',
  total: 'Total',
  code: 'Verification code',
  scan: 'Scan the QR code, or type the code at',
  issued: 'Issued',
  due: 'Due date',
  paid: 'Paid',
  remaining: 'Left to pay',
  kinds: {
    monthly: 'Internet service',
    service: 'Internet service',
    extra: 'Extra charge',
    opening: 'Opening balance',
  },
  howToPay: 'How to pay',
  payAt: (address: string): string => `Pay or record your transfer at ${address}`,
  bank: 'Bank',
  account: 'Account',
  holder: 'Account holder',
  quote: 'Reference to quote',
  phone: 'Phone',
};

const es: typeof en = {
  receipt: 'Recibo',
  invoice: 'Factura',
  taxId: 'Id. fiscal',
  test: 'TEST · Hecho en un entorno de pruebas. No hay dinero real.',
  voidMark: 'ANULADO',
  receiptVoided: 'Este recibo fue anulado. No es un comprobante de pago.',
  invoiceVoided: 'Esta factura fue anulada. No se debe nada por ella.',
  page: (page, count) => `Página ${page} de ${count}`,
  received: 'Importe recibido',
  receiptStatus: { valid: 'Pagado', voided: 'Anulado' },
  invoiceStatus: { open: 'Pendiente', paid: 'Pagada', void: 'Anulada' },
  customer: 'Cliente',
  branch: 'Sucursal',
  date: 'Fecha',
  currency: 'Moneda',
  method: 'Medio de pago',
  methods: {
    card: 'Tarjeta',
    transfer: 'Transferencia bancaria',
    cash: 'Efectivo',
    terminal: 'Terminal de tarjetas',
  },
  transferDate: 'Fecha de transferencia',
  bankReference: 'Referencia bancaria',
  credit: 'Saldo a favor',
  total: 'Total',
  code: 'Código de verificación',
  scan: 'Escanea el código QR o escribe el código en',
  issued: 'Emitida',
  due: 'Vencimiento',
  paid: 'Pagado',
  remaining: 'Por pagar',
  kinds: {
    monthly: 'Servicio de internet',
    service: 'Servicio de internet',
    extra: 'Cargo adicional',
    opening: 'Saldo inicial',
  },
  howToPay: 'Cómo pagar',
  payAt: address => `Paga o registra tu transferencia en ${address}`,
  bank: 'Banco',
  account: 'Cuenta',
  holder: 'Titular',
  quote: 'Referencia que indicar',
  phone: 'Teléfono',
};

export const WORDS: Text<typeof en> = { en, es };

type Charge = Pick<InvoiceSummary, 'kind' | 'description' | 'periodStart' | 'periodEnd'>;

/** What an invoice charges for, and a line with `detail` and its days of service. */
export function wordCharge(
  reader: Reader,
  { kind, description, periodStart, periodEnd }: Charge,
  detail: string | null,
): { title: string; note: string } {
  const period =
    periodStart && periodEnd && `${reader.day(periodStart)} – ${reader.day(periodEnd)}`;
  return {
    title: description ?? reader.say(WORDS).kinds[kind],
    note: [detail, period].filter(Boolean).join(' · '),
  };
}
