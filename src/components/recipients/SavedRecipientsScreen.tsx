import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListSavedRecipientsQuery, type SavedRecipient } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { BottomSheet, EmptyState, QueryScreen } from '../common';
import { RecipientEditor } from './components/RecipientEditor';
import { SavedRecipientList } from './components/SavedRecipientList';

export function SavedRecipientsScreen({
  navigation,
}: RootScreenProps<'SavedRecipients'>) {
  const { t } = useTranslation();
  const query = useListSavedRecipientsQuery();
  // The recipient outlives isOpen, so the sheet keeps its content while it closes.
  const [editedRecipient, setEditedRecipient] = useState<SavedRecipient>();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  function openSheet(recipient: SavedRecipient) {
    setEditedRecipient(recipient);
    setIsOpen(true);
  }

  return (
    <>
      <QueryScreen
        title={t('recipients.title')}
        onBack={navigation.goBack}
        query={query}
        cardHeights={[184]}
      >
        {({ savedRecipients }) =>
          savedRecipients.length > 0 ? (
            <SavedRecipientList
              recipients={savedRecipients}
              onPress={openSheet}
            />
          ) : (
            <EmptyState
              icon={Bookmark}
              message={t('recipients.emptyMessage')}
              action={{
                label: t('recipients.openHistory'),
                onPress: () => navigation.popTo('Tabs', { screen: 'History' }),
              }}
            />
          )
        }
      </QueryScreen>
      <BottomSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('recipients.editTitle')}
      >
        {editedRecipient && (
          <RecipientEditor
            key={editedRecipient.id}
            recipient={editedRecipient}
            onDone={closeSheet}
          />
        )}
      </BottomSheet>
    </>
  );
}
