import { StyleSheet, View } from 'react-native';
import type { LoanSummary } from '../../../api';
import { colors, radii, spacing } from '../../../theme';

/** One segment per installment, for a BrandCard. */
export function ProgressSegments({ loan }: { loan: LoanSummary }) {
  const { nextDue, termMonths, paidInstallmentCount } = loan;
  return (
    <View aria-hidden style={styles.segments}>
      {Array.from({ length: termMonths }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index < paidInstallmentCount && styles.paid,
            index === paidInstallmentCount && nextDue?.isLate && styles.late,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginVertical: spacing.sm,
  },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: `${colors.text}26`,
  },
  paid: { backgroundColor: colors.success },
  late: { backgroundColor: colors.error },
});
