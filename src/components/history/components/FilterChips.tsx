import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { TransactionStatus, TransactionType } from '../../../api';
import { spacing } from '../../../theme';
import { IconBadge, transactionIcons } from '../../common';
import type { HistoryFilter } from '../hooks/useHistoryFilter';
import { OptionChip } from './OptionChip';
import { PeriodChip } from './PeriodChip';

const types = Object.keys(transactionIcons) as TransactionType[];
const statuses: readonly TransactionStatus[] = [
  'pending',
  'success',
  'failed',
  'reversed',
];

interface FilterChipsProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  // Each key press in the search field renders the chips again.
  const typeOptions = useMemo(
    () =>
      types
        .map((type) => ({
          value: type,
          label: t(`history.types.${type}`),
          leading: <IconBadge {...transactionIcons[type]} />,
        }))
        .sort((first, second) => first.label.localeCompare(second.label)),
    [t]
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      <OptionChip
        title={t('history.filters.type')}
        anyLabel={t('history.filters.anyType')}
        anyLeading={<IconBadge icon={LayoutGrid} color="textSecondary" />}
        options={typeOptions}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
      <PeriodChip
        range={filter.range}
        onChange={(range) => onChange({ ...filter, range })}
      />
      <OptionChip
        title={t('documents.status')}
        anyLabel={t('history.filters.anyStatus')}
        options={statuses.map((status) => ({
          value: status,
          label: t(`common.status.${status}`),
        }))}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
});
