import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../navigation/stack';
import {
  selectIsBalanceHidden,
  useAppSelector,
  useIsOffline,
} from '../../../store';
import { spacing } from '../../../theme';
import { formatAmount, formatNumber } from '../../../utils';
import {
  AppText,
  Chip,
  ErrorNotice,
  Keypad,
  LargeAmount,
  Screen,
  SubmitButton,
  Touchable,
  useAnnouncement,
  useIsCompactWindow,
  useLanguage,
} from '../../common';
import type { AmountInput } from '../hooks/useAmountInput';
import { useCachedBalance } from '../hooks/useCachedBalance';
import type { EntryOverrides, EntryStep } from '../types';
import { useCatalog } from '../hooks/useCatalog';
import { NoteButton, type NoteInput } from './NoteButton';
import { QuickAmountChip } from './QuickAmountChip';
import { RecipientCard } from './RecipientCard';

/** The button of a step whose `onContinue` sends a request itself. */
export interface ContinueState {
  label: string;
  isLoading: boolean;
  error: unknown;
}

interface AmountStepProps extends EntryStep {
  input: AmountInput;
  quickAmounts: readonly number[];
  onContinue?: EntryOverrides['onContinue'];
  continueState?: ContinueState;
  note?: NoteInput;
}

export function AmountStep({
  draft,
  input,
  quickAmounts,
  onChangeRecipient,
  onContinue,
  continueState,
  note,
  ...header
}: AmountStepProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const isOffline = useIsOffline();
  const isCompact = useIsCompactWindow();
  const balance = useCachedBalance();
  const isBalanceHidden = useAppSelector(selectIsBalanceHidden);
  const [isPasteOffered, setIsPasteOffered] = useState(false);
  const { amount, errorMessage } = input;
  const { destination } = draft.details.target;
  const fee = useCatalog().findTransferFee(destination, amount);
  // A note, or the offline banner and the button's reason, take their space.
  const hasRoomForChips = isPasteOffered || !(isCompact && (isOffline || note));
  const hasRoomForNote = !(isCompact && (isOffline || isPasteOffered));
  useAnnouncement(errorMessage);

  const balanceText =
    balance === undefined || isBalanceHidden
      ? undefined
      : t('payment.amount.balance', {
          balance: formatAmount(balance, language),
        });
  const feeText =
    fee && !continueState
      ? t('transfer.fee', { fee: formatNumber(fee, language) })
      : undefined;
  const caption = [feeText, balanceText].filter(Boolean).join(' · ') || ' ';

  function pasteAmount() {
    setIsPasteOffered(false);
    input.pasteAmount();
  }

  function openConfirm() {
    if (!input.validateAmount()) {
      return;
    }
    const payment = {
      ...draft,
      details: {
        ...draft.details,
        ...(note && { note: note.text.trim() }),
        amount,
      },
    };
    if (onContinue) {
      onContinue(payment);
    } else {
      navigation.navigate('Confirm', payment);
    }
  }

  return (
    <Screen
      {...header}
      contentStyle={styles.content}
      footer={
        <View style={!isCompact && styles.spaciousFooter}>
          <Keypad
            cornerKey="000"
            onDigits={input.appendDigits}
            onDelete={input.deleteDigit}
          />
          <ErrorNotice error={continueState?.error} />
          <SubmitButton
            label={continueState?.label ?? t('common.continue')}
            isLoading={continueState?.isLoading}
            onPress={openConfirm}
          />
        </View>
      }
    >
      <RecipientCard draft={draft} onChange={onChangeRecipient} />
      <View style={[styles.amount, !isCompact && styles.spaciousAmount]}>
        <View>
          <Touchable
            accessibilityHint={t('payment.amount.pasteHint')}
            onLongPress={() => setIsPasteOffered(true)}
          >
            <LargeAmount
              amount={amount}
              variant={isCompact ? 'balance' : 'amountEntry'}
              color={amount === 0 ? 'outline' : 'text'}
              testID="entered-amount"
            />
          </Touchable>
          <AppText
            role={errorMessage ? 'alert' : undefined}
            variant="secondary"
            color={errorMessage ? 'error' : 'textSecondary'}
            align="center"
          >
            {errorMessage ?? caption}
          </AppText>
        </View>
        <View style={[styles.chips, !hasRoomForChips && styles.hidden]}>
          {isPasteOffered ? (
            <>
              <Chip
                label={t('payment.amount.paste')}
                onPress={pasteAmount}
                isSelected
              />
              <Chip
                label={t('common.cancel')}
                onPress={() => setIsPasteOffered(false)}
              />
            </>
          ) : (
            quickAmounts.map((quickAmount) => (
              <QuickAmountChip
                key={quickAmount}
                amount={quickAmount}
                isSelected={quickAmount === amount}
                onSelect={input.setAmount}
              />
            ))
          )}
        </View>
        {note && hasRoomForNote && (
          <NoteButton {...note} isShared={destination === 'user'} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingBottom: 0 },
  amount: { flexGrow: 1, justifyContent: 'center' },
  spaciousAmount: { gap: spacing.md },
  spaciousFooter: { gap: spacing.md },
  hidden: { display: 'none' },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
  },
});
