import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { api, definePages, type SponsoredLoanPage } from '../../../api';

// The argument is the cursor that follows the dashboard's own page.
const { useListSponsoredLoanPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listSponsoredLoanPages: build.infiniteQuery<
      SponsoredLoanPage,
      { cursor: string },
      string | null
    >({
      ...definePages('/v1/sponsored-loans', 'Partner'),
      keepUnusedDataFor: 0,
    }),
  }),
});

export function useSponsoredLoans(firstPage: SponsoredLoanPage) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { currentData, error, isFetching, fetchNextPage, refetch } =
    useListSponsoredLoanPagesInfiniteQuery(
      isExpanded && firstPage.nextCursor
        ? { cursor: firstPage.nextCursor }
        : skipToken
    );
  const pages = [firstPage, ...(currentData?.pages ?? [])];

  function loadNextPage() {
    if (!isExpanded) {
      setIsExpanded(true);
    } else if (currentData) {
      fetchNextPage();
    } else {
      refetch();
    }
  }

  return {
    loans: pages.flatMap((page) => page.items),
    hasNextPage: Boolean(pages.at(-1)?.nextCursor),
    error,
    isFetching,
    loadNextPage,
  };
}
