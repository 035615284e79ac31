import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../navigation/stack';
import { IconBadge, ListRow } from '../../common';

/** Profile's link to the saved recipients. */
export function SavedRecipientsRow() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <ListRow
      title={t('recipients.title')}
      leading={<IconBadge icon={Bookmark} size={36} />}
      hasChevron
      onPress={() => navigation.navigate('SavedRecipients')}
    />
  );
}
