import type en from '../../en/staff/billing';

/** Model-translated. */
export default {
  issue: {
    title: 'Emitir factura',
    kind: '¿Qué se factura?',
    chooseKind: 'Elige qué se factura.',
    service: 'Servicio de un periodo',
    serviceHint: 'Las facturas mensuales no volverán a cobrar estos días',
    extra: 'Cargo adicional',
    extraHint: 'Instalación, equipos u otro cobro, aparte de las facturas mensuales',
    descriptionHint: 'Opcional. El cliente la verá como nombre de la factura.',
    done: 'Factura {{number}} emitida',
  },
  invoice: {
    title: 'Factura',
    period: 'Periodo',
    issued: 'Emitida',
    download: 'Descargar factura',
    void: 'Anular factura',
    voidTitle: '¿Anular la factura {{number}}?',
    voidEffect:
      'No se puede deshacer. El dinero aplicado pasa a ser saldo a favor y los recibos siguen siendo válidos.',
    voidReason: 'Motivo de anulación',
  },
  payment: {
    title: 'Pago',
    method: 'Método',
    claimed: 'Declarado por el cliente',
    adjustment: 'Motivo del ajuste',
    reviewer: 'Revisado por',
    taker: 'Recibido por',
    rejection: 'Motivo del rechazo',
    reversal: 'Motivo de la reversión',
    credit: 'Queda como saldo a favor',
    review: 'Revisar esta transferencia',
    failure: {
      declined: 'Rechazada por el banco',
      insufficient_funds: 'Fondos insuficientes',
      card_expired: 'Tarjeta vencida',
      cancelled: 'Cancelado por el cliente',
      abandoned: 'No se completó a tiempo',
      processor_error: 'Error del procesador',
    },
  },
  receipt: {
    title: 'Recibo',
    code: 'Código de verificación',
    download: 'Descargar recibo',
    void: 'Anular recibo',
    voidTitle: '¿Anular el recibo {{number}}?',
    outcome: '¿Qué pasa con el dinero?',
    chooseOutcome: 'Elige qué pasa con el dinero.',
    replace: 'Mantener el pago',
    replaceHint: 'Se emite un recibo de reemplazo',
    reverse: 'Revertir el pago',
    reverseHint:
      'Para una transferencia devuelta o un contracargo: se reabren las facturas que pagó',
    replaced: 'Recibo anulado y reemplazado',
    reversed: 'Recibo anulado y pago revertido',
  },
} satisfies typeof en;
