import { useGetHomeQuery } from '../../../api';
import { useCountdown } from '../../common';

/**
 * Reads the active cash-out from Home's response, which Home keeps current and
 * the store keeps on the phone. So the code opens at an agent without network.
 */
export function useActiveCashOut() {
  const {
    data,
    error,
    isFetching,
    fulfilledTimeStamp = 0,
    refetch,
  } = useGetHomeQuery(undefined, { refetchOnMountOrArgChange: false });
  const cashOut = data?.activeCashOut;
  const remainingSeconds = useCountdown(
    cashOut && fulfilledTimeStamp + cashOut.expiresInSeconds * 1_000
  );

  return { cashOut, remainingSeconds, error, isFetching, refetch };
}
