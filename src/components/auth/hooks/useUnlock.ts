import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnlockSessionMutation, type Credential } from '../../../api';
import { useServices } from '../../../services';
import { unlockApp, useAppDispatch } from '../../../store';

export function useUnlock() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { screenLock } = useServices();
  const [unlockSession] = useUnlockSessionMutation();
  const [isScreenLockMissing, setIsScreenLockMissing] = useState(false);

  async function unlockWithCredential(credential: Credential) {
    await unlockSession({ credential }).unwrap();
    dispatch(unlockApp());
  }

  /** For offline use only: no PIN hash is stored on the device. */
  async function unlockWithScreenLock() {
    const result = await screenLock.requestUnlock({
      title: t('auth.lock.screenLockPrompt'),
      cancel: t('common.cancel'),
    });
    setIsScreenLockMissing(result === 'unavailable');
    if (result === 'unlocked') {
      dispatch(unlockApp());
    }
  }

  return { isScreenLockMissing, unlockWithCredential, unlockWithScreenLock };
}
