import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  colors,
  getTint,
  radii,
  spacing,
  type ColorName,
} from '../../../theme';
import {
  AppText,
  IconBadge,
  useAnnouncement,
  useIsCompactWindow,
} from '../../common';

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
  const isCompact = useIsCompactWindow();
  const badgeSize = isCompact ? 52 : 84;
  useAnnouncement(`${title} ${message}`);

  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {icon ? (
        <IconBadge icon={icon} color={color} size={badgeSize} />
      ) : (
        <View
          aria-hidden
          style={[
            styles.spinner,
            {
              width: badgeSize,
              height: badgeSize,
              backgroundColor: getTint(color),
            },
          ]}
        >
          <ActivityIndicator
            size={isCompact ? 'small' : 'large'}
            color={colors[color]}
          />
        </View>
      )}
      <AppText
        role="heading"
        variant={isCompact ? 'section' : 'heading'}
        align="center"
        style={!isCompact && styles.title}
      >
        {title}
      </AppText>
      <AppText
        variant={isCompact ? 'secondary' : 'body'}
        color="textSecondary"
        align="center"
      >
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
  compact: { gap: spacing.sm, paddingBottom: 0 },
  spinner: {
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  title: { marginTop: spacing.sm },
});
