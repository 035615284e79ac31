import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { useRootNavigation } from '../../navigation/stack';
import { selectUser, useAppDispatch, useAppSelector } from '../../store';
import { Screen, usePullToRefresh } from '../common';
import { DeletionNotice } from '../deletion';
import { BiometricsRow } from '../security';
import { AccountSection } from './components/AccountSection';
import { LanguageSection } from './components/LanguageSection';
import { SettingsLink, SettingsSection } from './components/SettingsSection';
import { SignOutRow } from './components/SignOutRow';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const user = useAppSelector(selectUser);
  const dispatch = useAppDispatch();
  // Home's response updates the stored user.
  const refreshControl = usePullToRefresh(() =>
    dispatch(
      api.endpoints.getHome.initiate(undefined, {
        forceRefetch: true,
        subscribe: false,
      })
    )
  );

  if (!user) {
    return null;
  }
  return (
    <Screen
      isTab
      title={t('common.tabs.profile')}
      refreshControl={refreshControl}
    >
      <DeletionNotice />
      <AccountSection user={user} />
      <LanguageSection />
      <SettingsSection title={t('profile.security')}>
        <BiometricsRow phone={user.phone} />
        <SettingsLink
          title={t('security.changePin.action')}
          icon={KeyRound}
          onPress={() => navigation.navigate('ChangePin')}
        />
        <SettingsLink
          title={t('security.devices.title')}
          icon={MonitorSmartphone}
          onPress={() => navigation.navigate('Devices')}
        />
      </SettingsSection>
      <SettingsSection title={t('profile.wallet')}>
        <SettingsLink
          title={t('recipients.title')}
          icon={Bookmark}
          onPress={() => navigation.navigate('SavedRecipients')}
        />
        <SettingsLink
          title={t('security.fees.title')}
          icon={ReceiptText}
          color="brandGold"
          onPress={() => navigation.navigate('FeesAndLimits')}
        />
      </SettingsSection>
      <SettingsSection title={t('support.section')}>
        <SettingsLink
          title={t('notifications.settings.title')}
          icon={Bell}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <SettingsLink
          title={t('support.action')}
          icon={MessageCircle}
          color="success"
          onPress={() => navigation.navigate('ContactUs')}
        />
      </SettingsSection>
      <SettingsSection title={t('profile.account')}>
        <SettingsLink
          title={t('deletion.action')}
          icon={UserX}
          color="textSecondary"
          onPress={() => navigation.navigate('Deletion')}
        />
        <SignOutRow />
      </SettingsSection>
    </Screen>
  );
}
