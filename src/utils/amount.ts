import type { Language } from '../i18n';

export const CURRENCY = 'RWF';
export const MAX_AMOUNT = 10_000_000;

const NO_BREAK_SPACE = '\u00a0';

export type AmountError =
  'empty' | 'negative' | 'fractional' | 'invalidFormat' | 'tooLarge';

type AmountParseResult =
  | { amount: number; error?: undefined }
  | { amount?: undefined; error: AmountError };

/** Formats an integer as `12,500`, or `12 500` in French. */
export function formatNumber(value: number, language: Language): string {
  const separator = language === 'fr' ? NO_BREAK_SPACE : ',';
  return String(value).replace(/\B(?=(\d{3})+$)/g, separator);
}

/** Formats the decimal `19.5`, as `19,5` in French. */
export function formatDecimal(decimal: string, language: Language): string {
  return language === 'fr' ? decimal.replace('.', ',') : decimal;
}

/** Formats whole francs as `12,500 RWF`, with no line break opportunity. */
export function formatAmount(amount: number, language: Language): string {
  return `${formatNumber(amount, language)}${NO_BREAK_SPACE}${CURRENCY}`;
}

/**
 * Parses typed or pasted whole francs. A comma, period or space is a thousands
 * separator only between groups of three digits, so `500,50` is never 50050.
 */
export function parseAmount(
  input: string,
  maxAmount = MAX_AMOUNT
): AmountParseResult {
  const text = input
    .replace(/\b(rwf|frw|rf)|(rwf|frw|rf)\b/i, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (text === '') {
    return { error: 'empty' };
  }
  if (/^[-−–]/.test(text)) {
    return { error: 'negative' };
  }
  if (!/^(\d+|[1-9]\d{0,2}([,. ])\d{3}(\2\d{3})*)$/.test(text)) {
    const hasFraction = /^[\d,. ]*[,.]\d{1,2}$/.test(text);
    return { error: hasFraction ? 'fractional' : 'invalidFormat' };
  }
  const amount = Number(text.replace(/\D/g, ''));
  return amount > maxAmount ? { error: 'tooLarge' } : { amount };
}
