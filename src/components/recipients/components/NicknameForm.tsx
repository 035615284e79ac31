import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useIsOffline } from '../../../store';
import { spacing } from '../../../theme';
import { FormTextField, SubmitButton } from '../../common';

export const MAX_NICKNAME_LENGTH = 40;

interface NicknameFormProps {
  initialNickname?: string;
  hint: string;
  saveNickname: (nickname: string) => Promise<{ error?: unknown }>;
  onSaved: () => void;
}

export function NicknameForm({
  initialNickname,
  hint,
  saveNickname,
  onSaved,
}: NicknameFormProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  async function submitNickname({ nickname = '' }: { nickname?: string }) {
    const { error } = await saveNickname(nickname);
    if (error) {
      return { nickname: error };
    }
    AccessibilityInfo.announceForAccessibility(
      t('recipients.savedAs', { nickname })
    );
    onSaved();
    return undefined;
  }

  return (
    <Form
      initialValues={{ nickname: initialNickname }}
      onSubmit={submitNickname}
      subscription={{ submitting: true }}
    >
      {({ form, submitting }) => (
        <>
          <FormTextField
            name="nickname"
            label={t('recipients.nickname')}
            hint={hint}
            maxLength={MAX_NICKNAME_LENGTH}
            validate={(nickname) =>
              nickname.trim() ? undefined : t('recipients.nicknameRequired')
            }
            autoComplete="off"
            autoCorrect={false}
            onSubmitEditing={() => isOffline || form.submit()}
            returnKeyType="done"
            autoFocus={!initialNickname}
          />
          <SubmitButton
            label={t('recipients.save')}
            onPress={form.submit}
            isLoading={submitting}
            style={styles.submit}
          />
        </>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({ submit: { marginTop: spacing.sm } });
