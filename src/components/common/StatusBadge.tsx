import { StyleSheet, View } from 'react-native';
import { getTint, radii, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';

/** The color of each transaction status; its label is `common.status.*`. */
export const statusColors = {
  pending: 'warning',
  success: 'success',
  failed: 'error',
  reversed: 'textSecondary',
  cancelled: 'textSecondary',
  expired: 'textSecondary',
} as const satisfies Record<string, ColorName>;

interface StatusBadgeProps {
  label: string;
  color: ColorName;
}

export function StatusBadge({ label, color }: StatusBadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(color) }]}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
});
