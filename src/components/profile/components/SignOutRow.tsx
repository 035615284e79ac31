import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutSheet } from '../../auth';
import { IconBadge, ListRow } from '../../common';

export function SignOutRow() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        title={t('auth.signOut.action')}
        titleColor="error"
        leading={<IconBadge icon={LogOut} color="error" size={36} />}
        onPress={() => setIsSheetOpen(true)}
      />
      <SignOutSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
