import type en from '../en/billing';

export default {
  invoiceAlreadyVoid: 'Esta factura ya está anulada.',
  alreadyRefunded:
    'Parte de este dinero fue reembolsada. Cancela primero ese reembolso y, si el cliente se lo queda, emite una factura por él.',
  alreadyCancelled: 'Esto ya estaba cancelado.',
  notGivenCredit: 'Solo se puede cancelar un abono dado o un saldo inicial.',
  cardRefund: 'Un reembolso a una tarjeta no se puede cancelar aquí.',
} satisfies typeof en;
