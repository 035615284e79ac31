import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../api';

export interface PreferencesState {
  language: Language;
  isBalanceHidden: boolean;
}

const initialState: PreferencesState = {
  language: 'en',
  isBalanceHidden: false,
};

/** Settings of this device. They survive a restart and a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setLanguage(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
    toggleBalanceHidden(state) {
      state.isBalanceHidden = !state.isBalanceHidden;
    },
  },
  selectors: {
    selectLanguage: (state) => state.language,
    selectIsBalanceHidden: (state) => state.isBalanceHidden,
  },
});

export const { setLanguage, toggleBalanceHidden } = preferencesSlice.actions;
export const { selectIsBalanceHidden, selectLanguage } =
  preferencesSlice.selectors;
