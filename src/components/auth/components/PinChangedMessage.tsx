import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText, ReceiptBadge, useAnnouncement } from '../../common';

/** The result of Change PIN and of Forgot PIN. */
export function PinChangedMessage({ isSignedOut }: { isSignedOut?: boolean }) {
  const { t } = useTranslation();
  const title = t('auth.pinReset.doneTitle');
  useAnnouncement(title);

  return (
    <View style={styles.message}>
      <ReceiptBadge status="success" />
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.detail}>
        {t(isSignedOut ? 'auth.pinReset.doneSignedOut' : 'auth.pinReset.done')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  detail: { maxWidth: 280 },
});
