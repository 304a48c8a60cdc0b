/** How long a sign-in lasts. The app ends it on time too, with or without a network. */
export const SIGN_IN_MINUTES = { customer: 30 * 24 * 60, staff: 12 * 60 } as const;
