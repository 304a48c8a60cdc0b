/** What each key does, by its lower-case character. */
export type Shortcuts = Record<string, (() => void) | false | undefined>;

/**
 * Keys of the `page` rest while a dialog is open. `onKey` says whether it used the key.
 * Returns the function that stops listening.
 */
export type ListenForKeys = (
  scope: 'page' | 'dialog',
  onKey: (key: string) => boolean,
) => () => void;
