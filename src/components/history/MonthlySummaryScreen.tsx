import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { useGetMonthlySummaryQuery } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { EmptyState, QueryScreen } from '../common';
import { MonthlySummaryView } from './components/MonthlySummaryView';

export function MonthlySummaryScreen({
  navigation,
}: RootScreenProps<'MonthlySummary'>) {
  const { t } = useTranslation();
  const query = useGetMonthlySummaryQuery();

  return (
    <QueryScreen
      query={query}
      cardHeights={[230, 56, 160]}
      title={t('history.summary.title')}
      onBack={navigation.goBack}
    >
      {({ months }) =>
        months.some(
          ({ moneyIn, moneyOut }) => moneyIn.total + moneyOut.total > 0
        ) ? (
          <MonthlySummaryView months={months} />
        ) : (
          <EmptyState
            icon={ChartColumn}
            message={t('history.summary.empty')}
            action={{
              label: t('home.addMoney'),
              onPress: () => navigation.navigate('AddMoney'),
            }}
          />
        )
      }
    </QueryScreen>
  );
}
