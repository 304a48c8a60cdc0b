export default {
  receiptAlreadyVoid: 'This receipt is already void.',
  alreadyReversed: 'This payment was already reversed.',
  notApproved: 'Only an approved payment can be reversed or moved.',
  cardNotMoved: 'A card payment cannot be moved. Refund it, and have the right customer pay.',
  balanceChanged: (name: string, balance: string) =>
    `The balance of ${name} changed meanwhile, and is now ${balance}. Check the amount, then record it again.`,
  duplicateOf: (name: string, day: string) =>
    `This may be the same money as a payment of ${name} on ${day}.`,
  duplicateElsewhere: 'This may be the same money as a payment in another branch.',
  sharedWithOthers: 'The rest went to the other accounts that this transfer paid for.',
};
