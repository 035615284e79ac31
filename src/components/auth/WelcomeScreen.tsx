import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetCatalogQuery } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import {
  selectHasSessionExpired,
  setLanguage,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { spacing } from '../../theme';
import {
  AppText,
  Button,
  LanguagePicker,
  Logo,
  Notice,
  Screen,
  useAnnouncement,
  useHasVeryLargeText,
  useIsCompactWindow,
} from '../common';
import { HelpButton } from './components/HelpButton';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  const isCompact = useIsCompactWindow();
  const hasRoomForTagline =
    !useHasVeryLargeText() && !(isCompact && hasSessionExpired);
  const expiryMessage = hasSessionExpired
    ? t('errors.codes.session_expired')
    : undefined;
  useAnnouncement(expiryMessage);
  // Caches support's contacts, so that Help works offline.
  useGetCatalogQuery();

  return (
    <Screen
      headerAction={<HelpButton />}
      footer={
        <>
          <Button
            variant={hasSessionExpired ? 'secondary' : 'primary'}
            label={t('auth.welcome.createAccount')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            variant={hasSessionExpired ? 'primary' : 'secondary'}
            label={t('auth.welcome.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            variant="text"
            label={t('guest.action')}
            onPress={() => navigation.navigate('Guest')}
          />
        </>
      }
    >
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <View style={[styles.brand, isCompact && styles.compactBrand]}>
          <Logo size={isCompact ? 56 : undefined} />
          <AppText
            role="heading"
            variant="title"
            style={!isCompact && styles.name}
          >
            {t('common.appName')}
          </AppText>
          {hasRoomForTagline && (
            <AppText
              color="textSecondary"
              align="center"
              style={styles.tagline}
            >
              {t('auth.welcome.tagline')}
            </AppText>
          )}
        </View>
        <LanguagePicker
          onChange={(language) => dispatch(setLanguage(language))}
        />
      </View>
      {expiryMessage ? <Notice message={expiryMessage} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxxl },
  brand: { alignItems: 'center', gap: spacing.md },
  name: { marginTop: spacing.md, fontSize: 34, lineHeight: 42 },
  compactContent: { gap: spacing.xl },
  compactBrand: { gap: spacing.sm },
  tagline: { maxWidth: 280 },
});
