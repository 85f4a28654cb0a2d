import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountCleared } from './actions';
import type { Locale } from './api';
import { signedIn } from './session-slice';

interface PreferencesState {
  /** Null until the first launch has read the phone's language. */
  locale: Locale | null;
  hasSeenWelcome: boolean;
  isInOwnerArea: boolean;
}

const initialState: PreferencesState = {
  locale: null,
  hasSeenWelcome: false,
  isInOwnerArea: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    localeChanged: (state, action: PayloadAction<Locale>) => {
      state.locale = action.payload;
    },
    welcomeSkipped: (state) => {
      state.hasSeenWelcome = true;
    },
    ownerAreaToggled: (state, action: PayloadAction<boolean>) => {
      state.isInOwnerArea = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedIn, (state) => {
      state.hasSeenWelcome = true;
    });
    builder.addCase(accountCleared, (state) => {
      state.isInOwnerArea = false;
    });
  },
  selectors: {
    selectLocale: (state) => state.locale,
    selectHasSeenWelcome: (state) => state.hasSeenWelcome,
    selectIsInOwnerArea: (state) => state.isInOwnerArea,
  },
});

export const { localeChanged, ownerAreaToggled, welcomeSkipped } = preferencesSlice.actions;
export const { selectHasSeenWelcome, selectIsInOwnerArea, selectLocale } =
  preferencesSlice.selectors;
