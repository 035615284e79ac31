import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useNotificationPages } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { EmptyState, IconButton, PagedListScreen } from '../common';
import { NotificationCard } from './components/NotificationCard';
import { PermissionNotice } from './components/PermissionNotice';
import { useReadMarks } from './hooks/useReadMarks';

export function InboxScreen({ navigation }: RootScreenProps<'Inbox'>) {
  const { t } = useTranslation();
  const query = useNotificationPages();
  const newIds = useReadMarks(
    query.currentData?.pages.flatMap((page) => page.items) ?? []
  );

  return (
    <PagedListScreen
      title={t('notifications.title')}
      onBack={navigation.goBack}
      headerAction={
        <IconButton
          icon={Settings}
          color="textSecondary"
          label={t('notifications.settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
      query={query}
      listHeader={<PermissionNotice />}
      emptyState={<EmptyState icon={Bell} message={t('notifications.empty')} />}
      renderItem={(notification) => (
        <NotificationCard
          notification={notification}
          isNew={newIds.includes(notification.id)}
        />
      )}
    />
  );
}
