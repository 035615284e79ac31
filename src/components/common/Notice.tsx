import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { colors, getTint, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { useAnnouncement } from './hooks/useAnnouncement';
import { LinkButton } from './LinkButton';

const tones = {
  info: { Icon: Info, color: 'accent' },
  success: { Icon: CircleCheck, color: 'success' },
  warning: { Icon: TriangleAlert, color: 'warning' },
  error: { Icon: CircleAlert, color: 'error' },
} as const;

interface NoticeProps {
  tone?: keyof typeof tones;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An inline message. An error or a success is announced. */
export function Notice({ tone = 'info', message, action }: NoticeProps) {
  const { Icon, color } = tones[tone];
  useAnnouncement(tone === 'error' || tone === 'success' ? message : undefined);

  return (
    <View
      style={[
        styles.notice,
        action && styles.withAction,
        { backgroundColor: getTint(color) },
      ]}
    >
      <Icon size={20} color={colors[color]} />
      <View style={styles.content}>
        <AppText
          role={tone === 'error' ? 'alert' : undefined}
          variant="secondary"
          style={styles.message}
        >
          {message}
        </AppText>
        {action && <LinkButton {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  withAction: { paddingBottom: 0 },
  content: { flex: 1, alignItems: 'flex-start' },
  message: { alignSelf: 'stretch' },
});
