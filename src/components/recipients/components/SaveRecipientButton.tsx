import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useSaveRecipientMutation, type Transaction } from '../../../api';
import { BottomSheet, LinkButton } from '../../common';
import { MAX_NICKNAME_LENGTH, NicknameForm } from './NicknameForm';

/** Saves a transaction's other party, or changes its nickname. */
export function SaveRecipientButton({
  transaction: { id, type, nickname, counterpartyName },
}: {
  transaction: Transaction;
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [saveRecipient] = useSaveRecipientMutation();
  const prefetchList = api.usePrefetch('listSavedRecipients', { force: true });
  const subject = type === 'electricity' ? 'meter' : 'recipient';
  // A top-up's other party is its payer.
  const labelKey = type === 'topup' ? 'number' : subject;

  function finishSaving() {
    setIsOpen(false);
    prefetchList();
  }

  return (
    <>
      <LinkButton
        label={
          nickname
            ? t('recipients.savedAs', { nickname })
            : t(`recipients.saveAction.${labelKey}`)
        }
        icon={nickname ? BookmarkCheck : Bookmark}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t(`recipients.saveTitle.${labelKey}`)}
      >
        <NicknameForm
          initialNickname={
            nickname ??
            (subject === 'meter'
              ? undefined
              : counterpartyName?.slice(0, MAX_NICKNAME_LENGTH))
          }
          hint={t(`recipients.nicknameHint.${subject}`)}
          saveNickname={(text) =>
            saveRecipient({
              savedRecipientDraft: { transactionId: id, nickname: text },
            })
          }
          onSaved={finishSaving}
        />
      </BottomSheet>
    </>
  );
}
