import Download from 'lucide-react-native/icons/download';
import FileCheck from 'lucide-react-native/icons/file-check';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Transaction } from '../../../api';
import { spacing } from '../../../theme';
import { AppText, Button, Notice, useAnnouncement } from '../../common';
import { useReceipt } from '../hooks/useReceipt';

// In a narrower window, equal buttons would not fit on one line.
const MIN_EQUAL_BUTTONS_WINDOW_WIDTH = 390;

interface ReceiptButtonsProps {
  transaction: Transaction;
}

export function ReceiptButtons({ transaction }: ReceiptButtonsProps) {
  const { t } = useTranslation();
  const {
    isSaved,
    saveOrOpenReceipt,
    shareReceipt,
    runningName,
    errorMessage,
  } = useReceipt(transaction);
  useAnnouncement(isSaved ? t('documents.receipt.saved') : undefined);
  const isWide = useWindowDimensions().width >= MIN_EQUAL_BUTTONS_WINDOW_WIDTH;
  const buttonStyle = [styles.button, isWide && styles.half];

  return (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {isSaved && (
        <AppText variant="secondary" color="success" align="center">
          {t('documents.receipt.saved')}
        </AppText>
      )}
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon={isSaved ? FileCheck : Download}
          label={t(`documents.receipt.${isSaved ? 'open' : 'save'}`)}
          isLoading={runningName === 'file'}
          onPress={saveOrOpenReceipt}
          style={buttonStyle}
        />
        <Button
          variant="secondary"
          icon={Share2}
          label={t('documents.receipt.share')}
          isLoading={runningName === 'share'}
          onPress={shareReceipt}
          style={buttonStyle}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, maxWidth: '100%' },
  half: { minWidth: '47%' },
});
