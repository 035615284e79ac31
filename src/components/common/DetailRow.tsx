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

/** A label and its value. A value that does not fit beside the label moves under it. */
export function DetailRow({ label, value, isTotal, testID }: DetailRowProps) {
  const variant = isTotal ? 'section' : 'body';
  const isStacked = useHasLargeText();
  return (
    <View accessible style={styles.row} testID={testID}>
      <AppText
        variant={variant}
        weight="regular"
        color={isTotal ? 'text' : 'textSecondary'}
        style={[
          styles.label,
          !isTotal && styles.compact,
          isStacked && styles.stackedLabel,
        ]}
      >
        {label}
      </AppText>
      <AppText
        variant={variant}
        weight="semibold"
        style={[
          styles.value,
          !isTotal && styles.compact,
          !isStacked && styles.trailingValue,
        ]}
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
  label: { flexShrink: 1 },
  trailingValue: { marginLeft: 'auto' },
  stackedLabel: { flexBasis: '100%' },
  value: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
