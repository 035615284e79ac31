import Repeat from 'lucide-react-native/icons/repeat';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Transaction } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { selectUser, useAppSelector } from '../../../store';
import { spacing } from '../../../theme';
import { Button, LinkButton } from '../../common';
import { canSaveCounterparty, SaveRecipientButton } from '../../recipients';
import { createRepeatedDetails } from '../utils/repeatedPayment';

interface RepeatActionsProps {
  transaction: Transaction;
}

/** Each Confirm has its own idempotency key, so a repeat is a new payment. */
function useRepeat(transaction: Transaction) {
  const navigation = useRootNavigation();
  const details = createRepeatedDetails(transaction);
  const recipientName = transaction.counterpartyName;
  return (
    details &&
    (() => navigation.navigate('Confirm', { details, recipientName }))
  );
}

export function RetryButton({ transaction }: RepeatActionsProps) {
  const { t } = useTranslation();
  const openConfirm = useRepeat(transaction);

  return openConfirm && transaction.status === 'failed' ? (
    <Button
      variant="secondary"
      label={t(
        transaction.type === 'cashout' ? 'cashout.retry' : 'recipients.retry'
      )}
      icon={RotateCw}
      onPress={openConfirm}
    />
  ) : null;
}

/** Pay again and Save, under the details of a successful payment. */
export function RepeatActions({ transaction }: RepeatActionsProps) {
  const { t } = useTranslation();
  const openConfirm = useRepeat(transaction);
  const ownPhone = useAppSelector(selectUser)?.phone;
  const canSave = canSaveCounterparty(transaction, ownPhone);

  if (transaction.status !== 'success' || !(openConfirm || canSave)) {
    return null;
  }
  return (
    <View style={styles.actions}>
      {openConfirm && (
        <LinkButton
          label={t(`recipients.payAgain.${transaction.direction}`)}
          icon={Repeat}
          onPress={openConfirm}
        />
      )}
      {canSave && <SaveRecipientButton transaction={transaction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
