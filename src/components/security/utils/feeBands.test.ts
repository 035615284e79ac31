import { listFeeBands } from './feeBands';

test('a band ends one franc below the next tier of its type', () => {
  const tiers = [
    { feeType: 'cashout', minAmount: 0, fee: 80 },
    { feeType: 'tax', minAmount: 500, fee: 10 },
    { feeType: 'cashout', minAmount: 1_001, fee: 200 },
  ];

  expect(listFeeBands(tiers, 'cashout')).toEqual([
    { minAmount: 0, maxAmount: 1_000, fee: 80 },
    { minAmount: 1_001, fee: 200 },
  ]);
});

test('amounts below the first tier are free', () => {
  expect(
    listFeeBands([{ feeType: 'tax', minAmount: 500, fee: 10 }], 'tax')
  ).toEqual([
    { minAmount: 0, maxAmount: 499, fee: 0 },
    { minAmount: 500, fee: 10 },
  ]);
});
