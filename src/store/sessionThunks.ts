import {
  api,
  createAuthorizationHeader,
  responsesRestored,
  type Session,
} from '../api';
import { receiptsCleared } from './receiptsSlice';
import {
  lockApp,
  selectUser,
  sessionEnded,
  sessionStarted,
} from './sessionSlice';
import type { AppThunk } from './types';

function removeDocuments(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(receiptsCleared());
    // A file that cannot be removed must not prevent a sign-out.
    await services.files.removeAllFiles().catch(() => undefined);
  };
}

/** Removes every response from memory and from the device's storage. */
export function discardResponses(): AppThunk {
  return async (dispatch, _getState, { responseStorage }) => {
    dispatch(api.util.resetApiState());
    await responseStorage.save();
  };
}

/** Forgets the session and every cached response, on this device only. */
export function endSession({ hasExpired = false } = {}): AppThunk {
  return async (dispatch, getState, { flushSlices, sessionTokens }) => {
    const tokenRemoval = sessionTokens.clearToken();
    // A launch without a session also ends here, and keeps a guest's receipts.
    const documentRemoval =
      selectUser(getState()) && dispatch(removeDocuments());
    dispatch(sessionEnded({ hasExpired }));
    await Promise.all([
      tokenRemoval,
      documentRemoval,
      dispatch(discardResponses()),
      flushSlices(),
    ]);
  };
}

/** Locks the stored session at launch, or signs out if there is none. */
export function restoreSession(): AppThunk {
  return async (dispatch, getState, { responseStorage, sessionTokens }) => {
    const user = selectUser(getState());
    const [hasToken, responses] = user
      ? await Promise.all([
          sessionTokens.loadToken(user.id),
          responseStorage.load(user.id),
        ])
      : [];
    if (hasToken) {
      if (responses) {
        dispatch(responsesRestored(responses));
      }
      dispatch(lockApp());
    } else {
      await dispatch(endSession());
    }
  };
}

/** Signs in with the response of `createSession` or `createUser`. */
export function startSession({
  sessionToken,
  user,
}: Pick<Session, 'sessionToken' | 'user'>): AppThunk {
  return async (dispatch, getState, { flushSlices, sessionTokens }) => {
    await sessionTokens.saveToken(user.id, sessionToken);
    const previousUser = selectUser(getState());
    if (previousUser && previousUser.id !== user.id) {
      await Promise.all([
        dispatch(discardResponses()),
        dispatch(removeDocuments()),
      ]);
    }
    dispatch(sessionStarted(user));
    // A launch without the stored user would show Welcome.
    await flushSlices();
  };
}

/** Signs out at once, offline too, and asks the server to revoke the session. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, { httpClient, sessionTokens }) => {
    // Sent outside RTK Query, because resetting its state aborts its requests.
    httpClient
      .delete('/v1/session', {
        headers: createAuthorizationHeader(sessionTokens.getToken()),
      })
      .catch(() => undefined);
    await dispatch(endSession());
  };
}
