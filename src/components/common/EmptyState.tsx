import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { useAnnouncement } from './hooks/useAnnouncement';
import { useIsCompactWindow } from './hooks/useIsCompactWindow';
import { IconBadge } from './IconBadge';

interface EmptyStateProps {
  icon: LucideIcon;
  color?: ColorName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function EmptyState({
  icon,
  color,
  title,
  message,
  action,
}: EmptyStateProps) {
  const isCompact = useIsCompactWindow();
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconBadge icon={icon} color={color} size={isCompact ? 48 : 64} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="section" align="center">
            {title}
          </AppText>
        ) : null}
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {action && (
        <Button {...action} variant="secondary" style={styles.action} />
      )}
    </View>
  );
}

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ message, onRetry, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      icon={CircleAlert}
      color="warning"
      message={message}
      action={{
        label: t('common.tryAgain'),
        onPress: onRetry,
        isLoading: isRetrying,
      }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  compact: { gap: spacing.md, paddingVertical: spacing.xs },
  text: { maxWidth: 280, gap: spacing.xs },
  action: { minWidth: 200, maxWidth: '100%' },
});
