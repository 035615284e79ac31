import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../common';

export function LoansScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('common.tabs.loans')}>
      <EmptyState
        icon={HandCoins}
        color="success"
        title={t('loans.emptyTitle')}
        message={t('loans.emptyMessage')}
      />
    </Screen>
  );
}
