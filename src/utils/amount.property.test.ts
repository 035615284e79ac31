import fc from 'fast-check';
import { checkProperty } from '../../dev/testing/checkProperty';
import { formatAmount, formatNumber, MAX_AMOUNT, parseAmount } from './amount';

const amounts = fc.integer({ min: 0, max: MAX_AMOUNT });
const separators = fc.constantFrom('', ',', '.', ' ', '\u00a0', '\u202f');

function groupThousands(amount: number, separator: string) {
  return formatNumber(amount, 'en').replaceAll(',', separator);
}

test('a formatted amount parses to itself in every language', () => {
  const languages = fc.constantFrom('en', 'fr', 'rw');
  checkProperty(
    fc.property(amounts, languages, (amount, language) => {
      expect(parseAmount(formatAmount(amount, language))).toEqual({ amount });
    })
  );
});

test('any thousands separator is accepted', () => {
  checkProperty(
    fc.property(amounts, separators, (amount, separator) => {
      expect(parseAmount(groupThousands(amount, separator))).toEqual({
        amount,
      });
    })
  );
});

test('decimals are never read as francs', () => {
  const decimals = fc.stringMatching(/^[,.]\d{1,2}$/);
  checkProperty(
    fc.property(amounts, separators, decimals, (amount, separator, suffix) => {
      expect(parseAmount(groupThousands(amount, separator) + suffix)).toEqual({
        error: 'fractional',
      });
    })
  );
});

test('any text gives an error, or whole francs within the maximum', () => {
  const texts = fc.oneof(fc.string(), fc.stringMatching(/^[\d,. e-]*$/));
  checkProperty(
    fc.property(texts, (text) => {
      const { amount = 0 } = parseAmount(text);

      expect(String(amount)).toMatch(/^\d+$/);
      expect(amount).toBeLessThanOrEqual(MAX_AMOUNT);
    })
  );
});
