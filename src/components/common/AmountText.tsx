import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts, typography, type ColorName } from '../../theme';
import { CURRENCY, formatAmount, formatNumber } from '../../utils';
import { AppText } from './AppText';
import { useLanguage } from './hooks/useLanguage';

const HIDDEN_AMOUNT = '••••';
const CURRENCY_WIDTH = 48;
// The advance width of a tabular digit in Inter Bold, with a margin.
const DIGIT_WIDTH_EM = 0.64;
const LINE_HEIGHT_EM = 1.25;

interface LargeAmountProps {
  amount: number;
  variant?: 'balance' | 'amountEntry';
  color?: ColorName;
  isHidden?: boolean;
  testID?: string;
}

/** A screen's dominant number, centered. It shrinks to fit on one line. */
export function LargeAmount({
  amount,
  variant = 'balance',
  color,
  isHidden,
  testID,
}: LargeAmountProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  const text = isHidden ? HIDDEN_AMOUNT : formatNumber(amount, language);
  const maxFontSize = typography[variant].fontSize;
  const fittedFontSize =
    (width - CURRENCY_WIDTH) / (text.length * DIGIT_WIDTH_EM);
  const fontSize =
    width > CURRENCY_WIDTH
      ? Math.min(maxFontSize, fittedFontSize)
      : maxFontSize;

  return (
    <View
      style={[styles.container, { minHeight: maxFontSize * LINE_HEIGHT_EM }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <AppText
        variant={variant}
        color={color}
        align="center"
        allowFontScaling={false}
        aria-label={
          isHidden ? t('common.amountHidden') : formatAmount(amount, language)
        }
        style={[styles.digits, { fontSize }]}
        testID={testID}
      >
        {text}
        {!isHidden && (
          <Text style={styles.currency}>{`\u00a0${CURRENCY}`}</Text>
        )}
      </AppText>
    </View>
  );
}

interface AmountTextProps {
  amount: number;
  /** A credit is green with `+`, a debit white with `−`. */
  sign?: 'credit' | 'debit';
  /** Strikes out an amount that did not move. */
  isVoid?: boolean;
  isHidden?: boolean;
}

/** The amount of a list row, without the currency. */
export function AmountText({
  amount,
  sign,
  isVoid,
  isHidden,
}: AmountTextProps) {
  const { t } = useTranslation();
  const language = useLanguage();

  if (isHidden) {
    return (
      <AppText color="textSecondary" aria-label={t('common.amountHidden')}>
        {HIDDEN_AMOUNT}
      </AppText>
    );
  }

  const prefix = sign && !isVoid ? { credit: '+', debit: '−' }[sign] : '';
  const color = sign === 'credit' ? 'success' : 'text';
  return (
    <AppText
      weight="semibold"
      color={isVoid ? 'textSecondary' : color}
      aria-label={prefix + formatAmount(amount, language)}
      style={[styles.digits, isVoid && styles.void]}
    >
      {prefix + formatNumber(amount, language)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
  currency: {
    color: colors.textSecondary,
    fontFamily: fonts.semibold,
    fontSize: typography.section.fontSize,
    letterSpacing: 0,
  },
  void: { textDecorationLine: 'line-through' },
});
