import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
  testID?: string;
}

/** A label and its value. A long value moves to its own line, never clipped. */
export function DetailRow({ label, value, isTotal, testID }: DetailRowProps) {
  const variant = isTotal ? 'section' : 'body';
  return (
    <View accessible style={styles.row} testID={testID}>
      <AppText
        variant={variant}
        weight="regular"
        color={isTotal ? 'text' : 'textSecondary'}
        style={[styles.label, !isTotal && styles.compact]}
      >
        {label}
      </AppText>
      <AppText
        variant={variant}
        weight="semibold"
        align="right"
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
    columnGap: spacing.lg,
    paddingVertical: 10,
  },
  compact: { fontSize: 15 },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, fontVariant: ['tabular-nums'] },
});
