import { useEffect } from 'react';
import { invalidateAllTags, invalidateTags } from '../../api';
import type { Unsubscribe } from '../../services';
import { useAppDispatch, useAppSelector, useIsOffline } from '../hooks';
import { notificationReceived } from '../notificationsSlice';
import { selectSessionStatus, selectSignInCount } from '../sessionSlice';
import type { AppThunk } from '../types';

function subscribeToEvents(): AppThunk<Unsubscribe | undefined> {
  return (dispatch, _getState, { services, sessionTokens }) => {
    const sessionToken = sessionTokens.getToken();
    if (!sessionToken) {
      return undefined;
    }
    return services.push.registerDevice(sessionToken, {
      onEvent({ changedTags, notification }) {
        dispatch(invalidateTags(changedTags));
        if (notification) {
          dispatch(notificationReceived(notification));
        }
      },
      onReconnect: () => dispatch(invalidateAllTags()),
    });
  };
}

/** Refetches the responses that the server reports as changed. */
export function useLiveUpdates() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSessionStatus);
  const signInCount = useAppSelector(selectSignInCount);
  const isOffline = useIsOffline();
  const isEnabled =
    !isOffline && (status === 'signedIn' || status === 'locked');

  useEffect(
    () => (isEnabled ? dispatch(subscribeToEvents()) : undefined),
    [dispatch, isEnabled, signInCount]
  );
}
