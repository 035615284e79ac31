import { useErrorMessage } from './hooks/useErrorMessage';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: unknown;
}

/** The translated error of a request. Draws nothing without one. */
export function ErrorNotice({ error }: ErrorNoticeProps) {
  const getErrorMessage = useErrorMessage();

  return error ? (
    <Notice tone="error" message={getErrorMessage(error)} />
  ) : null;
}
