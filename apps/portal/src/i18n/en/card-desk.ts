export default {
  alerts: {
    none: 'No card alerts',
    noneHint: "A card payment that disagrees with the processor's records would appear here.",
    expected: 'Asked for',
    payment: 'Payment',
    raised: 'Raised',
    openPayment: 'Open payment',
    resolve: 'Resolve',
    resolveTitle: 'Resolve this alert',
    resolveEffect:
      "Check the processor's dashboard first. Resolving moves no money: a payment that is still processing fails, and its invoices can be paid again.",
    ownerOnly: 'Only an owner can do this. Ask one to open Card alerts.',
    noReversal:
      'Reversing the payment would not take back this amount. Issue an invoice for it, then resolve this alert.',
    reverse: 'Reverse {{amount}}',
    reported: {
      took: 'Processor took',
      chargeback: 'Taken back',
      outside_refund: 'Refunded',
      refund_unknown: 'Refund',
    },
    kind: {
      amount_mismatch: 'The processor took another amount',
      unknown_reference: 'A charge that this portal did not start',
      unconfirmed: 'No final answer from the processor',
      late_capture: 'A late or second charge',
      capture_reused: "A charge with another payment's id",
      chargeback: 'Chargeback',
      outside_refund: 'Refunded at the processor',
      refund_unknown: 'A refund with no outcome',
    },
    advice: {
      amount_mismatch:
        'The payment was not approved. Find the charge at the processor and refund it there.',
      unknown_reference: 'No customer was credited. Look the reference up at the processor.',
      unconfirmed:
        'The payment is still processing. Check at the processor whether the card was charged.',
      late_capture:
        'It was recorded as a new approved payment. What it did not pay is credit, which can be refunded.',
      capture_reused:
        'The customer has not been credited. If the processor shows this charge, resolve this alert and record the money as a card terminal payment. Tell whoever runs the server: the adapter must give each charge its own id.',
      chargeback: "The card's bank took this money back, but it still counts here.",
      outside_refund: 'This money went back to the card, but it still counts here.',
      refund_unknown:
        'It will not be sent again. Look it up at the processor, then say whether it was made.',
    },
  },
  refunds: {
    title: 'Refunds',
    send: 'Refund to card',
    sendAmount: 'Refund {{amount}}',
    sendEffect:
      "The processor sends this back to the customer's card, and it comes out of their credit. It cannot be undone.",
    record: 'Record a refund',
    recordAmount: 'Record {{amount}} refund',
    recordEffect:
      "For a refund that was already made at the processor. This sends no money: it only takes the amount out of the customer's credit.",
    most: 'At most {{amount}}',
    noCredit:
      'A refund comes out of unspent credit, and this customer has none. Void the invoice or give credit first.',
    askOwner: 'Only an owner can send a refund to the card.',
    byHand:
      'The portal cannot ask this processor for refunds. Make one there, then record it here.',
    lateReason: 'Charged twice',
    settle: 'Say what happened',
    settleTitle: 'Was this {{amount}} refund made?',
    settleEffect: "Answer from the processor's own records.",
    made: 'Yes, the card got it',
    notMade: 'No, give the credit back',
    takeBack: 'Take back',
    takeBackTitle: 'Take back this {{amount}} refund',
    takeBackEffect:
      "For a refund that was recorded by mistake. The amount becomes the customer's credit again.",
    status: {
      unknown: 'Unknown',
      pending: 'Pending',
      refunded: 'Refunded',
      recorded: 'Recorded',
      not_made: 'Not made',
    },
    outcome: {
      unknown:
        'The processor did not answer. The refund may have been made, so it will not be sent again.',
      pending: 'The processor accepted the refund, and will make it later.',
      refunded: 'The refund was made.',
      recorded: 'The refund was recorded.',
    },
    refused: 'No money moved. The processor refused the refund: {{reason}}',
  },
  standIn: {
    title: 'Try it in the sandbox',
    hint: 'Make the test processor do what a real one sometimes does. A refund of 402 minor units is refused, and one of 408 gets no answer.',
    late_charge: 'Charge the card again',
    reused_capture: 'Pay with a reused id',
    chargeback: 'Chargeback',
    refund: 'Refund at the processor',
    done: 'Done. See Card alerts on the dashboard.',
  },
  readiness: {
    checking: 'Trying the card processor…',
    retry: 'The card processor could not be tried. Try again',
    works: 'Cards work here: {{name}} answers.',
    off: '{{name}} answers. Turn this on to offer cards in this branch.',
    untested:
      '{{name}} is connected, but its adapter has no way to try the keys. Make a small payment to be sure.',
    standIn: 'Cards go to the test processor of this sandbox. No real money moves.',
    byHand: 'Refunds are made at the processor and recorded here.',
    problem: {
      no_adapter:
        'Customers cannot pay by card yet, whatever is chosen here: the server has no card processor. Whoever runs it connects one with the CARD_PROCESSOR setting.',
      no_answer:
        'Card payments will fail: {{name}} refused a test call or did not answer. Whoever runs the server should check its keys ({{detail}}).',
      currency: 'Customers are not offered cards here: {{name}} takes only {{detail}}.',
      address:
        '{{name}} needs a public https address to send payers and confirmations to, and the portal has {{detail}}. Change it under More, in the provider’s details.',
    },
  },
};
