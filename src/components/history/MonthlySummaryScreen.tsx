import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { useGetMonthlySummaryQuery } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import {
  EmptyState,
  ErrorState,
  RefreshError,
  Screen,
  ShimmerRows,
  useErrorMessage,
  usePullToRefresh,
} from '../common';
import { MonthlySummaryView } from './components/MonthlySummaryView';

export function MonthlySummaryScreen({
  navigation,
}: RootScreenProps<'MonthlySummary'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data, error, isFetching, refetch, fulfilledTimeStamp } =
    useGetMonthlySummaryQuery();
  const refreshControl = usePullToRefresh(refetch);
  const hasActivity = data?.months.some(
    ({ moneyIn, moneyOut }) => moneyIn.total + moneyOut.total > 0
  );

  return (
    <Screen
      title={t('history.summary.title')}
      onBack={navigation.goBack}
      cachedAtMs={data && fulfilledTimeStamp}
      refreshControl={refreshControl}
    >
      {!data && !error && <ShimmerRows rowCount={6} />}
      {!data && error && (
        <ErrorState
          message={getErrorMessage(error)}
          onRetry={refetch}
          isRetrying={isFetching}
        />
      )}
      {data && <RefreshError error={error} onRetry={refetch} />}
      {data && hasActivity && <MonthlySummaryView months={data.months} />}
      {data && !hasActivity && (
        <EmptyState
          icon={ChartColumn}
          message={t('history.summary.empty')}
          action={{
            label: t('home.addMoney'),
            onPress: () => navigation.navigate('AddMoney'),
          }}
        />
      )}
    </Screen>
  );
}
