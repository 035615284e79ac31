import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api, type User } from '../api';

export type SessionStatus = 'restoring' | 'signedOut' | 'locked' | 'signedIn';

export interface SessionState {
  status: SessionStatus;
  /** Set while the status is `locked` or `signedIn`. */
  user: User | null;
  /** Whether the server, rather than the user, ended the last session. */
  hasExpired: boolean;
  /** Counts sign-ins since launch, so that effects restart with a new token. */
  signInCount: number;
}

const initialState: SessionState = {
  status: 'restoring',
  user: null,
  hasExpired: false,
  signInCount: 0,
};

function refreshUser(state: SessionState, user: User) {
  if (state.user?.id === user.id) {
    Object.assign(state.user, user);
  }
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, { payload: user }: PayloadAction<User>) {
      state.status = 'signedIn';
      state.user = user;
      state.hasExpired = false;
      state.signInCount += 1;
    },
    sessionEnded(state, { payload }: PayloadAction<{ hasExpired: boolean }>) {
      state.status = 'signedOut';
      state.user = null;
      state.hasExpired = payload.hasExpired;
    },
    lockApp(state) {
      if (state.user) {
        state.status = 'locked';
      }
    },
    unlockApp(state) {
      if (state.status === 'locked') {
        state.status = 'signedIn';
      }
    },
  },
  extraReducers: (builder) => {
    builder
      .addMatcher(api.endpoints.getHome.matchFulfilled, (state, { payload }) =>
        refreshUser(state, payload.user)
      )
      .addMatcher(
        api.endpoints.updateProfile.matchFulfilled,
        (state, { payload }) => refreshUser(state, payload)
      );
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectUser: (state) => state.user,
    selectHasSessionExpired: (state) => state.hasExpired,
    selectSignInCount: (state) => state.signInCount,
  },
});

export const { lockApp, sessionEnded, sessionStarted, unlockApp } =
  sessionSlice.actions;
export const {
  selectHasSessionExpired,
  selectSessionStatus,
  selectSignInCount,
  selectUser,
} = sessionSlice.selectors;
