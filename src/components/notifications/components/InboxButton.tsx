import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../navigation/stack';
import { IconButton } from '../../common';
import { UnreadMark } from './UnreadMark';

interface InboxButtonProps {
  hasUnread: boolean | undefined;
}

export function InboxButton({ hasUnread }: InboxButtonProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <View>
      <IconButton
        isFilled
        icon={Bell}
        label={t(hasUnread ? 'notifications.hasUnread' : 'notifications.title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {hasUnread && <UnreadMark style={styles.mark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', top: 9, right: 10 },
});
