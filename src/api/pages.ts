import {
  api,
  type NotificationPage,
  type TicketPage,
  type addTagTypes,
} from './generated';

/**
 * Defines an infinite query of a keyset-paged list, which the generator cannot
 * emit. The query's argument holds the other URL parameters.
 */
export function definePages(url: string, tag: (typeof addTagTypes)[number]) {
  return {
    query: ({
      queryArg,
      pageParam,
    }: {
      queryArg: object | void;
      pageParam: string | null;
    }) => ({
      url,
      params: { ...queryArg, ...(pageParam && { cursor: pageParam }) },
    }),
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage: { nextCursor?: string }) =>
        lastPage.nextCursor,
    },
    providesTags: [tag],
  };
}

export const {
  useListNotificationPagesInfiniteQuery: useNotificationPages,
  useListTicketPagesInfiniteQuery: useTicketPages,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listNotificationPages: build.infiniteQuery<
      NotificationPage,
      void,
      string | null
    >(definePages('/v1/notifications', 'Notification')),
    listTicketPages: build.infiniteQuery<TicketPage, void, string | null>(
      definePages('/v1/tickets', 'Ticket')
    ),
  }),
});
