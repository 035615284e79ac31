import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCancelCashOutMutation, type Transaction } from '../../../api';
import { spacing } from '../../../theme';
import { formatAmount } from '../../../utils';
import {
  AppText,
  BottomSheet,
  Button,
  ErrorNotice,
  SubmitButton,
  useLanguage,
} from '../../common';

interface CancelCashOutSheetProps {
  transaction: Transaction;
  isOpen: boolean;
  onClose: () => void;
}

/** Stays open until the refreshed transaction replaces its screen with the receipt. */
export function CancelCashOutSheet({
  transaction,
  ...sheetProps
}: CancelCashOutSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [cancelCashOut, { error, isLoading, isSuccess }] =
    useCancelCashOutMutation();
  const total = formatAmount(transaction.amount + transaction.fee, language);

  return (
    <BottomSheet {...sheetProps} title={t('cashout.cancel.title')}>
      <View style={styles.content}>
        <AppText color="textSecondary" align="center">
          {t('cashout.cancel.message', { total })}
        </AppText>
        <ErrorNotice error={error} />
      </View>
      <SubmitButton
        variant="danger"
        label={t('cashout.cancel.action')}
        isLoading={isLoading || isSuccess}
        onPress={() => cancelCashOut({ id: transaction.id })}
      />
      <Button
        variant="text"
        label={t('cashout.cancel.keep')}
        onPress={sheetProps.onClose}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, marginBottom: spacing.md },
});
