import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectUser, useAppSelector, useIsOffline } from '../../store';
import { spacing } from '../../theme';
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
      <View style={styles.heading}>
        <Logo size={56} />
        <AppText role="heading" variant="heading" align="center">
          {t('auth.lock.title', { name: getFirstName(fullName ?? '') })}
        </AppText>
        <AppText color="textSecondary" align="center">
          {instruction}
        </AppText>
      </View>
      {isOffline ? (
        <>
          {isScreenLockMissing && (
            <Notice tone="error" message={t('auth.lock.noScreenLock')} />
          )}
          <Button
            icon={LockOpen}
            label={t('auth.lock.useScreenLock')}
            onPress={unlockWithScreenLock}
          />
        </>
      ) : (
        <PinPrompt onSubmit={unlockWithCredential} />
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
  heading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  signOut: { alignItems: 'center' },
});
