import { api } from '../../api';
import { selectIsOffline } from '../connectivitySlice';
import type { AppThunk } from '../types';

/** Refetches what the mounted screens show, unless the app is offline. */
export function refetchQueries(): AppThunk<void> {
  return (dispatch, getState) => {
    if (!selectIsOffline(getState())) {
      dispatch(api.internalActions.onFocus());
    }
  };
}
