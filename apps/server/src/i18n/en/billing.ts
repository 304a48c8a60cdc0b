export default {
  invoiceAlreadyVoid: 'This invoice is already void.',
  alreadyRefunded:
    'Part of this money was refunded. Cancel that refund first, and issue an invoice for it if the customer keeps it.',
  alreadyCancelled: 'This was already cancelled.',
  notGivenCredit: 'Only given credit or an opening balance can be cancelled.',
  cardRefund: 'A refund to a card cannot be cancelled here.',
};
