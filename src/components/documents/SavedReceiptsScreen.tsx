import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RootScreenProps } from '../../navigation/stack';
import { selectSavedReceipts, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { AppText, Screen } from '../common';
import { SavedReceiptRow } from './components/SavedReceiptRow';

export function SavedReceiptsScreen({
  navigation,
}: RootScreenProps<'SavedReceipts'>) {
  const { t } = useTranslation();
  const receipts = useAppSelector(selectSavedReceipts);

  return (
    <Screen
      title={t('documents.receipt.listTitle')}
      onBack={navigation.goBack}
      isScrollable={false}
    >
      <FlashList
        data={receipts}
        keyExtractor={(receipt) => receipt.id}
        renderItem={({ item }) => (
          <SavedReceiptRow key={item.id} transaction={item.transaction} />
        )}
        ListHeaderComponent={
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.hint}
          >
            {t('documents.receipt.listHint')}
          </AppText>
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  hint: { paddingBottom: spacing.sm },
});
