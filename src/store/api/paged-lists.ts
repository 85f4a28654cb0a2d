import { type addTagTypes, generatedApi } from './generated';
import type * as Contract from './generated';

export type Tag = (typeof addTagTypes)[number];

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

type WithoutCursor<Arg> = Omit<Arg, 'cursor'>;

/** One infinite query for each cursor-paged operation, because the generator emits none. */
export const pagedApi = generatedApi.injectEndpoints({
  endpoints: (build) => {
    function definePages<Item, Arg = void>(
      tag: Tag,
      buildRequest: (arg: Arg) => { url: string; params?: object },
    ) {
      return build.infiniteQuery<Page<Item>, Arg, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        query: ({ queryArg, pageParam }) => {
          const { url, params } = buildRequest(queryArg);
          return { url, params: { ...params, cursor: pageParam ?? undefined } };
        },
        providesTags: [tag],
      });
    }

    return {
      searchPages: definePages<
        Contract.PropertyCard,
        WithoutCursor<Contract.SearchPropertiesApiArg>
      >('Search', (params) => ({ url: '/properties', params })),

      favouritePages: definePages<Contract.PropertyCard>('Favourite', () => ({
        url: '/favourites',
      })),

      reviewPages: definePages<Contract.Review, WithoutCursor<Contract.ListReviewsApiArg>>(
        'Review',
        ({ id, ...params }) => ({ url: `/properties/${encodeURIComponent(id)}/reviews`, params }),
      ),

      bookingPages: definePages<
        Contract.BookingSummary,
        WithoutCursor<Contract.ListBookingsApiArg>
      >('Booking', (params) => ({ url: '/bookings', params })),

      ownerBookingPages: definePages<
        Contract.BookingSummary,
        WithoutCursor<Contract.ListOwnerBookingsApiArg>
      >('Booking', (params) => ({ url: '/owner/bookings', params })),

      ownerPropertyPages: definePages<Contract.OwnerProperty>('OwnerProperty', () => ({
        url: '/owner/properties',
      })),

      payoutPages: definePages<Contract.Payout>('Payout', () => ({ url: '/owner/payouts' })),

      conversationPages: definePages<Contract.Conversation>('Conversation', () => ({
        url: '/conversations',
      })),

      messagePages: definePages<Contract.Message, WithoutCursor<Contract.ListMessagesApiArg>>(
        'Message',
        ({ id, ...params }) => ({
          url: `/conversations/${encodeURIComponent(id)}/messages`,
          params,
        }),
      ),

      notificationPages: definePages<Contract.Notification>('Notification', () => ({
        url: '/notifications',
      })),

      ticketPages: definePages<Contract.Ticket>('Ticket', () => ({ url: '/support/tickets' })),
    };
  },
});

export const {
  useBookingPagesInfiniteQuery,
  useConversationPagesInfiniteQuery,
  useFavouritePagesInfiniteQuery,
  useMessagePagesInfiniteQuery,
  useNotificationPagesInfiniteQuery,
  useOwnerBookingPagesInfiniteQuery,
  useOwnerPropertyPagesInfiniteQuery,
  usePayoutPagesInfiniteQuery,
  useReviewPagesInfiniteQuery,
  useSearchPagesInfiniteQuery,
  useTicketPagesInfiniteQuery,
} = pagedApi;
