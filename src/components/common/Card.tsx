import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../theme';

/** A surface for rows, which bring their own vertical padding. */
export function Card({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.card, style]} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, backgroundColor: colors.border },
});
