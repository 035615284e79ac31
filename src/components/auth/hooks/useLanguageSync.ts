import { useEffect } from 'react';
import { useUpdateProfileMutation } from '../../../api';
import {
  selectLanguage,
  selectUser,
  useAppSelector,
  useIsOffline,
} from '../../../store';

/** Keeps the language of the user's SMS and notifications equal to the app's. */
export function useLanguageSync(): void {
  const language = useAppSelector(selectLanguage);
  const userLanguage = useAppSelector((state) => selectUser(state)?.language);
  const isOffline = useIsOffline();
  const [updateProfile] = useUpdateProfileMutation();

  useEffect(() => {
    if (userLanguage && userLanguage !== language && !isOffline) {
      updateProfile({ profileUpdate: { language } });
    }
  }, [language, userLanguage, isOffline, updateProfile]);
}
