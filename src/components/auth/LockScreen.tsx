import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectUser, useAppSelector, useIsOffline } from '../../store';
import { getFirstName } from '../../utils';
import {
  AppText,
  Button,
  LinkButton,
  Logo,
  Notice,
  Screen,
  useAnnouncement,
} from '../common';
import { HelpButton } from './components/HelpButton';
import { KeypadHeading } from './components/KeypadHeading';
import { PinPrompt } from './components/PinPrompt';
import { SignOutSheet } from './components/SignOutSheet';
import { useUnlock } from './hooks/useUnlock';

export function LockScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const fullName = useAppSelector((state) => selectUser(state)?.fullName);
  const { isScreenLockMissing, unlockWithCredential, unlockWithScreenLock } =
    useUnlock();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const instruction = t(isOffline ? 'auth.lock.offline' : 'auth.lock.enterPin');
  useAnnouncement(instruction);

  return (
    <Screen testID="app-lock" headerAction={<HelpButton />}>
      <KeypadHeading badge={<Logo size={72} />}>
        <AppText role="heading" variant="heading" align="center">
          {t('auth.lock.title', { name: getFirstName(fullName ?? '') })}
        </AppText>
        {isOffline && !isScreenLockMissing && (
          <AppText color="textSecondary" align="center">
            {instruction}
          </AppText>
        )}
      </KeypadHeading>
      {isOffline ? (
        <>
          {isScreenLockMissing && (
            <Notice tone="error" message={t('auth.lock.noScreenLock')} />
          )}
          <Button
            icon={isScreenLockMissing ? undefined : LockOpen}
            label={t(
              isScreenLockMissing
                ? 'common.tryAgain'
                : 'auth.lock.useScreenLock'
            )}
            onPress={unlockWithScreenLock}
          />
        </>
      ) : (
        <PinPrompt
          hint={instruction}
          biometricTitle={t('auth.lock.screenLockPrompt')}
          onSubmit={unlockWithCredential}
        />
      )}
      <View style={styles.signOut}>
        <LinkButton
          label={t('auth.signOut.action')}
          onPress={() => setIsSignOutOpen(true)}
        />
        <SignOutSheet
          isOpen={isSignOutOpen}
          onClose={() => setIsSignOutOpen(false)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  signOut: { alignItems: 'center' },
});
