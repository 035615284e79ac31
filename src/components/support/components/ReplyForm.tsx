import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  ActivityIndicator,
  StyleSheet,
  View,
} from 'react-native';
import { useReplyToTicketMutation } from '../../../api';
import { useIsOffline, type TicketValues } from '../../../store';
import { colors, sizes, spacing } from '../../../theme';
import { ErrorNotice, IconButton } from '../../common';
import { DraftForm } from './DraftForm';
import { TicketField } from './TicketField';

interface ReplyFormProps {
  ticketId: string;
}

export function ReplyForm({ ticketId }: ReplyFormProps) {
  const { t } = useTranslation();
  const [reply, { isLoading, error }] = useReplyToTicketMutation();

  async function sendReply({ body }: { body: string }, idempotencyKey: string) {
    const { data } = await reply({
      id: ticketId,
      'Idempotency-Key': idempotencyKey,
      ticketReply: { body },
    });
    return data;
  }

  return (
    <DraftForm
      key={ticketId}
      draftId={ticketId}
      send={sendReply}
      onSent={() =>
        AccessibilityInfo.announceForAccessibility(
          t('support.statusNotes.open')
        )
      }
    >
      {(submit) => (
        <>
          <ErrorNotice error={error} />
          <TicketField
            name="body"
            allowsEmpty
            label={t('support.reply')}
            editable={!isLoading}
            style={styles.input}
            trailing={
              <View style={styles.send}>
                <SendButton isSending={isLoading} onPress={submit} />
              </View>
            }
          />
        </>
      )}
    </DraftForm>
  );
}

interface SendButtonProps {
  isSending: boolean;
  onPress: () => void;
}

function SendButton({ isSending, onPress }: SendButtonProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { values } = useFormState<TicketValues>({
    subscription: { values: true },
  });

  return isSending ? (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
  ) : (
    <IconButton
      icon={SendHorizontal}
      color="accent"
      label={t('support.form.send')}
      disabled={isOffline || !values?.body?.trim()}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 120, paddingVertical: spacing.md },
  // The button's target extends into the field's padding.
  send: { width: sizes.touchTarget, marginRight: -spacing.md },
});
