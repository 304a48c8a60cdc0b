export default {
  unavailable: 'Card payments are not available. Record a transfer instead.',
  inProgress:
    'A card payment for one of these invoices is still processing. Finish or cancel it first.',
  processorDown: 'The card processor is not answering. Try again, or record a transfer.',
  badSignature: 'The callback is not signed by the card processor.',
  onlyCardsCancel: 'Only a card payment can be cancelled.',
  alertResolved: 'This alert is already resolved.',
  notRefundable: 'Only an approved card payment that has not been reversed can be refunded.',
  refundByHand:
    'The portal cannot ask this processor for a refund. Make it at the processor, then record it here.',
  settleRefundFirst:
    'A refund of this payment has no outcome yet. Look it up at the processor, and have an owner say whether it was made.',
  refundedMeanwhile:
    'The refunds of this payment changed meanwhile. Check them before making another.',
  refundDecided: 'The outcome of this refund is already known.',
  refused: 'The card processor refused it.',
  entry: { title: 'Opening the card payment page', go: 'Continue' },
  sheet: {
    title: 'Pay by card',
    warning: 'This is a test payment. No real card is asked for and no money moves.',
    choose: 'Choose a test card',
    approve: 'Approve',
    failingHint: 'This test amount always fails, for lack of funds.',
    decline: 'Decline',
    cancel: 'Cancel',
    closed: 'This checkout is closed.',
    back: 'See the payment',
  },
};
