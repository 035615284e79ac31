import { useState } from 'react';
import type {
  ListTransactionsApiArg,
  TransactionStatus,
  TransactionType,
} from '../../../api';
import type { DayRange } from '../../../utils';
import { useDebouncedValue } from '../../common';

export type HistoryQuery = Omit<ListTransactionsApiArg, 'cursor' | 'limit'>;

export interface HistoryFilter {
  type?: TransactionType;
  status?: TransactionStatus;
  range?: DayRange;
}

export function useHistoryFilter() {
  const [filter, setFilter] = useState<HistoryFilter>({});
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  // An emptied field applies at once.
  const search = searchText && debouncedText;

  function clearFilters() {
    setFilter({});
    setSearchText('');
  }

  const { type, status, range } = filter;
  const query: HistoryQuery | undefined =
    type || status || range || search
      ? { type, status, ...range, search: search || undefined }
      : undefined;
  return { filter, setFilter, searchText, setSearchText, clearFilters, query };
}
