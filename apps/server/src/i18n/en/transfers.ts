export default {
  cardDecides: 'Only the card processor decides a card payment.',
  alreadyApproved: (name: string) => `${name} already approved this payment.`,
  alreadyRejected: (name: string) => `${name} already rejected this payment.`,
  tooManyPending: (count: number) =>
    `You already have ${count} transfers under review. Wait until one is reviewed.`,
  alreadyCorrected: 'This transfer was already corrected and sent again. Look in History.',
  proofGone: 'The photo is no longer on the server. Send it again.',
  readerBusy: 'The photo could not be read just now. Fill in the details yourself, or try again.',
};
