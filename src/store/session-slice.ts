import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { sessionExpired } from './actions';
import { api, type Session, type User } from './api';

interface SessionState {
  /** Held in memory only. Its stored copy is in `TokenStorage`. */
  token: string | null;
  /** Outlives an expired token until sign-in ends, so that mounted screens keep their input. */
  user: User | null;
  /** The user whose data is on this phone. */
  lastUserId: string | null;
  isSignInRequired: boolean;
}

const initialState: SessionState = {
  token: null,
  user: null,
  lastUserId: null,
  isSignInRequired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload: { token, user } }: PayloadAction<Session>) => ({
      token,
      user,
      lastUserId: user.id,
      isSignInRequired: false,
    }),
    /** Signs out a user without a token. Their data stays, in case they sign in again. */
    expiredSessionClosed: (state) =>
      state.token ? state : { ...initialState, lastUserId: state.lastUserId },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionExpired, (state) => {
      state.token = null;
      state.isSignInRequired = true;
    });
    builder.addMatcher(
      isAnyOf(api.endpoints.getMe.matchFulfilled, api.endpoints.updateMe.matchFulfilled),
      (state, { payload: user }) => {
        if (user.id === state.user?.id) {
          Object.assign(state.user, user);
        }
      },
    );
  },
  selectors: {
    selectCurrentUser: (state) => state.user,
    selectToken: (state) => state.token,
    selectLastUserId: (state) => state.lastUserId,
    selectIsSignedIn: (state) => state.user !== null,
    selectIsSignInRequired: (state) => state.isSignInRequired,
  },
});

export const { expiredSessionClosed, signedIn } = sessionSlice.actions;
export const {
  selectCurrentUser,
  selectIsSignedIn,
  selectIsSignInRequired,
  selectLastUserId,
  selectToken,
} = sessionSlice.selectors;
