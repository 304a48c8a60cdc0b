export default {
  see: 'See the payment',
  withBank: 'Your card is with the bank, so this payment can no longer be cancelled.',
  started: 'Your {{amount}} card payment is still processing. Wait for it before paying again.',
  outdated:
    'Its invoices were paid or voided in another way, so we cancelled it. Nothing was charged.',
  tooLate: 'Your card had been charged before the cancellation reached the processor.',
  credit: 'Your credit',
  covered: 'Your credit covers this',
  nothing: 'There is nothing to pay.',
  refund: {
    made: '{{amount}} was refunded to your card on {{day}}. Your bank may take some days to show it.',
    underWay: 'A refund of {{amount}} to your card is under way.',
  },
  payer: {
    title: 'Your details',
    why: 'The card processor asks for this. It is used only for your card payments.',
    add: 'Add your details',
    change: 'Change your details',
    save: 'Save',
    name: 'Name',
    email: 'E-mail',
    phone: 'Phone',
    idNumber: 'ID number',
  },
};
