import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../api';
import { Notice, useAnnouncement } from '../../common';

interface QuoteWarningProps {
  quote:
    | Pick<Quote, 'direction' | 'isFirstPayment' | 'isPossibleDuplicate'>
    | undefined;
}

/** Asks the user to check a payment. It never blocks it. */
export function QuoteWarning({ quote }: QuoteWarningProps) {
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
