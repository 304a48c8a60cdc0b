// Each notice is a title and a body.
export default {
  status: {
    active: ['Service active', 'Your internet service is now active.'],
    suspended: ['Service suspended', 'Your internet service has been suspended.'],
    cut_off: ['Service cut off', 'Your internet service has been cut off.'],
  },
  approved: (amount: string, claim: string) => [
    'Payment approved',
    `We received ${amount}.${claim && ` You had recorded ${claim}.`} Your receipt is ready.`,
  ],
  approved_part: (amount: string) => [
    'Payment approved',
    `Your account received ${amount} of a payment for several accounts. Your receipt is ready.`,
  ],
  receipt_replaced: (amount: string) => [
    'Receipt replaced',
    `Your ${amount} payment has a new receipt. The earlier one is no longer valid.`,
  ],
  rejected: (amount: string) => [
    'Payment rejected',
    `Your ${amount} transfer was rejected. Open it to see why.`,
  ],
  reversed: (amount: string) => [
    'Payment reversed',
    `Your ${amount} payment was reversed. Open it to see why.`,
  ],
  invoice: (number: string, amount: string, due: string) => [
    'New invoice',
    `Invoice ${number} for ${amount} is due on ${due}.`,
  ],
  invoicePartPaid: (number: string, amount: string, left: string, due: string) => [
    'New invoice',
    `Invoice ${number} for ${amount} was partly paid from your credit. ${left} is due on ${due}.`,
  ],
  invoicePaid: (number: string, amount: string) => [
    'New invoice',
    `Invoice ${number} for ${amount} was paid from your credit.`,
  ],
  invoiceVoided: (number: string, amount: string) => [
    'Invoice voided',
    `Invoice ${number} for ${amount} was voided. Anything that you paid on it is your credit.`,
  ],
  credit: (amount: string) => ['Credit added', `We credited ${amount} to your account.`],
  credit_cancelled: (amount: string) => [
    'Credit cancelled',
    `A credit of ${amount} was cancelled. Open it to see why.`,
  ],
  refund: (amount: string) => ['Refund', `We paid you back ${amount} from your credit.`],
  refund_cancelled: (amount: string) => [
    'Refund cancelled',
    `A refund of ${amount} was cancelled, and is your credit again.`,
  ],
  price: (amount: string) => ['New monthly price', `Your service now costs ${amount} a month.`],
  reminder: (amount: string, due: string) => ['Payment reminder', `${amount} is due on ${due}.`],
  balanceReminder: (amount: string, due: string) => [
    'Payment reminder',
    `You owe ${amount}. Your next payment is due on ${due}.`,
  ],
  late: (amount: string) => `${amount} is already late.`,
  overdue: (amount: string, due: string) => [
    'Payment overdue',
    `${amount} is late, since ${due}. Pay it to keep your service on.`,
  ],
  underReview: 'Your transfer is under review.',
  payToReconnect: (amount: string) => `Pay ${amount} to be reconnected.`,
  onRequest: 'This was at your request.',
  outage: {
    planned: 'Planned work',
    began: 'Outage in your area',
    updated: 'Outage update',
    starts: (time: string) => `Starts: ${time}`,
    ends: (time: string) => `Expected end: ${time}`,
    resolved: (message: string) => ['Service restored', `This is now over: ${message}`],
    called_off: (message: string) => ['Planned work cancelled', `This will not happen: ${message}`],
  },
};
