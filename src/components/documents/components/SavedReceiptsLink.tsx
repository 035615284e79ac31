import FileCheck from 'lucide-react-native/icons/file-check';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../navigation/stack';
import { selectSavedReceipts, useAppSelector } from '../../../store';
import { LinkButton } from '../../common';

/** Draws nothing until a receipt is saved. */
export function SavedReceiptsLink() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const receiptCount = useAppSelector(selectSavedReceipts).length;

  return receiptCount === 0 ? null : (
    <LinkButton
      icon={FileCheck}
      label={`${t('documents.receipt.listTitle')} (${receiptCount})`}
      onPress={() => navigation.navigate('SavedReceipts')}
    />
  );
}
