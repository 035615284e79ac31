import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Credential } from '../../../api';
import {
  recordPinLock,
  selectUser,
  useAppDispatch,
  useAppSelector,
  useIsOffline,
} from '../../../store';
import { colors, spacing } from '../../../theme';
import { formatCountdown } from '../../../utils';
import {
  AppText,
  Card,
  LinkButton,
  PinPad,
  useAnnouncement,
  useErrorMessage,
} from '../../common';
import { useBiometricOffer } from '../hooks/useBiometricOffer';
import { useOpenPinReset } from '../hooks/useOpenPinReset';
import { usePinLockSeconds } from '../hooks/usePinLockSeconds';
import { getRetryDeadlineMs, hasErrorCode } from '../utils/errors';
import { SupportContacts } from './SupportContacts';

export interface PinPromptProps {
  /** The prompt is busy until the promise settles, and shows its rejection. */
  onSubmit: (credential: Credential) => Promise<unknown>;
  /** The account's number; the signed-in user's by default. */
  phone?: string;
  /** Shown with the keypad, and so not during a lock. */
  hint?: string;
  /** Names the action in the system's biometric prompt. Without it, only the PIN is accepted. */
  biometricTitle?: string;
}

/** Asks for the current PIN or biometrics, with attempts left, the lock countdown and Forgot PIN. */
export function PinPrompt({
  onSubmit,
  phone,
  hint,
  biometricTitle,
}: PinPromptProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const openPinReset = useOpenPinReset();
  const userPhone = useAppSelector((state) => selectUser(state)?.phone);
  const accountPhone = phone ?? userPhone;
  const [error, setError] = useState<unknown>();
  const lockSeconds = usePinLockSeconds(accountPhone);
  const biometricOffer = useBiometricOffer({
    phone: biometricTitle && accountPhone,
    title: biometricTitle ?? '',
    shouldPromptAtOnce: !isOffline && lockSeconds === 0,
    onSubmit,
    onError: showRejection,
  });

  function showRejection(rejection: unknown) {
    if (accountPhone && hasErrorCode(rejection, 'account_locked')) {
      dispatch(
        recordPinLock({
          phone: accountPhone,
          endsAtMs: getRetryDeadlineMs(rejection),
        })
      );
    } else {
      setError(rejection);
    }
  }

  async function submitPin(pin: string) {
    setError(undefined);
    await onSubmit({ pin }).catch(showRejection);
  }

  const forgotPinLink = accountPhone && (
    <LinkButton
      label={t('common.forgotPin')}
      onPress={() => {
        setError(undefined);
        openPinReset(accountPhone);
      }}
    />
  );

  if (lockSeconds > 0) {
    return (
      <View style={styles.locked}>
        <LockCountdown remainingSeconds={lockSeconds} />
        {forgotPinLink}
        <Card style={styles.contacts}>
          <SupportContacts />
        </Card>
      </View>
    );
  }
  return (
    <PinPad
      onComplete={submitPin}
      errorMessage={error && !isOffline ? getErrorMessage(error) : undefined}
      message={isOffline ? t('common.offline.disabledReason') : hint}
      action={forgotPinLink}
      cornerKey={biometricOffer.cornerKey}
      isBusy={biometricOffer.isBusy}
      disabled={isOffline}
    />
  );
}

function LockCountdown({ remainingSeconds }: { remainingSeconds: number }) {
  const { t } = useTranslation();
  // Whole minutes, so that a screen reader is not interrupted every second.
  const message = t('auth.pin.lockedMessage', {
    count: Math.ceil(remainingSeconds / 60),
  });
  useAnnouncement(message);

  return (
    <>
      <View style={styles.timer}>
        <Lock size={28} color={colors.warning} />
        <AppText role="timer" variant="balance" style={styles.countdown}>
          {formatCountdown(remainingSeconds)}
        </AppText>
      </View>
      <AppText role="alert" color="textSecondary" align="center">
        {message}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  locked: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
  },
  // Translucent, so that it stands out on a screen and on a sheet.
  contacts: { alignSelf: 'stretch', backgroundColor: `${colors.text}12` },
  timer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  countdown: { fontVariant: ['tabular-nums'] },
});
