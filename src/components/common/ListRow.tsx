import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { useHasLargeText, useHasVeryLargeText } from './hooks/useHasLargeText';
import { Touchable } from './Touchable';

// Beyond this, "Remboursement" is wider than a card at 320 points.
const MAX_TITLE_FONT_SCALE = 1.8;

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
  const hasIconLine = useHasVeryLargeText() && Boolean(leading);
  const endIcons = (
    <>
      {isSelected && <Check size={20} color={colors.accent} />}
      {hasChevron && <ChevronRight size={20} color={colors.textSecondary} />}
    </>
  );
  const content = (
    <>
      {!hasIconLine && leading}
      <View style={styles.text}>
        {hasIconLine && (
          <View style={styles.iconLine}>
            {leading}
            {endIcons}
          </View>
        )}
        <AppText
          weight="semibold"
          color={titleColor}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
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
      {!hasIconLine && endIcons}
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
  iconLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  stacked: { alignItems: 'flex-start', gap: 2 },
  trailing: { alignItems: 'flex-end', gap: 2 },
});
