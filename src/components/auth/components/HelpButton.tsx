import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { BottomSheet, LinkButton, Notice } from '../../common';
import { SupportContacts } from './SupportContacts';

/** A header action that shows support's contacts without a session. */
export function HelpButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.action}>
      <LinkButton
        icon={CircleQuestionMark}
        label={t('auth.help.open')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('auth.help.title')}
      >
        <SupportContacts />
        <Notice message={t('auth.help.fraudWarning')} />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({ action: { paddingRight: spacing.lg } });
