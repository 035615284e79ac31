import { useTranslation } from 'react-i18next';
import { useGetPaymentRequestQuery } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { QueryScreen } from '../common';
import { RequestCard } from './components/RequestCard';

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
      cardHeights={[230]}
      title={t('payment.types.request_pay.title')}
      onBack={navigation.goBack}
    >
      {(request) => <RequestCard request={request} />}
    </QueryScreen>
  );
}
