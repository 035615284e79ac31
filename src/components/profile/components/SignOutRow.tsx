import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { signOut, useAppDispatch } from '../../../store';
import { spacing } from '../../../theme';
import { AppText, BottomSheet, Button, IconBadge, ListRow } from '../../common';

export function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        title={t('profile.signOut')}
        titleColor="error"
        leading={<IconBadge icon={LogOut} color="error" size={36} />}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('profile.signOutTitle')}
      >
        <AppText color="textSecondary" align="center" style={styles.message}>
          {t('profile.signOutMessage')}
        </AppText>
        <Button
          variant="danger"
          label={t('profile.signOut')}
          onPress={() => dispatch(signOut())}
        />
        <Button
          variant="text"
          label={t('common.cancel')}
          onPress={closeSheet}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.md } });
