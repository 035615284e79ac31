import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetHomeQuery } from '../../api';
import { useRootNavigation } from '../../navigation/stack';
import { selectUser, useAppSelector } from '../../store';
import { formatRecentTime, getHour } from '../../utils';
import { ActiveCashOutCard } from '../cashout';
import {
  LinkButton,
  RefreshError,
  Screen,
  SectionHeader,
  ShimmerRows,
  useLanguage,
  usePullToRefresh,
} from '../common';
import { DeletionNotice } from '../deletion';
import { DueLoanCard } from '../loans';
import { PermissionOffer } from '../notifications';
import { RequestsCard } from '../requests';
import { BalanceCard } from './components/BalanceCard';
import { Greeting } from './components/Greeting';
import { LastTokenCard } from './components/LastTokenCard';
import { QuickActions } from './components/QuickActions';
import { RecentTransactions } from './components/RecentTransactions';
import { WalletNotices } from './components/WalletNotices';

export function HomeScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const user = useAppSelector(selectUser);
  const { data: home, error, fulfilledTimeStamp, refetch } = useGetHomeQuery();
  const refreshControl = usePullToRefresh(refetch);

  const seeAllLink = (
    <LinkButton
      label={t('home.seeAll')}
      onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
    />
  );

  return (
    <Screen
      isTab
      cachedAtMs={home && fulfilledTimeStamp}
      refreshControl={refreshControl}
      testID="home-screen"
    >
      {user && (
        <Greeting
          fullName={user.fullName}
          hour={getHour(Date.now())}
          hasUnread={home?.hasUnreadNotifications}
        />
      )}
      <BalanceCard balance={home?.wallet.balance} hasError={Boolean(error)} />
      <RefreshError error={error} onRetry={refetch} />
      <DeletionNotice />
      {home && <WalletNotices wallet={home.wallet} />}
      {home?.dueLoan && <DueLoanCard loan={home.dueLoan} />}
      <ActiveCashOutCard />
      <QuickActions />
      <RequestsCard pendingCount={home?.pendingRequestCount} />
      {Boolean(home?.recentTransactions.length) && <PermissionOffer />}
      {home?.lastElectricityPurchase && (
        <LastTokenCard
          purchase={home.lastElectricityPurchase}
          timeLabel={formatRecentTime(
            home.lastElectricityPurchase.createdAt,
            language
          )}
        />
      )}
      {(home || !error) && (
        <View>
          <SectionHeader
            title={t('home.recent')}
            action={home?.recentTransactions.length ? seeAllLink : null}
          />
          {home ? (
            <RecentTransactions transactions={home.recentTransactions} />
          ) : (
            <ShimmerRows rowCount={5} />
          )}
        </View>
      )}
    </Screen>
  );
}
