/** From this width the tabs are a side rail. */
export const WIDE_FROM = 900;

/** Below this height Home draws itself more tightly when it has much to say. */
export const SHORT_BELOW = 720;
