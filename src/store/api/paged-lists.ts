import {
  type addTagTypes,
  type BookingSummary,
  type Conversation,
  generatedApi,
  type ListBookingsApiArg,
  type ListMessagesApiArg,
  type ListOwnerBookingsApiArg,
  type ListReviewsApiArg,
  type Message,
  type Notification,
  type OwnerProperty,
  type Payout,
  type PropertyCard,
  type Review,
  type SearchPropertiesApiArg,
  type Ticket,
} from './generated';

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
      searchPages: definePages<PropertyCard, WithoutCursor<SearchPropertiesApiArg>>(
        'Search',
        (params) => ({ url: '/properties', params }),
      ),

      favouritePages: definePages<PropertyCard>('Favourite', () => ({
        url: '/favourites',
      })),

      reviewPages: definePages<Review, WithoutCursor<ListReviewsApiArg>>(
        'Review',
        ({ id, ...params }) => ({ url: `/properties/${encodeURIComponent(id)}/reviews`, params }),
      ),

      bookingPages: definePages<BookingSummary, WithoutCursor<ListBookingsApiArg>>(
        'Booking',
        (params) => ({ url: '/bookings', params }),
      ),

      ownerBookingPages: definePages<BookingSummary, WithoutCursor<ListOwnerBookingsApiArg>>(
        'Booking',
        (params) => ({ url: '/owner/bookings', params }),
      ),

      ownerPropertyPages: definePages<OwnerProperty>('OwnerProperty', () => ({
        url: '/owner/properties',
      })),

      payoutPages: definePages<Payout>('Payout', () => ({ url: '/owner/payouts' })),

      conversationPages: definePages<Conversation>('Conversation', () => ({
        url: '/conversations',
      })),

      messagePages: definePages<Message, WithoutCursor<ListMessagesApiArg>>(
        'Message',
        ({ id, ...params }) => ({
          url: `/conversations/${encodeURIComponent(id)}/messages`,
          params,
        }),
      ),

      notificationPages: definePages<Notification>('Notification', () => ({
        url: '/notifications',
      })),

      ticketPages: definePages<Ticket>('Ticket', () => ({ url: '/support/tickets' })),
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
