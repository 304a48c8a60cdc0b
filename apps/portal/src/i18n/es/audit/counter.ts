import type en from '../../en/audit/counter';

/** Model-translated. */
export default {
  action: {
    payment_record: 'Registró un pago',
    payment_reverse: 'Revirtió un pago',
    export_report: 'Exportó las filas de un informe',
  },
  field: { method: 'Medio de pago', from: 'Desde', to: 'Hasta' },
  value: {
    method: {
      cash: 'Efectivo',
      transfer: 'Transferencia',
      terminal: 'Terminal de tarjetas',
      card: 'Tarjeta',
    },
  },
} satisfies typeof en;
