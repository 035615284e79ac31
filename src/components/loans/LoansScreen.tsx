import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { useGetLoanOverviewQuery, type LoanProduct } from '../../api';
import { useRootNavigation } from '../../navigation/stack';
import { selectUser, useAppSelector } from '../../store';
import {
  AppText,
  Card,
  EmptyState,
  IconBadge,
  ListRow,
  QueryScreen,
  transactionIcons,
} from '../common';
import { ActiveLoanCard } from './components/ActiveLoanCard';
import { LoanList } from './components/LoanList';
import { ProductCard } from './components/ProductCard';

function Products({ products }: { products: readonly LoanProduct[] }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText role="heading" variant="section">
        {t('loans.apply.title')}
      </AppText>
      {products.map((product) => (
        <ProductCard key={product.id} product={product} />
      ))}
      {products.length === 0 ? (
        <EmptyState icon={HandCoins} message={t('loans.tab.noProducts')} />
      ) : (
        <AppText variant="secondary" color="textSecondary">
          {t('loans.tab.promise')}
        </AppText>
      )}
    </>
  );
}

export function LoansScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isPartner = useAppSelector((state) => selectUser(state)?.isPartner);
  const query = useGetLoanOverviewQuery();

  return (
    <QueryScreen
      query={query}
      cardHeights={[120, 120]}
      isTab
      title={t('common.tabs.loans')}
    >
      {({ products, applications, activeLoans, closedLoans }) => (
        <>
          {activeLoans.map((loan) => (
            <ActiveLoanCard key={loan.id} loan={loan} />
          ))}
          {isPartner && (
            <Card>
              <ListRow
                title={t('partner.title')}
                subtitle={t('partner.subtitle')}
                leading={<IconBadge {...transactionIcons.partner_fee} />}
                hasChevron
                onPress={() => navigation.navigate('PartnerDashboard')}
              />
            </Card>
          )}
          <LoanList title={t('loans.tab.applications')} loans={applications} />
          <Products products={products} />
          <LoanList title={t('loans.tab.closedLoans')} loans={closedLoans} />
        </>
      )}
    </QueryScreen>
  );
}
