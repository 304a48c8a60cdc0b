/** From this width the tabs are a side rail. */
export const WIDE_FROM = 900;

/** Below this height Home draws itself more tightly when it has much to say. */
export const SHORT_BELOW = 720;

/** Narrower than any phone: only zoom or large text leads here, and rows then drop their icons. */
export const CRAMPED_BELOW = 280;
