import type { TransactionPage } from '../../../api';

export interface TransactionPages {
  pages: TransactionPage[];
  pageParams: (string | null)[];
}

/**
 * Appends the cached rows that are older than the received ones, so that a
 * refetch of the first page does not shorten a scrolled list. They are dropped
 * if rows are missing in between, or if the status of one may have changed.
 */
export function mergePages(
  cached: TransactionPages,
  received: TransactionPages
): TransactionPages {
  const cachedRows = cached.pages.flatMap((page) => page.items);
  const receivedRows = received.pages.flatMap((page) => page.items);
  const cachedIds = cachedRows.map((row) => row.id);
  const lastReceivedIndex = cachedIds.indexOf(receivedRows.at(-1)?.id ?? '');
  const olderRows = new Set(cachedRows.slice(lastReceivedIndex + 1));

  const mayBeOutdated =
    [...olderRows].some((row) => row.status === 'pending') ||
    receivedRows.some(
      (row) => row.type === 'reversal' && !cachedIds.includes(row.id)
    );
  const hasNextPage = Boolean(received.pages.at(-1)?.nextCursor);
  if (lastReceivedIndex === -1 || !hasNextPage || mayBeOutdated) {
    return received;
  }

  const olderPages = cached.pages
    .map((page) => ({
      ...page,
      items: page.items.filter((row) => olderRows.has(row)),
    }))
    .filter((page) => page.items.length > 0);
  const pages = [...received.pages, ...olderPages];
  const cursors = pages.slice(0, -1).map((page) => page.nextCursor ?? null);
  return { pages, pageParams: [null, ...cursors] };
}
