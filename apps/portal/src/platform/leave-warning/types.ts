/** Has the browser ask before the page is reloaded or closed. Returns what stops it. */
export type WarnBeforeLeaving = () => () => void;
