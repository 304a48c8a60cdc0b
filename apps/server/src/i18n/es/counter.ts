import type en from '../en/counter';

export default {
  receiptAlreadyVoid: 'Este recibo ya está anulado.',
  alreadyReversed: 'Este pago ya se revirtió.',
  notApproved: 'Solo se puede revertir o mover un pago aprobado.',
  cardNotMoved:
    'Un pago con tarjeta no se puede mover. Reembólsalo y pide al cliente correcto que pague.',
  balanceChanged: (name, balance) =>
    `El saldo de ${name} cambió mientras tanto y ahora es ${balance}. Revisa el importe y regístralo de nuevo.`,
  duplicateOf: (name, day) => `Puede ser el mismo dinero que un pago de ${name} del ${day}.`,
  duplicateElsewhere: 'Puede ser el mismo dinero que un pago de otra sucursal.',
  sharedWithOthers: 'El resto se abonó a las otras cuentas que pagó esta transferencia.',
} satisfies typeof en;
