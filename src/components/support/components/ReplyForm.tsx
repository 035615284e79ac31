import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useReplyToTicketMutation } from '../../../api';
import { useIsOffline } from '../../../store';
import { colors, spacing } from '../../../theme';
import { ErrorNotice, IconButton } from '../../common';
import { DraftForm } from './DraftForm';
import { TicketField } from './TicketField';

interface ReplyFormProps {
  ticketId: string;
}

export function ReplyForm({ ticketId }: ReplyFormProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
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
    <DraftForm key={ticketId} draftId={ticketId} send={sendReply}>
      {(submit) => (
        <>
          <ErrorNotice error={error} />
          <TicketField
            name="body"
            label={t('support.reply')}
            editable={!isLoading}
            style={styles.input}
            trailing={
              isLoading ? (
                <ActivityIndicator color={colors.accent} />
              ) : (
                <IconButton
                  icon={SendHorizontal}
                  color="accent"
                  label={t('support.form.send')}
                  disabled={isOffline}
                  onPress={submit}
                />
              )
            }
          />
        </>
      )}
    </DraftForm>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 120, paddingVertical: spacing.md },
});
