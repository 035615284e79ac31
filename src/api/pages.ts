import {
  api,
  type NotificationPage,
  type TicketPage,
  type addTagTypes,
} from './generated';

function definePages(url: string, tag: (typeof addTagTypes)[number]) {
  return {
    query: ({ pageParam }: { pageParam: string | null }) => ({
      url,
      params: { cursor: pageParam ?? undefined },
    }),
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage: { nextCursor?: string }) =>
        lastPage.nextCursor,
    },
    providesTags: [tag],
  };
}

// The generator emits no infinite queries; these page the lists without filters.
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
