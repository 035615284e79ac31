import { api } from '../../api';
import { selectIsOffline } from '../connectivitySlice';
import { selectSessionStatus } from '../sessionSlice';
import type { AppThunk } from '../types';

/** Refetches what the mounted screens show. Unlocking refetches by its tags. */
export function refetchQueries(): AppThunk<void> {
  return (dispatch, getState) => {
    const state = getState();
    if (!selectIsOffline(state) && selectSessionStatus(state) !== 'locked') {
      dispatch(api.internalActions.onFocus());
    }
  };
}
