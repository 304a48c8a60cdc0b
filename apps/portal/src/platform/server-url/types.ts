/** The server's origin, with no closing slash. */
export type ServerUrl = string;
