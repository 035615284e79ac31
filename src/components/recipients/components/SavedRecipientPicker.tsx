import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListSavedRecipientsQuery, type SavedRecipient } from '../../../api';
import { selectUser, useAppSelector } from '../../../store';
import { RefreshError, SectionHeader } from '../../common';
import { SavedRecipientList } from './SavedRecipientList';

interface SavedRecipientPickerProps<Values> {
  isOffered: (recipient: SavedRecipient) => boolean;
  /** Returns the form values that name the recipient. */
  createValues: (recipient: SavedRecipient) => Partial<Values>;
}

/** Fills in and submits the enclosing form. A guest has no saved recipients. */
export function SavedRecipientPicker<Values>({
  isOffered,
  createValues,
}: SavedRecipientPickerProps<Values>) {
  const { t } = useTranslation();
  const form = useForm();
  const isGuest = !useAppSelector(selectUser);
  const { data, error, refetch } = useListSavedRecipientsQuery(undefined, {
    skip: isGuest,
  });
  const recipients = data?.savedRecipients.filter(isOffered) ?? [];

  function submitRecipient(recipient: SavedRecipient) {
    for (const [name, value] of Object.entries(createValues(recipient))) {
      form.change(name, value);
    }
    form.submit();
  }

  if (recipients.length === 0) {
    return data ? null : <RefreshError error={error} onRetry={refetch} />;
  }
  return (
    <View>
      <SectionHeader title={t('recipients.saved')} />
      <SavedRecipientList recipients={recipients} onPress={submitRecipient} />
    </View>
  );
}
