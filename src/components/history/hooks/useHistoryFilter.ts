import { useEffect, useState } from 'react';
import type {
  ListTransactionsApiArg,
  TransactionStatus,
  TransactionType,
} from '../../../api';
import type { DayRange } from '../../../utils';

const SEARCH_DEBOUNCE_MS = 300;

export type HistoryQuery = Omit<ListTransactionsApiArg, 'cursor' | 'limit'>;

export interface HistoryFilter {
  type?: TransactionType;
  status?: TransactionStatus;
  range?: DayRange;
}

export function useHistoryFilter() {
  const [filter, setFilter] = useState<HistoryFilter>({});
  const [searchText, setSearchText] = useState('');
  const [search, setSearch] = useState('');

  useEffect(() => {
    const timer = setTimeout(
      () => setSearch(searchText.trim()),
      SEARCH_DEBOUNCE_MS
    );
    return () => clearTimeout(timer);
  }, [searchText]);

  function clearFilters() {
    setFilter({});
    setSearchText('');
    setSearch('');
  }

  const { type, status, range } = filter;
  const query: HistoryQuery | undefined =
    type || status || range || search
      ? { type, status, ...range, search: search || undefined }
      : undefined;
  return { filter, setFilter, searchText, setSearchText, clearFilters, query };
}
