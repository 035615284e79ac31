import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectUser, useAppSelector } from '../../store';
import { Card, Screen, SectionHeader } from '../common';
import { SavedRecipientsRow } from '../recipients';
import { AccountSection } from './components/AccountSection';
import { LanguageSection } from './components/LanguageSection';
import { SignOutRow } from './components/SignOutRow';

export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);

  if (!user) {
    return null;
  }
  return (
    <Screen isTab title={t('common.tabs.profile')}>
      <AccountSection user={user} />
      <LanguageSection />
      <Card>
        <SavedRecipientsRow />
      </Card>
      <View>
        <SectionHeader title={t('profile.security')} />
        <Card>
          <SignOutRow />
        </Card>
      </View>
    </Screen>
  );
}
