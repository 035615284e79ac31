import { useTranslation } from 'react-i18next';
import { useGetPaymentRequestQuery } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { QueryScreen } from '../common';
import { RequestActions } from './components/RequestActions';
import { RequestOverview } from './components/RequestOverview';

/** One request, as its notification opens it. */
export function RequestScreen({
  navigation,
  route,
}: RootScreenProps<'Request'>) {
  const { t } = useTranslation();
  const query = useGetPaymentRequestQuery({ id: route.params.requestId });

  return (
    <QueryScreen
      query={query}
      cardHeights={[210, 80]}
      title={t('payment.types.request_pay.title')}
      onBack={navigation.goBack}
      footer={
        query.currentData && (
          <RequestActions
            key={query.currentData.id}
            request={query.currentData}
          />
        )
      }
    >
      {(request) => <RequestOverview request={request} />}
    </QueryScreen>
  );
}
