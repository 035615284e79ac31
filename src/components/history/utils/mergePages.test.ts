import { createTransaction } from '../../../../dev/testing/createTransaction';
import type { Transaction } from '../../../api';
import { mergePages, type TransactionPages } from './mergePages';

/** Each letter is a row's ID, and a page's cursor is its last letter. */
function createPages(
  pageIds: string[],
  overrides: Record<string, Partial<Transaction>> = {}
): TransactionPages {
  const pages = pageIds.map((ids) => ({
    items: [...ids].map((id) =>
      createTransaction({
        id,
        createdAt: '2027-01-10T10:00:00Z',
        ...overrides[id],
      })
    ),
    nextCursor: ids.slice(-1),
  }));
  const cursors = pages.slice(0, -1).map((page) => page.nextCursor);
  return { pages, pageParams: [null, ...cursors] };
}

test('keeps each older row once, under the cursor that continues it', () => {
  const actual = mergePages(createPages(['bcd', 'efg']), createPages(['abc']));

  expect(actual).toEqual(createPages(['abc', 'd', 'efg']));
});

test('an unchanged first page changes nothing', () => {
  const cached = createPages(['abc', 'def']);

  expect(mergePages(cached, createPages(['abc']))).toEqual(cached);
});

test.each([
  ['rows are missing in between', createPages(['xyz']), createPages(['abc'])],
  [
    'one of them is pending',
    createPages(['abc', 'def'], { e: { status: 'pending' } }),
    createPages(['abc']),
  ],
  [
    'a new reversal may concern one of them',
    createPages(['bcd', 'efg']),
    createPages(['abc'], { a: { type: 'reversal' } }),
  ],
])('drops the older rows when %s', (_cause, cached, received) => {
  expect(mergePages(cached, received)).toEqual(received);
});
