import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LanguageChoice } from '../i18n/i18n';

export type ThemeChoice = 'system' | 'light' | 'dark';

export interface Preferences {
  theme: ThemeChoice;
  language: LanguageChoice;
}

const initialState: Preferences = { theme: 'system', language: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (preferences, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...preferences,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
