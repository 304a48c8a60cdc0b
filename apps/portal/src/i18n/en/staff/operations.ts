export default {
  operations: {
    title: 'Backups and checks',
    hold: {
      clock_ahead: "Invoices and receipts are paused: the server's date has jumped ahead.",
      clock_behind: "Invoices and receipts are paused: the server's date has gone back.",
      restored:
        'Invoices and receipts are paused: a backup was restored, and their numbers need confirming.',
    },
    tellOwner: 'Tell an owner.',
    trouble: {
      failed: 'The last backup failed.',
      problems: 'The last check found problems in the records.',
      overdue: 'There has been no backup for over two days.',
    },
    lockedOut: '{{name}} is locked out after many wrong PINs.',
    lockedUntilReset:
      'Sign-in is locked after many wrong PINs. Someone may be guessing, so check who is asking, then reset the PIN.',
    resume: 'Resume billing',
    resumed: 'Billing has resumed',
    date: {
      title: "The server's date",
      server: 'It now says',
      lastRun: 'Billing last ran',
      advice:
        'If the date is wrong, have the clock mended, and billing resumes by itself. Card payments wait meanwhile, and none is lost.',
      confirm: 'The date is right',
      confirmed: 'Date confirmed',
      question: 'Is it really {{time}}?',
      effect: 'Every invoice up to that date will be issued, and customers will be told.',
    },
    numbers: {
      title: 'Last numbers issued',
      advice:
        'Invoices and receipts issued after the backup are lost here, but customers still hold them. Enter the highest number on any of them, so that none is used twice. If unsure, go higher.',
      invoice: 'Last invoice of {{branch}}',
      receipt: 'Last receipt of {{branch}}',
      known: 'The highest known is {{number}}.',
      confirm: 'Confirm numbers',
      question: 'Go on from these numbers?',
      skips_one: '{{count}} number will be recorded as lost, and never issued.',
      skips_other: '{{count}} numbers will be recorded as lost, and never issued.',
      skipsNone: 'You are confirming that no invoice or receipt was issued after the backup.',
    },
    backup: {
      title: 'Nightly backup',
      off: 'Nightly backups and checks are turned off. Make sure that whoever runs the server makes their own.',
      sandbox:
        'A test portal makes no backups. A live one backs up and checks its records every night.',
      last: 'Last good backup',
      none: 'None yet',
      next: 'Next',
      running: 'Under way',
      waits: 'When billing resumes',
      kept: 'Backups kept',
      place: 'Where it is',
      takeAway:
        'If this machine is lost, so are these backups. Have the whole folder {{folder}} copied somewhere else every day.',
      failure: 'It will be tried again in a few hours. Send this to whoever runs the server:',
      now: 'Back up and check now',
    },
    check: {
      title: 'Check of the records',
      sound: 'No problems',
      problems_one: '{{count}} problem',
      problems_other: '{{count}} problems',
      advice: 'Send these lines to whoever runs the server:',
    },
  },
};
