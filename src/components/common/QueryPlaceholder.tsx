import { ErrorState } from './EmptyState';
import { useErrorMessage } from './hooks/useErrorMessage';
import { ShimmerRows } from './Shimmer';

interface QueryPlaceholderProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  rowCount: number;
}

/** The loading or error state of a query that has no data yet. */
export function QueryPlaceholder({
  error,
  rowCount,
  ...retryProps
}: QueryPlaceholderProps) {
  const getErrorMessage = useErrorMessage();

  return error ? (
    <ErrorState {...retryProps} message={getErrorMessage(error)} />
  ) : (
    <ShimmerRows rowCount={rowCount} />
  );
}
