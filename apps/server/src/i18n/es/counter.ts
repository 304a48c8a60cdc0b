import type en from '../en/counter';

export default {
  sentBefore:
    'Ya se recibió una versión anterior de este pago. Revisa tu historial antes de enviarlo de nuevo.',
  receiptAlreadyVoid: 'Este recibo ya está anulado.',
  alreadyReversed: 'Este pago ya se revirtió.',
  notApproved: 'Solo se puede revertir o mover un pago aprobado.',
  cardNotMoved:
    'Un pago con tarjeta no se puede mover. Reembólsalo y pide al cliente correcto que pague.',
  accountChanged: (name, balance) =>
    `La cuenta de ${name} cambió mientras tanto y su saldo ahora es ${balance}. Comprueba que este dinero no esté registrado y vuelve a intentarlo.`,
  duplicateOf: (name, day) => `Puede ser el mismo dinero que un pago de ${name} del ${day}.`,
  duplicateElsewhere: 'Puede ser el mismo dinero que un pago de otra sucursal.',
  receipt: { paidOn: 'Pagado el', reference: 'Referencia' },
  report: {
    headings: {
      day: 'Fecha',
      figure: 'Tipo',
      customer: 'Cliente',
      detail: 'Detalle',
      method: 'Medio de pago',
      staff: 'Personal',
      amount: 'Importe',
      currency: 'Moneda',
    },
    methods: {
      card: 'Tarjeta',
      transfer: 'Transferencia bancaria',
      cash: 'Efectivo',
      terminal: 'Terminal de tarjetas',
    },
    figures: {
      openingDebt: 'Deuda inicial',
      invoiced: 'Facturado',
      voided: 'Anulado',
      creditGiven: 'Crédito otorgado',
      creditCancelled: 'Crédito cancelado',
      collected: 'Cobrado',
      reversed: 'Revertido',
      refunded: 'Reembolsado',
      refundCancelled: 'Reembolso cancelado',
      closingDebt: 'Deuda final',
      takings: 'Recaudo',
      notDue: 'Sin vencer',
      upTo30: 'De 1 a 30 días de atraso',
      upTo60: 'De 31 a 60 días de atraso',
      upTo90: 'De 61 a 90 días de atraso',
      over90: 'Más de 90 días de atraso',
      creditHeld: 'Saldo a favor sin usar',
      matched: 'Conciliado',
      setAside: 'Apartado',
      unclaimed: 'Sin reclamar',
    },
  },
  sharedWithOthers: 'El resto se abonó a las otras cuentas que pagó esta transferencia.',
} satisfies typeof en;
