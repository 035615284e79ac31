import fc from 'fast-check';
import { checkProperty } from '../../dev/testing/checkProperty';
import {
  formatPhoneNumber,
  normalizePhoneInput,
  parsePhoneNumber,
} from './phone';

const subscriberNumbers = fc.stringMatching(/^7[2389]\d{7}$/);

/** Functions that write digits after a usual prefix, with separators anywhere. */
const spellings = fc
  .tuple(
    fc.constantFrom('', '0', '250', '+250', '00250', '+250(0)'),
    fc.array(fc.constantFrom('', ' ', '-', '.', '\u00a0', '\u202a'))
  )
  .map(
    ([prefix, separators]) =>
      (digits: string) =>
        Array.from(
          prefix + digits,
          (character, index) => character + (separators[index] ?? '')
        ).join('')
  );

test('any spelling parses to the same number, also once formatted', () => {
  checkProperty(
    fc.property(subscriberNumbers, spellings, (digits, spell) => {
      const text = spell(digits);

      expect(parsePhoneNumber(text).phone).toBe(`+250${digits}`);
      expect(parsePhoneNumber(formatPhoneNumber(text)).phone).toBe(
        `+250${digits}`
      );
    })
  );
});

test('typing a number key by key gives the number', () => {
  checkProperty(
    fc.property(subscriberNumbers, spellings, (digits, spell) => {
      const fieldValue = Array.from(spell(digits)).reduce(
        (value, key) => normalizePhoneInput(formatPhoneNumber(value) + key),
        ''
      );

      expect(fieldValue).toBe(`0${digits}`);
    })
  );
});

test('a missing digit, an extra digit or a letter is rejected', () => {
  checkProperty(
    fc.property(subscriberNumbers, spellings, (digits, spell) => {
      for (const corrupted of [
        digits.slice(0, -1),
        `${digits}0`,
        `${digits}x`,
      ]) {
        expect(parsePhoneNumber(spell(corrupted)).phone).toBeUndefined();
      }
    })
  );
});
