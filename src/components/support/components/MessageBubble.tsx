import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TicketMessage } from '../../../api';
import { colors, getTint, radii, spacing } from '../../../theme';
import { formatDateTime } from '../../../utils';
import { AppText, useLanguage } from '../../common';

interface MessageBubbleProps {
  message: TicketMessage;
}

export function MessageBubble({
  message: { isFromSupport, body, createdAt },
}: MessageBubbleProps) {
  const { t } = useTranslation();
  const author = isFromSupport ? 'support' : 'customer';

  return (
    <View accessible style={[styles.bubble, styles[author]]}>
      <AppText variant="label" color={isFromSupport ? 'brandGold' : 'accent'}>
        {t(`support.authors.${author}`)}
      </AppText>
      <AppText selectable>{body}</AppText>
      <AppText variant="label" weight="regular" color="textSecondary">
        {formatDateTime(createdAt, useLanguage())}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '88%',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  support: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
  customer: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: getTint('accent'),
  },
});
