import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  colors,
  getTint,
  radii,
  spacing,
  type ColorName,
} from '../../../theme';
import { AppText, IconBadge, useAnnouncement } from '../../common';

const BADGE_SIZE = 84;

interface StatusMessageProps {
  /** A spinner is shown without an icon. */
  icon?: LucideIcon;
  color?: ColorName;
  title: string;
  message: string;
}

/** The heading of a payment that has no receipt yet. */
export function StatusMessage({
  icon,
  color = 'accent',
  title,
  message,
}: StatusMessageProps) {
  useAnnouncement(`${title} ${message}`);

  return (
    <View style={styles.container}>
      {icon ? (
        <IconBadge icon={icon} color={color} size={BADGE_SIZE} />
      ) : (
        <View
          aria-hidden
          style={[styles.spinner, { backgroundColor: getTint(color) }]}
        >
          <ActivityIndicator size="large" color={colors[color]} />
        </View>
      )}
      <AppText
        role="heading"
        variant="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  spinner: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  title: { marginTop: spacing.sm },
});
