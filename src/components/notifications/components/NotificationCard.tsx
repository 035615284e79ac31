import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Notification } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { spacing } from '../../../theme';
import { formatRecentTime } from '../../../utils';
import { AppText, Card, IconBadge, Touchable, useLanguage } from '../../common';
import { categoryIcons } from '../utils/categoryIcons';
import { preventNumberBreaks } from '../utils/preventNumberBreaks';
import { createOpenAction } from '../utils/subjectRoutes';
import { UnreadMark } from './UnreadMark';

interface NotificationCardProps {
  notification: Notification;
  isNew: boolean;
}

export function NotificationCard({
  notification: { category, title, body, subject, createdAt },
  isNew,
}: NotificationCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const time = formatRecentTime(createdAt, language);

  const card = (
    <Card accessible={!subject} style={styles.card} testID="notification">
      <IconBadge
        {...(categoryIcons[category] ?? categoryIcons.account)}
        size={36}
      />
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText weight="semibold" style={styles.title}>
            {title}
          </AppText>
          {isNew && <UnreadMark />}
        </View>
        <AppText variant="secondary" color="textSecondary">
          {preventNumberBreaks(body)}
        </AppText>
        <AppText variant="label" color={isNew ? 'brandGold' : 'textSecondary'}>
          {isNew ? `${t('notifications.new')} · ${time}` : time}
        </AppText>
      </View>
    </Card>
  );

  return subject ? (
    <Touchable onPress={() => navigation.dispatch(createOpenAction(subject))}>
      {card}
    </Touchable>
  ) : (
    card
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
