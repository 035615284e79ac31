import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../../theme';

/** Returns a `refreshControl` that spins for a pull, not a background refetch. */
export function usePullToRefresh(refetch: () => PromiseLike<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    try {
      await refetch();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
