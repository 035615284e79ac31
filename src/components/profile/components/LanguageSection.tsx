import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { setLanguage, useAppDispatch } from '../../../store';
import { spacing } from '../../../theme';
import { AppText, LanguagePicker, SectionHeader } from '../../common';

export function LanguageSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <View>
      <SectionHeader title={t('common.language')} />
      <LanguagePicker
        onChange={(language) => dispatch(setLanguage(language))}
      />
      <AppText variant="secondary" color="textSecondary" style={styles.hint}>
        {t('profile.languageHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: spacing.sm } });
