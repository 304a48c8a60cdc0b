import type { UseFieldInView, UseKeyboardOpen } from './types';

// A browser keeps the focused field in view by itself.
export const useFieldInView: UseFieldInView = () => ({});
export const useKeyboardOpen: UseKeyboardOpen = () => false;
