import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../store';
import { colors, getTint, spacing } from '../../theme';
import { formatDateTime, formatTime, isToday } from '../../utils';
import { AppText } from './AppText';
import { useAnnouncement } from './hooks/useAnnouncement';
import { useLanguage } from './hooks/useLanguage';

interface OfflineBannerProps {
  cachedAtMs?: number;
}

export function OfflineBanner({ cachedAtMs }: OfflineBannerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  useAnnouncement(isOffline ? t('common.offline.banner') : undefined);

  function getMessage() {
    if (cachedAtMs === undefined) {
      return t('common.offline.banner');
    }
    return isToday(cachedAtMs)
      ? t('common.offline.bannerWithTime', { time: formatTime(cachedAtMs) })
      : t('common.offline.bannerWithDate', {
          date: formatDateTime(cachedAtMs, language),
        });
  }

  if (!isOffline) {
    return null;
  }
  return (
    <View style={styles.banner} testID="offline-banner">
      <WifiOff size={16} color={colors.warning} />
      <AppText
        variant="secondary"
        weight="medium"
        color="warning"
        style={styles.message}
      >
        {getMessage()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    backgroundColor: getTint('warning'),
  },
  message: { flex: 1 },
});
