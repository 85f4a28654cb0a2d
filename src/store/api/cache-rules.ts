import { pagedApi, type Tag } from './paged-lists';

const OFFLINE_RETENTION_SECONDS = 7 * 24 * 60 * 60;

/** The queries that stay readable without a network, also after a restart. */
export const OFFLINE_ENDPOINTS: string[] = [
  'bookingPages',
  'conversationPages',
  'countUnreadMessages',
  'favouritePages',
  'getAvailability',
  'getBooking',
  'getConversation',
  'getOwnerCalendar',
  'getOwnerDashboard',
  'getPayoutSummary',
  'getProperty',
  'getRatingSummary',
  'listFavouriteIds',
  'listReviews',
  'messagePages',
  'notificationPages',
  'ownerBookingPages',
  'ownerPropertyPages',
  'payoutPages',
  'reviewPages',
  'searchPages',
  'searchProperties',
] satisfies (keyof typeof pagedApi.endpoints)[];

const DATE_TAGS: Tag[] = ['Availability', 'OwnerCalendar'];
const BOOKING_TAGS: Tag[] = ['Booking', ...DATE_TAGS];
const LISTING_TAGS: Tag[] = ['OwnerProperty', 'Property', 'Search', ...DATE_TAGS];

/** A mutation invalidates its own OpenAPI tag. These also change other resources. */
export const api = pagedApi
  .enhanceEndpoints({
    endpoints: {
      createBooking: { invalidatesTags: BOOKING_TAGS },
      approveBooking: { invalidatesTags: BOOKING_TAGS },
      declineBooking: { invalidatesTags: BOOKING_TAGS },
      cancelBooking: { invalidatesTags: [...BOOKING_TAGS, 'RefundQuote', 'Payout'] },
      createReview: { invalidatesTags: ['Review', 'Booking', 'Property', 'Search'] },
      createProperty: { invalidatesTags: ['OwnerProperty', 'Me'] },
      updateProperty: { invalidatesTags: LISTING_TAGS },
      deleteProperty: { invalidatesTags: [...LISTING_TAGS, 'Booking'] },
      publishProperty: { invalidatesTags: LISTING_TAGS },
      unpublishProperty: { invalidatesTags: [...LISTING_TAGS, 'Booking'] },
      blockDays: { invalidatesTags: DATE_TAGS },
      unblockDays: { invalidatesTags: DATE_TAGS },
      createSeasonalRate: { invalidatesTags: DATE_TAGS },
      deleteSeasonalRate: { invalidatesTags: DATE_TAGS },
      createExternalBooking: { invalidatesTags: BOOKING_TAGS },
      updateExternalBooking: { invalidatesTags: BOOKING_TAGS },
      deleteExternalBooking: { invalidatesTags: BOOKING_TAGS },
      // The editor reads this once and saves every field, so a cached copy would revert newer values.
      getOwnerProperty: { keepUnusedDataFor: 0 },
      getDeletionCheck: { providesTags: ['Account', 'Booking', 'Payout'] },
      // After a successful deletion the token is revoked, so a refetch would fail with 401.
      deleteMe: { invalidatesTags: (_result, error) => (error ? ['Account'] : []) },
    },
  })
  .enhanceEndpoints({
    endpoints: Object.fromEntries(
      OFFLINE_ENDPOINTS.map((name) => [name, { keepUnusedDataFor: OFFLINE_RETENTION_SECONDS }]),
    ),
  });
