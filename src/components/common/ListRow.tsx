import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { useHasLargeText, useHasVeryLargeText } from './hooks/useHasLargeText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** For an option in a list: a selected one has a check mark. */
  isSelected?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  hasChevron,
  isSelected,
  onPress,
  testID,
}: ListRowProps) {
  // Large text leaves no room for a third column.
  const isStacked = useHasLargeText();
  const isLeadingStacked = useHasVeryLargeText();
  const content = (
    <>
      {!isLeadingStacked && leading}
      <View style={styles.text}>
        {isLeadingStacked && leading}
        <AppText weight="semibold" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {isStacked && trailing ? (
          <View style={styles.stacked}>{trailing}</View>
        ) : null}
      </View>
      {!isStacked && trailing ? (
        <View style={styles.trailing}>{trailing}</View>
      ) : null}
      {isSelected && <Check size={20} color={colors.accent} />}
      {hasChevron && <ChevronRight size={20} color={colors.textSecondary} />}
    </>
  );

  return onPress ? (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.row}
      testID={testID}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  stacked: { alignItems: 'flex-start', gap: 2 },
  trailing: { alignItems: 'flex-end', gap: 2 },
});
