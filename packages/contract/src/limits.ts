/** Every limit that the app shows and the server enforces. */
export const LIMITS = {
  /** The largest single amount, in minor units. */
  amount: 999_999_999_999,
  name: 100,
  reason: 300,
  bankReference: 40,
  passwordMin: 8,
  passwordMax: 200,
  pageSize: 200,
  invoicesPerPayment: 100,
  /** The customers that one payment can be split between. */
  paymentParts: 20,
  monthsAhead: 12,
  /** A period is at most this long, and starts at most this far ahead. */
  periodMonths: 13,
  /** A transfer is at most this many times the balance. */
  transferBalanceFactor: 3,
  transferAgeDays: 60,
  pendingTransfers: 10,
  photoBytes: 5 * 1024 * 1024,
  photoPixels: 40_000_000,
  pinAttempts: 5,
  lockMinutes: 15,
} as const;

/** The billing calendar, in days relative to a due date. */
export const SCHEDULE = {
  issueDaysBefore: 10,
  overdueDaysAfter: 5,
  reminderDaysBefore: [3, 1, 0],
  /** Reminders go out from this hour, branch time. */
  reminderHour: 9,
} as const;
