import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';
import { useGetPartnerDashboardQuery } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { EmptyState, QueryScreen } from '../common';
import { Fees } from './components/Fees';
import { PortfolioCard } from './components/PortfolioCard';
import { SponsoredLoans } from './components/SponsoredLoans';

export function PartnerDashboardScreen({
  navigation,
}: RootScreenProps<'PartnerDashboard'>) {
  const { t } = useTranslation();
  const query = useGetPartnerDashboardQuery();

  return (
    <QueryScreen
      query={query}
      cardHeights={[196, 130, 230]}
      title={t('partner.title')}
      onBack={navigation.goBack}
    >
      {(dashboard) =>
        dashboard.loanCount === 0 ? (
          <EmptyState
            icon={Handshake}
            color="brandGold"
            title={t('partner.emptyTitle')}
            message={t('partner.emptyMessage')}
          />
        ) : (
          <>
            <PortfolioCard dashboard={dashboard} />
            <Fees dashboard={dashboard} />
            <SponsoredLoans firstPage={dashboard.loans} />
          </>
        )
      }
    </QueryScreen>
  );
}
