import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useDeclinePaymentRequestMutation,
  type DeclineReason,
  type PaymentRequest,
} from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { useIsOffline } from '../../../store';
import { spacing } from '../../../theme';
import {
  AppText,
  Button,
  ErrorNotice,
  useAnnouncement,
  useHasLargeText,
} from '../../common';
import { DeclineSheet } from './DeclineSheet';

interface PayerActionsProps {
  request: PaymentRequest;
}

export function PayerActions({ request }: PayerActionsProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOffline = useIsOffline();
  const isStacked = useHasLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [declineRequest, decline] = useDeclinePaymentRequestMutation();
  const { id, counterparty, counterpartyName, amount, reason } = request;
  const isPending = request.status === 'pending';
  // After a decline, `request` stays pending until it is refetched.
  const canAnswer = isPending && !isOffline && !decline.isSuccess;
  useAnnouncement(
    decline.isSuccess ? t('requests.status.declined') : undefined
  );

  function openConfirm() {
    navigation.navigate('Confirm', {
      details: {
        target: { type: 'request_pay', account: counterparty, productCode: id },
        amount,
        note: reason,
      },
      recipientName: counterpartyName,
    });
  }

  function submitDecline(declineReason: DeclineReason) {
    setIsSheetOpen(false);
    declineRequest({ id, paymentRequestDecline: { reason: declineReason } });
  }

  return (
    <View style={styles.container}>
      <ErrorNotice error={decline.error} />
      {isOffline && isPending && (
        <AppText variant="secondary" color="warning">
          {t('common.offline.disabledReason')}
        </AppText>
      )}
      <View style={[styles.buttons, !isStacked && styles.row]}>
        {isPending && (
          <Button
            label={t('requests.decline')}
            variant="secondary"
            onPress={() => setIsSheetOpen(true)}
            isLoading={decline.isLoading}
            disabled={!canAnswer}
            style={!isStacked && styles.column}
          />
        )}
        <Button
          label={t('requests.approve')}
          onPress={openConfirm}
          disabled={!canAnswer || decline.isLoading}
          style={!isStacked && styles.column}
        />
      </View>
      <DeclineSheet
        isOpen={isSheetOpen && isPending}
        onClose={() => setIsSheetOpen(false)}
        requesterName={counterpartyName}
        onSelect={submitDecline}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginTop: spacing.sm },
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
