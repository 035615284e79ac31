import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../store';
import { useErrorMessage } from './hooks/useErrorMessage';
import { Notice } from './Notice';

interface RefreshErrorProps {
  error: unknown;
  onRetry: () => void;
}

/** Reports a failed request beside a screen's content. Offline, the banner does. */
export function RefreshError({ error, onRetry }: RefreshErrorProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();

  if (!error || isOffline) {
    return null;
  }
  return (
    <Notice
      tone="error"
      message={getErrorMessage(error)}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
