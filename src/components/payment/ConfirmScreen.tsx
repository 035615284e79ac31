import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../navigation/stack';
import { useIsOffline } from '../../store';
import { spacing } from '../../theme';
import { formatAmount } from '../../utils';
import { PinSheet } from '../auth';
import {
  AppText,
  Button,
  CounterpartyBadge,
  Notice,
  RefreshError,
  Screen,
  useErrorMessage,
  useIsCompactWindow,
  useLanguage,
} from '../common';
import { QuoteSummary } from './components/QuoteSummary';
import { QuoteWarning } from './components/QuoteWarning';
import { useCatalog } from './hooks/useCatalog';
import { useConfirmPayment } from './hooks/useConfirmPayment';
import { useRecipientLabels } from './hooks/useRecipientLabels';

export function ConfirmScreen({
  navigation,
  route,
}: RootScreenProps<'Confirm'>) {
  const { t } = useTranslation();
  const isCompact = useIsCompactWindow();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { details, recipientName } = route.params;
  const { type } = details.target;
  const payment = useConfirmPayment(details);
  const { quote, quoteError } = payment;
  const { name = recipientName, ...quotedAccount } = quote?.recipient ?? {};
  const recipient = useRecipientLabels({
    details: { target: { ...details.target, ...quotedAccount } },
    recipientName: name,
  });
  const minTopupAmount = useCatalog().findAmountRange('topup')?.minAmount ?? 0;
  const direction = quote?.direction ?? 'out';
  const refusal = quote?.refusal;
  const errorMessage = refusal ? getErrorMessage(refusal) : payment.submitError;

  function addMissingAmount() {
    payment.clearSubmitError();
    navigation.push('AddMoney', {
      amount: Math.max(Number(refusal?.params.missingAmount), minTopupAmount),
    });
  }

  function getDisabledReason() {
    if (payment.isBlockedByEarlierPayment) {
      return t('payment.confirm.earlierPayment');
    }
    return isOffline ? t('common.offline.disabledReason') : undefined;
  }

  const action =
    refusal?.code === 'insufficient_balance'
      ? {
          label: t('payment.confirm.addMoney'),
          icon: Plus,
          onPress: addMissingAmount,
        }
      : {
          label: quote
            ? t(`payment.confirm.submit.${direction}`, {
                total: formatAmount(quote.total, language),
              })
            : t('common.confirm'),
          disabled: !quote || Boolean(refusal),
          onPress: () => quote && payment.openSheet(quote.total),
        };

  return (
    <Screen
      title={t('payment.confirm.title')}
      onBack={navigation.goBack}
      footer={
        <>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          {!refusal && <QuoteWarning quote={quote} />}
          <RefreshError error={quoteError} onRetry={payment.refreshQuote} />
          <Button {...action} disabledReason={getDisabledReason()} />
        </>
      }
    >
      <View style={styles.recipient}>
        {!isCompact && <CounterpartyBadge type={type} name={name} size={56} />}
        <AppText variant="section" align="center">
          {recipient.title}
        </AppText>
        <AppText variant="secondary" color="textSecondary" align="center">
          {recipient.subtitle}
        </AppText>
      </View>
      <QuoteSummary
        details={details}
        quote={quote}
        isLoading={!quote && !quoteError && !isOffline}
      />
      <PinSheet
        isOpen={payment.isSheetOpen}
        onClose={payment.closeSheet}
        title={t(`payment.confirm.pinTitle.${direction}`, {
          total: formatAmount(payment.approvedTotal, language),
        })}
        biometricTitle={t(`payment.confirm.submit.${direction}`, {
          total: formatAmount(payment.approvedTotal, language),
        })}
        onSubmit={payment.submitCredential}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  recipient: { alignItems: 'center', gap: spacing.xs },
});
