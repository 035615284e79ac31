import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Card, IconBadge, LinkButton, ListRow, Notice } from '../../common';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Says that the phone shows no notifications, and how to change that. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const { permission, requestPermission, openSettings } =
    useNotificationPermission();

  if (permission === undefined || permission === 'granted') {
    return null;
  }
  return permission === 'denied' ? (
    <Notice
      tone="warning"
      message={t('notifications.permission.denied')}
      action={{
        label: t('notifications.permission.openSettings'),
        onPress: openSettings,
      }}
    />
  ) : (
    <Notice
      message={t('notifications.permission.reason')}
      action={{
        label: t('notifications.permission.allow'),
        onPress: requestPermission,
      }}
    />
  );
}

/** Gives the reason before the phone's prompt, until the user answers. */
export function PermissionOffer() {
  const { t } = useTranslation();
  const { permission, requestPermission, postponeRequest } =
    useNotificationPermission();

  return permission === 'undetermined' ? (
    <Card>
      <ListRow
        leading={<IconBadge icon={BellRing} color="brandGold" />}
        title={t('notifications.permission.title')}
        subtitle={t('notifications.permission.reason')}
      />
      <View style={styles.actions}>
        <LinkButton
          label={t('notifications.permission.postpone')}
          onPress={postponeRequest}
        />
        <LinkButton
          label={t('notifications.permission.allow')}
          onPress={requestPermission}
        />
      </View>
    </Card>
  ) : null;
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xxl,
  },
});
