import type { ReactNode } from 'react';
import { QueryPlaceholder } from './QueryPlaceholder';
import { usePullToRefresh } from './hooks/usePullToRefresh';
import { RefreshError } from './RefreshError';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';

interface QueryScreenProps<Data> extends ScreenHeaderProps {
  /** The result of an RTK Query hook. */
  query: {
    currentData?: Data;
    error?: unknown;
    isFetching: boolean;
    fulfilledTimeStamp?: number;
    refetch: () => PromiseLike<unknown>;
  };
  children?: (data: Data) => ReactNode;
  /** The cards of the loaded screen, for its shimmer. The default is rows. */
  cardHeights?: readonly number[];
  footer?: ReactNode;
  testID?: string;
}

/** A screen of one query, with its loading, error, offline and refresh states. */
export function QueryScreen<Data>({
  query: { currentData, error, isFetching, fulfilledTimeStamp, refetch },
  children,
  cardHeights,
  ...screenProps
}: QueryScreenProps<Data>) {
  const refreshControl = usePullToRefresh(refetch);

  function renderContent() {
    if (currentData !== undefined) {
      return (
        <>
          <RefreshError error={error} onRetry={refetch} />
          {children?.(currentData)}
        </>
      );
    }
    return (
      <QueryPlaceholder
        error={error}
        onRetry={refetch}
        isRetrying={isFetching}
        cardHeights={cardHeights}
      />
    );
  }

  return (
    <Screen
      {...screenProps}
      cachedAtMs={fulfilledTimeStamp}
      refreshControl={refreshControl}
    >
      {renderContent()}
    </Screen>
  );
}
