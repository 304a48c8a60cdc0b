import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LanguageChoice } from '../i18n/i18n';

export type ThemeChoice = 'system' | 'light' | 'dark';

export interface Preferences {
  theme: ThemeChoice;
  language: LanguageChoice;
}

interface Choices extends Preferences {
  /** The offer to add the web app to the home screen was turned down. */
  homeScreenDeclined?: boolean;
  /** What this device last printed a receipt on. */
  paper?: 'a4' | 'roll';
}

const initialState: Choices = { theme: 'system', language: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (preferences, { payload }: PayloadAction<Partial<Choices>>) => ({
      ...preferences,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
