export default {
  notFound: 'Not found.',
  tooMany: (minutes: number) => `Too many attempts. Try again in ${minutes} min.`,
  unreadable: 'The request could not be read. Try again.',
  tooLarge: 'The request is too large.',
  fault: 'Something went wrong on our side. Try again.',
  outages: {
    photo_missing: 'This photo is not available right now.',
    photos_unavailable: 'Photos cannot be saved or shown right now. Try again in a few minutes.',
    cannot_write: 'Nothing can be saved right now. Try again in a few minutes.',
    unavailable: 'The service is unavailable for a moment. Try again shortly.',
  },
  keyReused:
    'An earlier version of this was already saved. Check it before you send the changed one.',
  alreadyDone: 'This was already saved. Refresh to see it.',

  notSignedIn: 'Sign in to continue.',
  pinChangeRequired: 'Choose your own PIN first.',
  wrongRole: 'Your account cannot do this.',
  wrongCredentials: 'That code and PIN do not match.',
  noStaffAccess: 'No staff access',
  locked: (minutes: number) => `Too many wrong PINs. Try again in ${minutes} min.`,
  lockedOut: 'Too many wrong PINs. Ask your provider for a new PIN.',
  lockNotices: {
    locked: [
      'Wrong PINs on your account',
      'Someone typed a wrong PIN five times, so signing in was paused. If it was not you, tell your provider.',
    ],
    locked_out: [
      'Signing in is locked',
      'Someone kept typing wrong PINs for your account. Ask your provider for a new PIN.',
    ],
  },
  busy: 'Many people are signing in. Try again in a moment.',
  alreadySetUp: 'This portal is already set up. Sign in as staff.',
  setupTokenWrong:
    'This set-up link is not valid. Use the one that the server printed when it last started.',

  paused: {
    date: 'Invoices and receipts are paused until the owner confirms the date. Nothing was saved.',
    numbers:
      'Invoices and receipts are paused until the owner confirms their numbers. Nothing was saved.',
  },
  dateChanged: "The server's date has changed since you read it. Refresh, and look again.",
  numbersSettled: 'The numbers have already been confirmed.',
  numberTooFar: 'One of those numbers is a million or more past the last known one. Check it.',
};
