/** Returns the function that stops listening. */
export type OnReconnect = (handler: () => void) => () => void;
