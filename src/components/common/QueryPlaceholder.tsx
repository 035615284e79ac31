import { ErrorState } from './EmptyState';
import { useErrorMessage } from './hooks/useErrorMessage';
import { ShimmerCards, ShimmerRows } from './Shimmer';

interface QueryPlaceholderProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  rowCount?: number;
  /** Shows cards of these heights instead of rows. */
  cardHeights?: readonly number[];
}

/** The loading or error state of a query that has no data yet. */
export function QueryPlaceholder({
  error,
  rowCount = 5,
  cardHeights,
  ...retryProps
}: QueryPlaceholderProps) {
  const getErrorMessage = useErrorMessage();

  if (error) {
    return <ErrorState {...retryProps} message={getErrorMessage(error)} />;
  }
  return cardHeights ? (
    <ShimmerCards heights={cardHeights} />
  ) : (
    <ShimmerRows rowCount={rowCount} />
  );
}
