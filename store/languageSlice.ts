import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@/lib/i18n/languages';

interface LanguageState {
  /** Null until the user picks one; the app then follows the device. */
  chosen: Language | null;
}

const initialState: LanguageState = { chosen: null };

export const languageSlice = createSlice({
  name: 'language',
  initialState,
  reducers: {
    chooseLanguage(state, action: PayloadAction<Language>) {
      state.chosen = action.payload;
    },
  },
});

export const { chooseLanguage } = languageSlice.actions;
