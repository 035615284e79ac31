import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { TransactionPage } from '../../../api';
import { spacing } from '../../../theme';
import { formatDayHeading, formatTime } from '../../../utils';
import { AppText, useLanguage } from '../../common';
import { createHistoryItems, type HistoryItem } from '../utils/historyItems';
import { TransactionRow } from './TransactionRow';

interface HistoryListProps extends Pick<
  FlashListProps<HistoryItem>,
  | 'onEndReached'
  | 'refreshControl'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
> {
  pages: readonly TransactionPage[];
}

export function HistoryList({ pages, ...listProps }: HistoryListProps) {
  const language = useLanguage();
  const items = useMemo(
    () => createHistoryItems(pages.flatMap((page) => page.items)),
    [pages]
  );

  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item: { type, transaction } }) =>
        type === 'heading' ? (
          <AppText
            role="heading"
            variant="secondary"
            weight="semibold"
            color="textSecondary"
            style={styles.heading}
          >
            {formatDayHeading(transaction.createdAt, language)}
          </AppText>
        ) : (
          <TransactionRow
            transaction={transaction}
            timeLabel={formatTime(transaction.createdAt)}
          />
        )
      }
      // By default a new transaction would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={0.5}
      contentContainerStyle={styles.content}
      testID="history-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  heading: { paddingTop: spacing.md },
});
