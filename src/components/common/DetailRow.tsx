import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { useHasLargeText } from './hooks/useHasLargeText';

interface DetailRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
  testID?: string;
}

/** A label and its value. A label of several words wraps; a long value moves under it. */
export function DetailRow({ label, value, isTotal, testID }: DetailRowProps) {
  const variant = isTotal ? 'section' : 'body';
  const isStacked = useHasLargeText();
  const wrappingStyle = isTotal ? styles.wrappingTotal : styles.wrapping;
  return (
    <View accessible style={styles.row} testID={testID}>
      <AppText
        variant={variant}
        weight="regular"
        color={isTotal ? 'text' : 'textSecondary'}
        style={[
          styles.label,
          label.includes(' ') && wrappingStyle,
          !isTotal && styles.compact,
          isStacked && styles.stackedLabel,
        ]}
      >
        {label}
      </AppText>
      <AppText
        variant={variant}
        weight="semibold"
        style={[styles.value, !isTotal && styles.compact]}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingVertical: 10,
  },
  compact: { fontSize: 15 },
  label: { flexGrow: 1 },
  // The basis holds the longest word at 320 points.
  wrapping: { flexBasis: '36%' },
  wrappingTotal: { flexBasis: '42%' },
  stackedLabel: { flexBasis: '100%' },
  value: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
