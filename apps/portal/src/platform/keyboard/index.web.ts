import type * as Phone from '.';

// A browser keeps the focused field in view by itself.
export const useFieldInView: typeof Phone.useFieldInView = () => ({});
export const useKeyboardOpen: typeof Phone.useKeyboardOpen = () => false;
