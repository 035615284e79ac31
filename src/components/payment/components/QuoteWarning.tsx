import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../api';
import { Notice, useAnnouncement } from '../../common';

/** Asks the user to check a payment. It never blocks it. */
export function QuoteWarning({ quote }: { quote: Quote | undefined }) {
  const { t } = useTranslation();

  function getMessage() {
    if (quote?.isPossibleDuplicate) {
      return t(`recipients.warnings.duplicate.${quote.direction}`);
    }
    return quote?.isFirstPayment
      ? t('recipients.warnings.firstPayment')
      : undefined;
  }

  const message = getMessage();
  useAnnouncement(message);
  return message ? <Notice tone="warning" message={message} /> : null;
}
