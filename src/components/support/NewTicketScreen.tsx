import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, type TextInput } from 'react-native';
import type { TicketThread } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import type { PickedFile } from '../../services';
import { type TicketValues } from '../../store';
import { spacing } from '../../theme';
import {
  Card,
  ErrorNotice,
  IconBadge,
  ListRow,
  Screen,
  SubmitButton,
  useDiscardPrompt,
  useScreenBack,
} from '../common';
import { AttachmentField } from './components/AttachmentField';
import { DraftForm } from './components/DraftForm';
import { TicketField } from './components/TicketField';
import { useSubmitTicket } from './hooks/useSubmitTicket';

export function NewTicketScreen({
  navigation,
  route,
}: RootScreenProps<'NewTicket'>) {
  const { t } = useTranslation();
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [submitTicket, { isLoading, error }] = useSubmitTicket();
  const bodyInput = useRef<ComponentRef<typeof TextInput>>(null);
  // The draft stores the text, but not the files.
  const hasUnsavedInput = files.length > 0 && !isLoading;
  const { requestLeave, discardSheet } = useDiscardPrompt({
    hasUnsavedInput,
    onLeave: navigation.goBack,
    message: t('support.attachments.discardWarning'),
  });
  useScreenBack(requestLeave, hasUnsavedInput);
  const transaction = route.params?.transaction;
  const fixedSubject =
    transaction &&
    t('support.paymentSubject', { reference: transaction.reference });

  async function sendTicket(
    values: Required<TicketValues>,
    idempotencyKey: string
  ) {
    const { data } = await submitTicket({
      idempotencyKey,
      subject: fixedSubject ?? values.subject,
      body: values.body,
      transactionId: transaction?.id,
      files,
    });
    return data;
  }

  function openTicket({ ticket }: TicketThread) {
    if (navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(t('support.statusNotes.open'));
      navigation.replace('Ticket', { ticketId: ticket.id });
    }
  }

  return (
    <DraftForm
      draftId={transaction?.id ?? 'new'}
      send={sendTicket}
      onSent={openTicket}
    >
      {(submit) => (
        <Screen
          title={t('support.form.title')}
          onBack={requestLeave}
          footer={
            <>
              <ErrorNotice error={error} />
              <SubmitButton
                label={t('support.form.send')}
                isLoading={isLoading}
                onPress={submit}
              />
            </>
          }
        >
          {transaction ? (
            <Card>
              <ListRow
                leading={<IconBadge icon={ReceiptText} color="brandGold" />}
                title={t('support.payment')}
                subtitle={transaction.reference}
              />
            </Card>
          ) : (
            <TicketField
              name="subject"
              label={t('support.form.subject')}
              editable={!isLoading}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => bodyInput.current?.focus()}
            />
          )}
          <TicketField
            ref={bodyInput}
            name="body"
            label={t('support.form.body')}
            placeholder={t('support.form.bodyPlaceholder')}
            editable={!isLoading}
            style={styles.body}
          />
          <AttachmentField
            files={files}
            onChange={setFiles}
            disabled={isLoading}
          />
          {discardSheet}
        </Screen>
      )}
    </DraftForm>
  );
}

const styles = StyleSheet.create({
  body: {
    minHeight: 132,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
