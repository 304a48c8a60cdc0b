export default {
  invoiceAlreadyVoid: 'This invoice is already void.',
  alreadyRefunded:
    'Part of this money was refunded, so it cannot be taken back. Issue an invoice for what the customer owes, or cancel the refund if it was never paid out.',
  alreadyCancelled: 'This was already cancelled.',
  notGivenCredit: 'Only given credit or an opening balance can be cancelled.',
  cardRefund: 'A refund to a card cannot be cancelled here.',
};
