export default {
  dashboard: {
    title: 'Dashboard',
    pending: 'Pending payments',
    pendingNote: 'Transfers waiting for review',
    approvals_one: '{{count}} payment approved',
    approvals_other: '{{count}} payments approved',
    overdue: 'Overdue customers',
    overdueNote: 'Unpaid {{days}} days after the due date',
    reconnect: 'To reconnect',
    reconnectNote: 'Paid up, and still suspended or cut off',
    alerts_one: '{{count}} card payment needs checking',
    alerts_other: '{{count}} card payments need checking',
  },
  start: {
    title: 'Get started',
    done: 'Done',
    branch: 'Create a branch',
    branchHint: 'Its currency, time zone and bank details',
    plan: 'Create a plan',
    planHint: 'A speed and its monthly price',
    customer: 'Add your first customer',
    customerHint: 'You get their code and one-time PIN',
    import: 'Or import your customers',
    importHint: 'From a CSV or Excel file',
  },
  collections: {
    title: "Today's collections",
    none: 'Nothing collected yet today',
    noneHint: 'Payments appear here once they are approved.',
  },
  alerts: {
    title: 'Card alerts',
    none: 'No card alerts',
    noneHint: "A card payment that disagrees with the processor's records would appear here.",
    expected: 'Asked for',
    reported: 'Processor took',
    raised: 'Raised',
    openPayment: 'Open payment',
    resolve: 'Resolve',
    resolveTitle: 'Resolve this alert',
    resolveEffect:
      "Check the processor's dashboard first, and refund there if needed. Resolving never approves or refunds: a payment that is still processing fails, and its invoices can be paid again.",
    kind: {
      amount_mismatch: 'The processor took another amount',
      unknown_reference: 'A charge that this portal did not start',
      unconfirmed: 'No final answer from the processor',
      late_capture: 'Money arrived after the payment failed',
    },
    advice: {
      amount_mismatch:
        'The payment was not approved. Find the charge at the processor and refund it there.',
      unknown_reference: 'No customer was credited. Look the reference up at the processor.',
      unconfirmed:
        'The payment is still processing. Check at the processor whether the card was charged.',
      late_capture:
        'It was recorded as a new approved payment. Check whether the customer paid twice.',
    },
  },
};
