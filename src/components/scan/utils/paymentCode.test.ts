import fc from 'fast-check';
import { sampleCodes } from '../../../../dev/sampleCodes';
import { checkProperty } from '../../../../dev/testing/checkProperty';
import { calculateCrc, encodeFields, encodePayload, type Field } from './emv';
import { encodeUserCode, parsePaymentCode } from './paymentCode';

const merchant = { type: 'merchant', account: '012345' };
const ownAccount = '0010rw.agaseke0106012345';

function createCode(fields: Record<string, string>) {
  return encodePayload([
    ['00', '01'],
    ...Object.entries({ 26: ownAccount, 53: '646', ...fields }),
  ]);
}

test('the CRC matches the check value of CRC-16/CCITT-FALSE', () => {
  expect(calculateCrc('123456789')).toBe('29B1');
});

test('a static code has a merchant and no amount', () => {
  expect(parsePaymentCode(sampleCodes.openAmount)).toEqual({
    target: merchant,
  });
});

test.each([sampleCodes.fixedAmount, createCode({ 54: '2500.00' })])(
  '%s fixes the amount',
  (text) => {
    expect(parsePaymentCode(text)).toEqual({ target: merchant, amount: 2_500 });
  }
);

test('a code of several networks is read from the Agaseke template', () => {
  const text = createCode({ 26: '0008rw.other0106999999', 51: ownAccount });

  expect(parsePaymentCode(text)).toEqual({ target: merchant });
});

test.each([
  sampleCodes.otherNetwork,
  '*182*8*1*012345#',
  createCode({ 26: '0008rw.other0106012345' }),
  createCode({ 26: '0008rw.other0106012345', 62: ownAccount }),
])('%s is named as another network’s code', (text) => {
  expect(parsePaymentCode(text)).toEqual({ error: 'otherNetwork' });
});

test.each([
  ['a URL', sampleCodes.url],
  ['bare digits', '012345'],
  ['another currency', createCode({ 53: '840' })],
  ['a fractional amount', createCode({ 54: '2.500' })],
  ['an amount of zero', createCode({ 54: '0' })],
  ['an amount above the maximum', createCode({ 54: '10000001' })],
  ['two Agaseke templates', createCode({ 27: ownAccount })],
  ['a merchant and a user', createCode({ 26: `${ownAccount}02100780000123` })],
  ['a repeated tag', createCode({ '00': '01' })],
])('%s is not a payment code', (_description, text) => {
  expect(parsePaymentCode(text)).toEqual({ error: 'notPaymentCode' });
});

test('a user’s code holds the name in ASCII', () => {
  const user = { phone: '+250780000123', fullName: "N'Gabo Émile" };

  expect(encodeUserCode(user)).toContain("5912N'Gabo Emile60");
});

describe('properties', () => {
  const names = fc.string({ unit: 'binary', minLength: 1, maxLength: 40 });

  test('a user’s own code opens a transfer to that user', () => {
    const phones = fc.stringMatching(/^\+2507[2389]\d{7}$/);
    checkProperty(
      fc.property(phones, names, (phone, fullName) => {
        expect(parsePaymentCode(encodeUserCode({ phone, fullName }))).toEqual({
          target: { type: 'transfer', destination: 'user', account: phone },
        });
      })
    );
  });

  test('fields are read in any order, and the template from any tag', () => {
    const cases = fc
      .record({
        account: fc.stringMatching(/^\d{6}$/),
        amount: fc.integer({ min: 1, max: 10_000_000 }),
        templateTag: fc.integer({ min: 26, max: 51 }),
        name: names,
      })
      .chain(({ account, amount, templateTag, name }) => {
        const template = `0010rw.agaseke${encodeFields([['01', account]])}`;
        const fields: Field[] = [
          ['00', '01'],
          [String(templateTag), template],
          ['53', '646'],
          ['54', String(amount)],
          ['59', name],
        ];
        return fc
          .shuffledSubarray(fields, { minLength: fields.length })
          .map((shuffled) => ({ account, amount, shuffled }));
      });
    checkProperty(
      fc.property(cases, ({ account, amount, shuffled }) => {
        expect(parsePaymentCode(encodePayload(shuffled))).toEqual({
          target: { type: 'merchant', account },
          amount,
        });
      })
    );
  });

  test('a code with one character changed is not a payment code', () => {
    const codes = fc.constantFrom(
      sampleCodes.openAmount,
      sampleCodes.fixedAmount
    );
    const characters = fc.string({ minLength: 1, maxLength: 1 });
    checkProperty(
      fc.property(codes, fc.nat(), characters, (text, offset, character) => {
        const index = offset % text.length;
        const changed =
          text.slice(0, index) + character + text.slice(index + 1);
        fc.pre(changed !== text);

        expect(parsePaymentCode(changed)).toEqual({ error: 'notPaymentCode' });
      })
    );
  });

  test('arbitrary text names no recipient', () => {
    const texts = fc.oneof(names, fc.stringMatching(/^000201\d*$/));
    checkProperty(
      fc.property(texts, (text) => {
        expect(parsePaymentCode(text).target).toBeUndefined();
      })
    );
  });
});
