/** How long a call may go without any sign of progress. */
export const TIMEOUT_MS = 15_000;
