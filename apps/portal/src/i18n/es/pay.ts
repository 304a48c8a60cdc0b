import type en from '../en/pay';

/** Model-translated. */
export default {
  transfer: { title: 'Registrar transferencia' },
  history: { title: 'Historial' },
  payment: { title: 'Pago' },
  invoice: { title: 'Factura' },
  receipt: { title: 'Recibo' },
  card: { title: 'Pagar con tarjeta', total: 'Total' },
} satisfies typeof en;
