import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../navigation/stack';
import { spacing } from '../../theme';
import { formatAmount, formatTaxType, MAX_AMOUNT } from '../../utils';
import {
  AppText,
  Button,
  Card,
  DetailRow,
  IconBadge,
  LargeAmount,
  Screen,
  transactionIcons,
  useScreenBack,
  useIsCompactWindow,
  useLanguage,
} from '../common';
import { AmountStep, useAmountInput, type PaymentDraft } from '../payment';

const PART_DIVISORS = [4, 2, 1];

export function TaxBillScreen({
  navigation,
  route,
}: RootScreenProps<'TaxBill'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useIsCompactWindow();
  const { account, name, description } = route.params.bill;
  const { minAmount = 1, maxAmount: amountDue = 0 } = route.params.bill;
  const maxAmount = Math.min(amountDue, MAX_AMOUNT);
  const amountInput = useAmountInput('tax', 0, { minAmount, maxAmount });
  const [isPayingPart, setIsPayingPart] = useState(false);
  const showBill = () => setIsPayingPart(false);
  useScreenBack(showBill, isPayingPart);

  const title = t('payment.types.tax.title');
  const allowsPart = minAmount < amountDue;
  const allowsFull = amountDue <= MAX_AMOUNT;
  const draft: PaymentDraft = {
    details: { target: { type: 'tax', account } },
    recipientName: name,
  };

  function payInFull() {
    navigation.navigate('Confirm', {
      ...draft,
      details: { ...draft.details, amount: amountDue },
    });
  }

  if (isPayingPart) {
    return (
      <AmountStep
        title={title}
        onBack={showBill}
        draft={draft}
        input={amountInput}
        quickAmounts={PART_DIVISORS.map((divisor) =>
          Math.ceil(maxAmount / divisor)
        ).filter((amount) => amount >= minAmount)}
        onChangeRecipient={navigation.goBack}
      />
    );
  }

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      footer={
        <>
          {allowsFull && (
            <Button label={t('bills.tax.payInFull')} onPress={payInFull} />
          )}
          {allowsPart && (
            <Button
              label={t('bills.tax.payPart')}
              variant={allowsFull ? 'secondary' : 'primary'}
              onPress={() => setIsPayingPart(true)}
            />
          )}
        </>
      }
    >
      <View style={styles.heading}>
        {!isCompact && <IconBadge {...transactionIcons.tax} size={56} />}
        <AppText variant="secondary" color="textSecondary">
          {t('bills.tax.amountDue')}
        </AppText>
        <LargeAmount amount={amountDue} testID="tax-amount-due" />
      </View>
      <Card>
        {name ? (
          <DetailRow label={t('payment.types.tax.nameLabel')} value={name} />
        ) : null}
        {description ? (
          <DetailRow
            label={t('bills.tax.type')}
            value={formatTaxType(description, t)}
          />
        ) : null}
        <DetailRow
          label={t('payment.types.tax.accountLabel')}
          value={account}
        />
      </Card>
      <AppText variant="secondary" color="textSecondary" align="center">
        {allowsPart
          ? t('bills.tax.partAllowed', {
              min: formatAmount(minAmount, language),
            })
          : t('bills.tax.fullOnly')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
});
