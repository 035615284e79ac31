import type { Language } from '../../../i18n';
import { formatNumber, normalizeDigits, parseAmount } from '../../../utils';

function isOneCharacterEdit(firstText: string, secondText: string): boolean {
  const [shorter, longer] =
    firstText.length < secondText.length
      ? [firstText, secondText]
      : [secondText, firstText];
  return Array.from(longer).some(
    (_, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter
  );
}

/**
 * Regroups an amount field's digits after an edit. A keystroke may misplace a
 * separator, so only its digits count. Text that is not a whole amount, pasted or
 * typed after a comma, stays as it is, so that validation can name the problem.
 */
export function formatAmountEdit(
  previousText: string,
  text: string,
  language: Language
): string {
  const isKeystroke =
    isOneCharacterEdit(previousText, text) &&
    !parseAmount(previousText, Number.MAX_SAFE_INTEGER).error &&
    /^[\d,\s]*\d$/.test(text);
  const { amount } = parseAmount(
    isKeystroke ? normalizeDigits(text) : text,
    Number.MAX_SAFE_INTEGER
  );
  // Deleting the 1 of 100,000 must leave its zeros.
  return amount ? formatNumber(amount, language) : text;
}
