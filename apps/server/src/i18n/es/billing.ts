import type en from '../en/billing';

export default {
  invoiceAlreadyVoid: 'Esta factura ya está anulada.',
  alreadyRefunded:
    'Parte de este dinero fue reembolsada, así que no se puede retirar. Emite una factura por lo que debe el cliente, o cancela el reembolso si nunca se entregó.',
  alreadyCancelled: 'Esto ya estaba cancelado.',
  notGivenCredit: 'Solo se puede cancelar un abono dado o un saldo inicial.',
  cardRefund: 'Un reembolso a una tarjeta no se puede cancelar aquí.',
} satisfies typeof en;
