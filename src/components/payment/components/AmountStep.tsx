import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
  Button,
  Chip,
  Keypad,
  LargeAmount,
  Screen,
  Touchable,
  useAnnouncement,
  useLanguage,
} from '../../common';
import type { AmountInput } from '../hooks/useAmountInput';
import { useCachedBalance } from '../hooks/useCachedBalance';
import type { EntryOverrides, EntryStep } from '../types';
import { RecipientCard } from './RecipientCard';

const COMPACT_WINDOW_HEIGHT = 640;

interface AmountStepProps extends EntryStep {
  input: AmountInput;
  quickAmounts: readonly number[];
  onContinue?: EntryOverrides['onContinue'];
}

export function AmountStep({
  draft,
  input,
  quickAmounts,
  onChangeRecipient,
  onContinue,
  ...header
}: AmountStepProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const isOffline = useIsOffline();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const balance = useCachedBalance();
  const isBalanceHidden = useAppSelector(selectIsBalanceHidden);
  const [isPasteOffered, setIsPasteOffered] = useState(false);
  const { amount, errorMessage } = input;
  // The offline banner and the button's reason take their space.
  const hasRoomForChips = !(isCompact && isOffline);
  useAnnouncement(errorMessage);

  const balanceText =
    balance === undefined || isBalanceHidden
      ? ' '
      : t('payment.amount.balance', {
          balance: formatAmount(balance, language),
        });

  function pasteAmount() {
    setIsPasteOffered(false);
    input.pasteAmount();
  }

  function openConfirm() {
    if (!input.validateAmount()) {
      return;
    }
    const payment = { ...draft, details: { ...draft.details, amount } };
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
          <Button
            label={t('common.continue')}
            onPress={openConfirm}
            disabledReason={
              isOffline ? t('common.offline.disabledReason') : undefined
            }
          />
        </View>
      }
    >
      <RecipientCard
        draft={draft}
        isCompact={isCompact}
        onChange={onChangeRecipient}
      />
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
            {errorMessage ?? balanceText}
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
              <Chip
                key={quickAmount}
                label={formatNumber(quickAmount, language)}
                isSelected={quickAmount === amount}
                onPress={() => input.setAmount(quickAmount)}
              />
            ))
          )}
        </View>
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
    marginHorizontal: -spacing.lg,
  },
});
