import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateGuestQuoteMutation } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { useIsOffline } from '../../store';
import {
  formatAmount,
  formatPhoneNumber,
  preventLineBreaks,
} from '../../utils';
import {
  Notice,
  RefreshError,
  Screen,
  SubmitButton,
  useScreenBack,
  useLanguage,
} from '../common';
import { QuoteSummary, QuoteWarning, RecipientCard } from '../payment';
import { useGuestSubmission } from './hooks/useGuestSubmission';
import { useStoredPurchases } from './hooks/useStoredPurchases';
import { hasDuplicatePurchase } from './utils/hasDuplicatePurchase';

export function GuestConfirmScreen({
  navigation,
  route,
}: RootScreenProps<'GuestConfirm'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { order, recipientName } = route.params;
  const isPossibleDuplicate = hasDuplicatePurchase(
    useStoredPurchases(),
    order.details
  );
  const [createQuote, { data, error, isLoading }] =
    useCreateGuestQuoteMutation();
  const quote = isLoading || error ? undefined : data;
  const refreshQuote = useCallback(() => {
    createQuote({ guestOrder: order });
  }, [createQuote, order]);
  const { submitOrder, isSubmitting, errorMessage } = useGuestSubmission(
    order,
    refreshQuote
  );

  useEffect(() => {
    if (!isOffline) {
      refreshQuote();
    }
  }, [isOffline, refreshQuote]);

  // Going back during the request would allow a second prompt.
  function closeScreens(screenCount: number) {
    if (!isSubmitting) {
      navigation.pop(screenCount);
    }
  }
  useScreenBack(() => closeScreens(1), isSubmitting);

  return (
    <Screen
      title={t('payment.confirm.title')}
      onBack={() => closeScreens(1)}
      footer={
        <>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          <QuoteWarning quote={{ direction: 'out', isPossibleDuplicate }} />
          <RefreshError error={error} onRetry={refreshQuote} />
          <SubmitButton
            label={
              quote
                ? t('payment.confirm.submit.out', {
                    total: formatAmount(quote.total, language),
                  })
                : t('common.confirm')
            }
            disabled={!quote}
            isLoading={isSubmitting}
            onPress={() => quote && submitOrder(quote.total)}
          />
        </>
      }
    >
      <RecipientCard
        draft={{ details: order.details, recipientName }}
        onChange={() => closeScreens(2)}
      />
      <QuoteSummary
        details={order.details}
        quote={quote}
        isLoading={!quote && !error && !isOffline}
      />
      <Notice
        message={t('guest.confirm.prompt', {
          payer: preventLineBreaks(formatPhoneNumber(order.payerPhone)),
        })}
      />
    </Screen>
  );
}
