import { useTranslation } from 'react-i18next';
import { useGetPaymentRequestQuery } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import {
  ErrorState,
  RefreshError,
  Screen,
  ShimmerRows,
  useErrorMessage,
} from '../common';
import { RequestCard } from './components/RequestCard';

/** One request, as its notification opens it. */
export function RequestScreen({
  navigation,
  route,
}: RootScreenProps<'Request'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const query = useGetPaymentRequestQuery({ id: route.params.requestId });
  const { currentData: request, error, refetch } = query;

  return (
    <Screen
      title={t('payment.types.request_pay.title')}
      onBack={navigation.goBack}
      cachedAtMs={request && query.fulfilledTimeStamp}
    >
      {request && <RefreshError error={error} onRetry={refetch} />}
      {request && <RequestCard request={request} />}
      {!request &&
        (error ? (
          <ErrorState
            message={getErrorMessage(error)}
            onRetry={refetch}
            isRetrying={query.isFetching}
          />
        ) : (
          <ShimmerRows rowCount={1} />
        ))}
    </Screen>
  );
}
