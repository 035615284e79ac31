import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { signOut, useAppDispatch } from '../../../store';
import { spacing } from '../../../theme';
import { AppText, BottomSheet, Button } from '../../common';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('auth.signOut.title')}
    >
      <AppText color="textSecondary" align="center" style={styles.message}>
        {t('auth.signOut.message')}
      </AppText>
      <Button
        variant="danger"
        label={t('auth.signOut.action')}
        onPress={() => dispatch(signOut())}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.md } });
