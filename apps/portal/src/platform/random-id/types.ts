/** Unguessable, and fit for a header. */
export type RandomId = () => string;
