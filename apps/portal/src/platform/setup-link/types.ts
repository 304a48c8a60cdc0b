/** The token of the set-up link that opened the app. Empty when there was none. */
export type LinkedSetupToken = string;
