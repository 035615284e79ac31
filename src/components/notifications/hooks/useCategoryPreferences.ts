import { useState } from 'react';
import {
  api,
  invalidateTags,
  type NotificationPreferences,
  useGetNotificationPreferencesQuery,
} from '../../../api';
import { type AppThunk, useAppDispatch } from '../../../store';

function savePreferences(preferences: NotificationPreferences): AppThunk {
  return async (dispatch, _getState, { services, sessionTokens }) => {
    await services.push.setCategoryPreferences(
      sessionTokens.getToken(),
      preferences
    );
    dispatch(
      api.util.updateQueryData(
        'getNotificationPreferences',
        undefined,
        () => preferences
      )
    );
  };
}

/** `saving` holds the preferences of the request in progress. */
export function useCategoryPreferences() {
  const dispatch = useAppDispatch();
  const query = useGetNotificationPreferencesQuery();
  const [saving, setSaving] = useState<NotificationPreferences>();
  const [hasFailed, setHasFailed] = useState(false);

  async function submitPreferences(preferences: NotificationPreferences) {
    setSaving(preferences);
    setHasFailed(false);
    try {
      await dispatch(savePreferences(preferences));
    } catch {
      setHasFailed(true);
      // The server may have stored the choice before its response was lost.
      dispatch(invalidateTags(['NotificationPreference']));
    }
    setSaving(undefined);
  }

  return { query, saving, hasFailed, submitPreferences };
}
