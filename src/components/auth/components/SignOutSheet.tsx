import { useTranslation } from 'react-i18next';
import { signOut, useAppDispatch } from '../../../store';
import { ConfirmSheet } from '../../common';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet(sheetProps: SignOutSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <ConfirmSheet
      {...sheetProps}
      onConfirm={() => dispatch(signOut())}
      title={t('auth.signOut.title')}
      message={t('auth.signOut.message')}
      confirmLabel={t('auth.signOut.action')}
      closeLabel={t('common.cancel')}
    />
  );
}
