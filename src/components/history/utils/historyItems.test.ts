import { createTransaction } from '../../../../dev/testing/createTransaction';
import { createHistoryItems } from './historyItems';

test('each Kigali day gets one heading', () => {
  const items = createHistoryItems([
    createTransaction({ id: 'a', createdAt: '2027-01-10T08:00:00Z' }),
    createTransaction({ id: 'b', createdAt: '2027-01-09T22:00:00Z' }),
    createTransaction({ id: 'c', createdAt: '2027-01-09T21:59:59Z' }),
  ]);

  expect(items.map((item) => item.key)).toEqual([
    '2027-01-10',
    'a',
    'b',
    '2027-01-09',
    'c',
  ]);
});
