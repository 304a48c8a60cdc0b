import type { FocusFirstField } from './types';

// A keyboard on the screen would cover the dialog. A field that should raise it has `autoFocus`.
export const focusFirstField: FocusFirstField = () => undefined;
