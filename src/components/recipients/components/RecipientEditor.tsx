import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import {
  useRemoveSavedRecipientMutation,
  useRenameSavedRecipientMutation,
  type SavedRecipient,
} from '../../../api';
import { useIsOffline } from '../../../store';
import { Button, ErrorNotice, formatAccount } from '../../common';
import { NicknameForm } from './NicknameForm';

interface RecipientEditorProps {
  recipient: SavedRecipient;
  onDone: () => void;
}

export function RecipientEditor({ recipient, onDone }: RecipientEditorProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [renameRecipient] = useRenameSavedRecipientMutation();
  const [removeRecipient, removal] = useRemoveSavedRecipientMutation();
  const { id } = recipient;

  async function submitRemoval() {
    const { error } = await removeRecipient({ id });
    if (!error) {
      AccessibilityInfo.announceForAccessibility(t('recipients.removed'));
      onDone();
    }
  }

  return (
    <>
      <NicknameForm
        initialNickname={recipient.nickname}
        hint={formatAccount('transfer', recipient.account)}
        saveNickname={(nickname) =>
          renameRecipient({ id, savedRecipientUpdate: { nickname } })
        }
        onSaved={onDone}
      />
      <ErrorNotice error={removal.error} />
      <Button
        variant="danger"
        label={t('recipients.remove')}
        onPress={submitRemoval}
        isLoading={removal.isLoading}
        disabled={isOffline}
      />
    </>
  );
}
