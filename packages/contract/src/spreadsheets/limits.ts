/** What an uploaded table may hold, and how much of a long job one call does. */
export const SPREADSHEET_LIMITS = {
  fileBytes: 10 * 1024 * 1024,
  /** An xlsx or ods file is a zip archive. This is its size once unpacked. */
  unpackedBytes: 50 * 1024 * 1024,
  columns: 100,
  statementRows: 50_000,
  customerRows: 10_000,
  /** A longer statement line is cut here. */
  lineCharacters: 400,
  problemsShown: 100,
  /** Each call works out the whole branch's matches again. This many fit in a request's 64 kB. */
  approvalsPerCall: 400,
  customersPerCall: 100,
  pinsPerCall: 25,
  slipsPerPdf: 5_000,
} as const;

/** When a transfer and a deposit count as the same money. */
export const MATCHING = {
  /** The deposit's date, against the transfer's. Banks post late more often than early. */
  daysBefore: 2,
  daysAfter: 5,
  /** This many days apart, a customer's transfer and deposit may still be the same money. */
  doubtDays: 15,
  /** The bank's return of a deposit is looked for this many days after it. */
  returnDays: 60,
  /** A reference with fewer letters and digits, or with no digit, gives only a suggestion. */
  referenceLength: 5,
} as const;
