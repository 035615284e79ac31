import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api, type User } from '../api';

export type SessionStatus = 'restoring' | 'signedOut' | 'locked' | 'signedIn';

/** A lock after too many wrong PINs, as the server last reported it. */
interface PinLock {
  phone: string;
  endsAtMs: number;
}

export interface SessionState {
  status: SessionStatus;
  /** Set while the status is `locked` or `signedIn`. */
  user: User | null;
  /** Whether the server, rather than the user, ended the last session. */
  hasExpired: boolean;
  /** Counts sign-ins since launch, so that effects restart with a new token. */
  signInCount: number;
  /** Outlives a PIN prompt and a sign-out, so that the countdown does too. */
  pinLock?: PinLock;
}

const initialState: SessionState = {
  status: 'restoring',
  user: null,
  hasExpired: false,
  signInCount: 0,
};

function refreshUser(state: SessionState, user: User) {
  if (state.user?.id === user.id) {
    // A response omits deletionDueAt once the request is cancelled.
    Object.assign(state.user, user, { deletionDueAt: user.deletionDueAt });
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
      state.pinLock = undefined;
    },
    sessionEnded(state, { payload }: PayloadAction<{ hasExpired: boolean }>) {
      state.status = 'signedOut';
      state.user = null;
      state.hasExpired = payload.hasExpired;
    },
    recordPinLock(state, { payload }: PayloadAction<PinLock>) {
      state.pinLock = payload;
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
    selectPinLock: (state) => state.pinLock,
    selectUser: (state) => state.user,
    selectHasSessionExpired: (state) => state.hasExpired,
    selectSignInCount: (state) => state.signInCount,
  },
});

export const {
  lockApp,
  recordPinLock,
  sessionEnded,
  sessionStarted,
  unlockApp,
} = sessionSlice.actions;
export const {
  selectHasSessionExpired,
  selectPinLock,
  selectSessionStatus,
  selectSignInCount,
  selectUser,
} = sessionSlice.selectors;
