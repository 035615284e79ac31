import { createTransaction } from '../../../../dev/testing/createTransaction';
import { canSaveCounterparty } from './canSaveCounterparty';

const OWN_PHONE = '+250780000123';

test.each([
  ['airtime', '+250720000142', true],
  ['airtime', OWN_PHONE, false],
  ['topup', OWN_PHONE, false],
  ['transfer', OWN_PHONE, true],
] as const)('%s with %s returns %s', (type, counterparty, expected) => {
  const transaction = createTransaction({ type, counterparty });

  expect(canSaveCounterparty(transaction, OWN_PHONE)).toBe(expected);
});
