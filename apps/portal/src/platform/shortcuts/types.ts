/** What each key does, by its lower-case character. A key that is off for now holds `false`. */
export type Shortcuts = Record<string, (() => void) | false | undefined>;

export interface Keys {
  hasShortcuts: boolean;
  /** Shortcuts rest while a dialog is open or someone is typing. Returns what stops listening. */
  listen: (shortcuts: () => Shortcuts) => () => void;
  /** Rests the shortcuts for a moment, as typing does. */
  rest: () => void;
  /** Whether the key just pressed stood alone, and was not the first letter of a sentence. */
  stoodAlone: () => Promise<boolean>;
}
