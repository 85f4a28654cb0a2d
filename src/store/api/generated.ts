import { baseApi as api } from './base-api';
export const addTagTypes = [
  'Auth',
  'Time',
  'Me',
  'Account',
  'Passkey',
  'PushToken',
  'NotificationSettings',
  'Notification',
  'Search',
  'Geo',
  'Property',
  'Availability',
  'Review',
  'Favourite',
  'FavouriteIds',
  'Booking',
  'RefundQuote',
  'AvailabilityAlert',
  'Conversation',
  'Message',
  'Ticket',
  'Media',
  'OwnerProperty',
  'OwnerCalendar',
  'Payout',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      requestOtp: build.mutation<RequestOtpApiResponse, RequestOtpApiArg>({
        query: (queryArg) => ({
          url: `/auth/otp/request`,
          method: 'POST',
          body: queryArg.otpRequest,
        }),
        invalidatesTags: ['Auth'],
      }),
      verifyOtp: build.mutation<VerifyOtpApiResponse, VerifyOtpApiArg>({
        query: (queryArg) => ({
          url: `/auth/otp/verify`,
          method: 'POST',
          body: queryArg.otpVerification,
        }),
        invalidatesTags: ['Auth'],
      }),
      beginPasskeySignIn: build.mutation<BeginPasskeySignInApiResponse, BeginPasskeySignInApiArg>({
        query: () => ({ url: `/auth/passkey/options`, method: 'POST' }),
        invalidatesTags: ['Auth'],
      }),
      finishPasskeySignIn: build.mutation<
        FinishPasskeySignInApiResponse,
        FinishPasskeySignInApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/passkey/verify`,
          method: 'POST',
          body: queryArg.passkeyCredential,
        }),
        invalidatesTags: ['Auth'],
      }),
      logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: 'POST' }),
        invalidatesTags: ['Auth'],
      }),
      getServerTime: build.query<GetServerTimeApiResponse, GetServerTimeApiArg>({
        query: () => ({ url: `/time` }),
        providesTags: ['Time'],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['Me'],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({ url: `/me`, method: 'PATCH', body: queryArg.userUpdate }),
        invalidatesTags: ['Me'],
      }),
      deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
        query: () => ({ url: `/me`, method: 'DELETE' }),
        invalidatesTags: ['Account'],
      }),
      getDeletionCheck: build.query<GetDeletionCheckApiResponse, GetDeletionCheckApiArg>({
        query: () => ({ url: `/me/deletion-check` }),
        providesTags: ['Account'],
      }),
      exportMyData: build.query<ExportMyDataApiResponse, ExportMyDataApiArg>({
        query: () => ({ url: `/me/export` }),
        providesTags: ['Account'],
      }),
      listPasskeys: build.query<ListPasskeysApiResponse, ListPasskeysApiArg>({
        query: () => ({ url: `/me/passkeys` }),
        providesTags: ['Passkey'],
      }),
      finishPasskeyRegistration: build.mutation<
        FinishPasskeyRegistrationApiResponse,
        FinishPasskeyRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/me/passkeys`,
          method: 'POST',
          body: queryArg.passkeyCredential,
        }),
        invalidatesTags: ['Passkey'],
      }),
      beginPasskeyRegistration: build.mutation<
        BeginPasskeyRegistrationApiResponse,
        BeginPasskeyRegistrationApiArg
      >({
        query: () => ({ url: `/me/passkey-options`, method: 'POST' }),
        invalidatesTags: ['Auth'],
      }),
      deletePasskey: build.mutation<DeletePasskeyApiResponse, DeletePasskeyApiArg>({
        query: (queryArg) => ({
          url: `/me/passkeys/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Passkey'],
      }),
      registerPushToken: build.mutation<RegisterPushTokenApiResponse, RegisterPushTokenApiArg>({
        query: (queryArg) => ({ url: `/me/push-token`, method: 'PUT', body: queryArg.pushToken }),
        invalidatesTags: ['PushToken'],
      }),
      getNotificationSettings: build.query<
        GetNotificationSettingsApiResponse,
        GetNotificationSettingsApiArg
      >({
        query: () => ({ url: `/me/notification-settings` }),
        providesTags: ['NotificationSettings'],
      }),
      updateNotificationSettings: build.mutation<
        UpdateNotificationSettingsApiResponse,
        UpdateNotificationSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/notification-settings`,
          method: 'PUT',
          body: queryArg.notificationSettings,
        }),
        invalidatesTags: ['NotificationSettings'],
      }),
      listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Notification'],
      }),
      countUnreadNotifications: build.query<
        CountUnreadNotificationsApiResponse,
        CountUnreadNotificationsApiArg
      >({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ['Notification'],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.id))}/read`,
          method: 'POST',
        }),
        invalidatesTags: ['Notification'],
      }),
      searchProperties: build.query<SearchPropertiesApiResponse, SearchPropertiesApiArg>({
        query: (queryArg) => ({
          url: `/properties`,
          params: {
            q: queryArg.q,
            type: queryArg['type'],
            governorate: queryArg.governorate,
            wilayat: queryArg.wilayat,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            stayType: queryArg.stayType,
            guests: queryArg.guests,
            minPrice: queryArg.minPrice,
            maxPrice: queryArg.maxPrice,
            amenities: queryArg.amenities,
            minRating: queryArg.minRating,
            familiesOnly: queryArg.familiesOnly,
            minBedrooms: queryArg.minBedrooms,
            sort: queryArg.sort,
            lat: queryArg.lat,
            lng: queryArg.lng,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Search'],
      }),
      countProperties: build.query<CountPropertiesApiResponse, CountPropertiesApiArg>({
        query: (queryArg) => ({
          url: `/search/count`,
          params: {
            q: queryArg.q,
            type: queryArg['type'],
            governorate: queryArg.governorate,
            wilayat: queryArg.wilayat,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            stayType: queryArg.stayType,
            guests: queryArg.guests,
            minPrice: queryArg.minPrice,
            maxPrice: queryArg.maxPrice,
            amenities: queryArg.amenities,
            minRating: queryArg.minRating,
            familiesOnly: queryArg.familiesOnly,
            minBedrooms: queryArg.minBedrooms,
          },
        }),
        providesTags: ['Search'],
      }),
      listMapPins: build.query<ListMapPinsApiResponse, ListMapPinsApiArg>({
        query: (queryArg) => ({
          url: `/search/pins`,
          params: {
            q: queryArg.q,
            type: queryArg['type'],
            governorate: queryArg.governorate,
            wilayat: queryArg.wilayat,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            stayType: queryArg.stayType,
            guests: queryArg.guests,
            minPrice: queryArg.minPrice,
            maxPrice: queryArg.maxPrice,
            amenities: queryArg.amenities,
            minRating: queryArg.minRating,
            familiesOnly: queryArg.familiesOnly,
            minBedrooms: queryArg.minBedrooms,
            south: queryArg.south,
            west: queryArg.west,
            north: queryArg.north,
            east: queryArg.east,
          },
        }),
        providesTags: ['Search'],
      }),
      listLocationSuggestions: build.query<
        ListLocationSuggestionsApiResponse,
        ListLocationSuggestionsApiArg
      >({
        query: (queryArg) => ({
          url: `/search/suggestions`,
          params: {
            q: queryArg.q,
          },
        }),
        providesTags: ['Geo'],
      }),
      listPropertiesById: build.query<ListPropertiesByIdApiResponse, ListPropertiesByIdApiArg>({
        query: (queryArg) => ({
          url: `/search/cards`,
          params: {
            ids: queryArg.ids,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            stayType: queryArg.stayType,
            guests: queryArg.guests,
          },
        }),
        providesTags: ['Search'],
      }),
      getProperty: build.query<GetPropertyApiResponse, GetPropertyApiArg>({
        query: (queryArg) => ({ url: `/properties/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Property'],
      }),
      getAvailability: build.query<GetAvailabilityApiResponse, GetAvailabilityApiArg>({
        query: (queryArg) => ({
          url: `/properties/${encodeURIComponent(String(queryArg.id))}/availability`,
          params: {
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
          },
        }),
        providesTags: ['Availability'],
      }),
      getQuote: build.query<GetQuoteApiResponse, GetQuoteApiArg>({
        query: (queryArg) => ({
          url: `/properties/${encodeURIComponent(String(queryArg.id))}/quote`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            stayType: queryArg.stayType,
            guests: queryArg.guests,
          },
        }),
        providesTags: ['Availability'],
      }),
      listAlternativeDates: build.query<
        ListAlternativeDatesApiResponse,
        ListAlternativeDatesApiArg
      >({
        query: (queryArg) => ({
          url: `/properties/${encodeURIComponent(String(queryArg.id))}/alternative-dates`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            stayType: queryArg.stayType,
          },
        }),
        providesTags: ['Availability'],
      }),
      listReviews: build.query<ListReviewsApiResponse, ListReviewsApiArg>({
        query: (queryArg) => ({
          url: `/properties/${encodeURIComponent(String(queryArg.id))}/reviews`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Review'],
      }),
      getRatingSummary: build.query<GetRatingSummaryApiResponse, GetRatingSummaryApiArg>({
        query: (queryArg) => ({
          url: `/properties/${encodeURIComponent(String(queryArg.id))}/rating`,
        }),
        providesTags: ['Review'],
      }),
      listFavourites: build.query<ListFavouritesApiResponse, ListFavouritesApiArg>({
        query: (queryArg) => ({
          url: `/favourites`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Favourite'],
      }),
      listFavouriteIds: build.query<ListFavouriteIdsApiResponse, ListFavouriteIdsApiArg>({
        query: () => ({ url: `/favourite-ids` }),
        providesTags: ['FavouriteIds'],
      }),
      addFavourite: build.mutation<AddFavouriteApiResponse, AddFavouriteApiArg>({
        query: (queryArg) => ({
          url: `/favourites/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['Favourite'],
      }),
      removeFavourite: build.mutation<RemoveFavouriteApiResponse, RemoveFavouriteApiArg>({
        query: (queryArg) => ({
          url: `/favourites/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Favourite'],
      }),
      listBookings: build.query<ListBookingsApiResponse, ListBookingsApiArg>({
        query: (queryArg) => ({
          url: `/bookings`,
          params: {
            group: queryArg.group,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Booking'],
      }),
      createBooking: build.mutation<CreateBookingApiResponse, CreateBookingApiArg>({
        query: (queryArg) => ({ url: `/bookings`, method: 'POST', body: queryArg.bookingInput }),
        invalidatesTags: ['Booking'],
      }),
      getBooking: build.query<GetBookingApiResponse, GetBookingApiArg>({
        query: (queryArg) => ({ url: `/bookings/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Booking'],
      }),
      createPayment: build.mutation<CreatePaymentApiResponse, CreatePaymentApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/payments`,
          method: 'POST',
        }),
        invalidatesTags: ['Booking'],
      }),
      approveBooking: build.mutation<ApproveBookingApiResponse, ApproveBookingApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/approve`,
          method: 'POST',
        }),
        invalidatesTags: ['Booking'],
      }),
      declineBooking: build.mutation<DeclineBookingApiResponse, DeclineBookingApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/decline`,
          method: 'POST',
        }),
        invalidatesTags: ['Booking'],
      }),
      getRefundQuote: build.query<GetRefundQuoteApiResponse, GetRefundQuoteApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/refund-quote`,
        }),
        providesTags: ['RefundQuote'],
      }),
      cancelBooking: build.mutation<CancelBookingApiResponse, CancelBookingApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
          body: queryArg.cancellationInput,
        }),
        invalidatesTags: ['Booking'],
      }),
      createReview: build.mutation<CreateReviewApiResponse, CreateReviewApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/review`,
          method: 'POST',
          body: queryArg.reviewInput,
        }),
        invalidatesTags: ['Review'],
      }),
      listAvailabilityAlerts: build.query<
        ListAvailabilityAlertsApiResponse,
        ListAvailabilityAlertsApiArg
      >({
        query: () => ({ url: `/availability-alerts` }),
        providesTags: ['AvailabilityAlert'],
      }),
      createAvailabilityAlert: build.mutation<
        CreateAvailabilityAlertApiResponse,
        CreateAvailabilityAlertApiArg
      >({
        query: (queryArg) => ({
          url: `/availability-alerts`,
          method: 'POST',
          body: queryArg.availabilityAlertInput,
        }),
        invalidatesTags: ['AvailabilityAlert'],
      }),
      deleteAvailabilityAlert: build.mutation<
        DeleteAvailabilityAlertApiResponse,
        DeleteAvailabilityAlertApiArg
      >({
        query: (queryArg) => ({
          url: `/availability-alerts/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['AvailabilityAlert'],
      }),
      listConversations: build.query<ListConversationsApiResponse, ListConversationsApiArg>({
        query: (queryArg) => ({
          url: `/conversations`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Conversation'],
      }),
      openConversation: build.mutation<OpenConversationApiResponse, OpenConversationApiArg>({
        query: (queryArg) => ({
          url: `/conversations`,
          method: 'POST',
          body: queryArg.conversationInput,
        }),
        invalidatesTags: ['Conversation'],
      }),
      getConversation: build.query<GetConversationApiResponse, GetConversationApiArg>({
        query: (queryArg) => ({ url: `/conversations/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Conversation'],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/messages`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Message'],
      }),
      countUnreadMessages: build.query<CountUnreadMessagesApiResponse, CountUnreadMessagesApiArg>({
        query: () => ({ url: `/messages/unread-count` }),
        providesTags: ['Conversation'],
      }),
      listTickets: build.query<ListTicketsApiResponse, ListTicketsApiArg>({
        query: (queryArg) => ({
          url: `/support/tickets`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Ticket'],
      }),
      createTicket: build.mutation<CreateTicketApiResponse, CreateTicketApiArg>({
        query: (queryArg) => ({
          url: `/support/tickets`,
          method: 'POST',
          body: queryArg.ticketInput,
        }),
        invalidatesTags: ['Ticket'],
      }),
      getTicket: build.query<GetTicketApiResponse, GetTicketApiArg>({
        query: (queryArg) => ({
          url: `/support/tickets/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Ticket'],
      }),
      replyToTicket: build.mutation<ReplyToTicketApiResponse, ReplyToTicketApiArg>({
        query: (queryArg) => ({
          url: `/support/tickets/${encodeURIComponent(String(queryArg.id))}/replies`,
          method: 'POST',
          body: queryArg.ticketReplyInput,
        }),
        invalidatesTags: ['Ticket'],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({ url: `/media`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Media'],
      }),
      getAddress: build.query<GetAddressApiResponse, GetAddressApiArg>({
        query: (queryArg) => ({
          url: `/geo/address`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ['Geo'],
      }),
      getOwnerDashboard: build.query<GetOwnerDashboardApiResponse, GetOwnerDashboardApiArg>({
        query: () => ({ url: `/owner/dashboard` }),
        providesTags: ['Booking'],
      }),
      listOwnerBookings: build.query<ListOwnerBookingsApiResponse, ListOwnerBookingsApiArg>({
        query: (queryArg) => ({
          url: `/owner/bookings`,
          params: {
            group: queryArg.group,
            propertyId: queryArg.propertyId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Booking'],
      }),
      listOwnerProperties: build.query<ListOwnerPropertiesApiResponse, ListOwnerPropertiesApiArg>({
        query: (queryArg) => ({
          url: `/owner/properties`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['OwnerProperty'],
      }),
      createProperty: build.mutation<CreatePropertyApiResponse, CreatePropertyApiArg>({
        query: (queryArg) => ({
          url: `/owner/properties`,
          method: 'POST',
          body: queryArg.propertyInput,
        }),
        invalidatesTags: ['OwnerProperty'],
      }),
      getOwnerProperty: build.query<GetOwnerPropertyApiResponse, GetOwnerPropertyApiArg>({
        query: (queryArg) => ({
          url: `/owner/properties/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['OwnerProperty'],
      }),
      updateProperty: build.mutation<UpdatePropertyApiResponse, UpdatePropertyApiArg>({
        query: (queryArg) => ({
          url: `/owner/properties/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.propertyInput,
        }),
        invalidatesTags: ['OwnerProperty'],
      }),
      deleteProperty: build.mutation<DeletePropertyApiResponse, DeletePropertyApiArg>({
        query: (queryArg) => ({
          url: `/owner/properties/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['OwnerProperty'],
      }),
      publishProperty: build.mutation<PublishPropertyApiResponse, PublishPropertyApiArg>({
        query: (queryArg) => ({
          url: `/owner/properties/${encodeURIComponent(String(queryArg.id))}/publish`,
          method: 'POST',
        }),
        invalidatesTags: ['OwnerProperty'],
      }),
      unpublishProperty: build.mutation<UnpublishPropertyApiResponse, UnpublishPropertyApiArg>({
        query: (queryArg) => ({
          url: `/owner/properties/${encodeURIComponent(String(queryArg.id))}/unpublish`,
          method: 'POST',
        }),
        invalidatesTags: ['OwnerProperty'],
      }),
      getOwnerCalendar: build.query<GetOwnerCalendarApiResponse, GetOwnerCalendarApiArg>({
        query: (queryArg) => ({
          url: `/owner/properties/${encodeURIComponent(String(queryArg.id))}/calendar`,
          params: {
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
          },
        }),
        providesTags: ['OwnerCalendar'],
      }),
      blockDays: build.mutation<BlockDaysApiResponse, BlockDaysApiArg>({
        query: (queryArg) => ({
          url: `/owner/properties/${encodeURIComponent(String(queryArg.id))}/blocked-days`,
          method: 'PUT',
          params: {
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
          },
        }),
        invalidatesTags: ['OwnerCalendar'],
      }),
      unblockDays: build.mutation<UnblockDaysApiResponse, UnblockDaysApiArg>({
        query: (queryArg) => ({
          url: `/owner/properties/${encodeURIComponent(String(queryArg.id))}/blocked-days`,
          method: 'DELETE',
          params: {
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
          },
        }),
        invalidatesTags: ['OwnerCalendar'],
      }),
      createSeasonalRate: build.mutation<CreateSeasonalRateApiResponse, CreateSeasonalRateApiArg>({
        query: (queryArg) => ({
          url: `/owner/properties/${encodeURIComponent(String(queryArg.id))}/seasonal-rates`,
          method: 'POST',
          body: queryArg.seasonalRateInput,
        }),
        invalidatesTags: ['OwnerCalendar'],
      }),
      deleteSeasonalRate: build.mutation<DeleteSeasonalRateApiResponse, DeleteSeasonalRateApiArg>({
        query: (queryArg) => ({
          url: `/owner/seasonal-rates/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['OwnerCalendar'],
      }),
      createExternalBooking: build.mutation<
        CreateExternalBookingApiResponse,
        CreateExternalBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/owner/properties/${encodeURIComponent(String(queryArg.id))}/external-bookings`,
          method: 'POST',
          body: queryArg.externalBookingInput,
        }),
        invalidatesTags: ['OwnerCalendar'],
      }),
      updateExternalBooking: build.mutation<
        UpdateExternalBookingApiResponse,
        UpdateExternalBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/owner/external-bookings/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.externalBookingInput,
        }),
        invalidatesTags: ['OwnerCalendar'],
      }),
      deleteExternalBooking: build.mutation<
        DeleteExternalBookingApiResponse,
        DeleteExternalBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/owner/external-bookings/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['OwnerCalendar'],
      }),
      saveBankAccount: build.mutation<SaveBankAccountApiResponse, SaveBankAccountApiArg>({
        query: (queryArg) => ({
          url: `/owner/bank-account`,
          method: 'PUT',
          body: queryArg.bankAccountInput,
        }),
        invalidatesTags: ['Payout'],
      }),
      getPayoutSummary: build.query<GetPayoutSummaryApiResponse, GetPayoutSummaryApiArg>({
        query: () => ({ url: `/owner/payout-summary` }),
        providesTags: ['Payout'],
      }),
      listPayouts: build.query<ListPayoutsApiResponse, ListPayoutsApiArg>({
        query: (queryArg) => ({
          url: `/owner/payouts`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Payout'],
      }),
      getPayout: build.query<GetPayoutApiResponse, GetPayoutApiArg>({
        query: (queryArg) => ({ url: `/owner/payouts/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Payout'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type RequestOtpApiResponse = unknown;
export type RequestOtpApiArg = {
  otpRequest: OtpRequest;
};
export type VerifyOtpApiResponse = /** status 200 The session. */ Session;
export type VerifyOtpApiArg = {
  otpVerification: OtpVerification;
};
export type BeginPasskeySignInApiResponse =
  /** status 200 The WebAuthn request options. */ PasskeyChallenge;
export type BeginPasskeySignInApiArg = void;
export type FinishPasskeySignInApiResponse = /** status 200 The session. */ Session;
export type FinishPasskeySignInApiArg = {
  passkeyCredential: PasskeyCredential;
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = void;
export type GetServerTimeApiResponse = /** status 200 The current instant and date. */ ServerTime;
export type GetServerTimeApiArg = void;
export type GetMeApiResponse = /** status 200 The user. */ User;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 The updated user. */ User;
export type UpdateMeApiArg = {
  userUpdate: UserUpdate;
};
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type GetDeletionCheckApiResponse = /** status 200 The obstacles. */ DeletionCheck;
export type GetDeletionCheckApiArg = void;
export type ExportMyDataApiResponse =
  /** status 200 One member for each kind of record. */ DataExport;
export type ExportMyDataApiArg = void;
export type ListPasskeysApiResponse = /** status 200 The passkeys, newest first. */ PasskeyList;
export type ListPasskeysApiArg = void;
export type FinishPasskeyRegistrationApiResponse = /** status 200 The passkey. */ Passkey;
export type FinishPasskeyRegistrationApiArg = {
  passkeyCredential: PasskeyCredential;
};
export type BeginPasskeyRegistrationApiResponse =
  /** status 200 The WebAuthn creation options. */ PasskeyChallenge;
export type BeginPasskeyRegistrationApiArg = void;
export type DeletePasskeyApiResponse = unknown;
export type DeletePasskeyApiArg = {
  id: string;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushToken: PushToken;
};
export type GetNotificationSettingsApiResponse =
  /** status 200 The switches. */ NotificationSettings;
export type GetNotificationSettingsApiArg = void;
export type UpdateNotificationSettingsApiResponse =
  /** status 200 The switches. */ NotificationSettings;
export type UpdateNotificationSettingsApiArg = {
  notificationSettings: NotificationSettings;
};
export type ListNotificationsApiResponse = /** status 200 One page. */ NotificationList;
export type ListNotificationsApiArg = {
  /** The page size, 20 by default. */
  limit?: number;
  /** The previous page's `nextCursor`. */
  cursor?: string;
};
export type CountUnreadNotificationsApiResponse = /** status 200 The count. */ UnreadCount;
export type CountUnreadNotificationsApiArg = void;
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  id: string;
};
export type SearchPropertiesApiResponse = /** status 200 One page. */ PropertyCardList;
export type SearchPropertiesApiArg = {
  q?: string;
  /** Any of these types. */
  type?: PropertyType[];
  governorate?: Governorate;
  wilayat?: Wilayat;
  startDate?: string;
  /** If absent or equal to `startDate`, the search is for that one night or date. */
  endDate?: string;
  /** Defaults to `overnight` or `event`, by each listing's pricing unit. */
  stayType?: StayType;
  guests?: GuestCount;
  minPrice?: Price;
  maxPrice?: Price;
  /** All of these amenities. */
  amenities?: Amenity[];
  minRating?: number;
  /** If true, only listings that are reserved for families. */
  familiesOnly?: boolean;
  minBedrooms?: RoomCount;
  /** Defaults to `newest`. `distance` requires `lat` and `lng`. */
  sort?: SearchSort;
  lat?: Latitude;
  lng?: Longitude;
  /** The page size, 20 by default. */
  limit?: number;
  /** The previous page's `nextCursor`. */
  cursor?: string;
};
export type CountPropertiesApiResponse = /** status 200 The count. */ SearchCount;
export type CountPropertiesApiArg = {
  q?: string;
  /** Any of these types. */
  type?: PropertyType[];
  governorate?: Governorate;
  wilayat?: Wilayat;
  startDate?: string;
  /** If absent or equal to `startDate`, the search is for that one night or date. */
  endDate?: string;
  /** Defaults to `overnight` or `event`, by each listing's pricing unit. */
  stayType?: StayType;
  guests?: GuestCount;
  minPrice?: Price;
  maxPrice?: Price;
  /** All of these amenities. */
  amenities?: Amenity[];
  minRating?: number;
  /** If true, only listings that are reserved for families. */
  familiesOnly?: boolean;
  minBedrooms?: RoomCount;
};
export type ListMapPinsApiResponse = /** status 200 The pins. */ MapPinList;
export type ListMapPinsApiArg = {
  q?: string;
  /** Any of these types. */
  type?: PropertyType[];
  governorate?: Governorate;
  wilayat?: Wilayat;
  startDate?: string;
  /** If absent or equal to `startDate`, the search is for that one night or date. */
  endDate?: string;
  /** Defaults to `overnight` or `event`, by each listing's pricing unit. */
  stayType?: StayType;
  guests?: GuestCount;
  minPrice?: Price;
  maxPrice?: Price;
  /** All of these amenities. */
  amenities?: Amenity[];
  minRating?: number;
  /** If true, only listings that are reserved for families. */
  familiesOnly?: boolean;
  minBedrooms?: RoomCount;
  south: Latitude;
  west: Longitude;
  north: Latitude;
  east: Longitude;
};
export type ListLocationSuggestionsApiResponse =
  /** status 200 The best matches first. */ LocationList;
export type ListLocationSuggestionsApiArg = {
  q?: string;
};
export type ListPropertiesByIdApiResponse =
  /** status 200 The published ones, in the order of `ids`. */ ComparedPropertyList;
export type ListPropertiesByIdApiArg = {
  ids: string[];
  startDate?: string;
  /** If absent or equal to `startDate`, the search is for that one night or date. */
  endDate?: string;
  /** Defaults to `overnight` or `event`, by each listing's pricing unit. */
  stayType?: StayType;
  guests?: GuestCount;
};
export type GetPropertyApiResponse = /** status 200 The property. */ Property;
export type GetPropertyApiArg = {
  id: string;
};
export type GetAvailabilityApiResponse = /** status 200 The dates and prices. */ Availability;
export type GetAvailabilityApiArg = {
  id: string;
  fromDate: string;
  /** Inclusive. */
  toDate: string;
};
export type GetQuoteApiResponse = /** status 200 The breakdown and terms. */ Quote;
export type GetQuoteApiArg = {
  id: string;
  startDate: string;
  /** The check-out date. It equals `startDate` for an event or day use. */
  endDate: string;
  /** Defaults to `overnight` or `event`, by each listing's pricing unit. */
  stayType?: StayType;
  guests?: GuestCount;
};
export type ListAlternativeDatesApiResponse =
  /** status 200 Up to 3 ranges, nearest first. */ DateRangeList;
export type ListAlternativeDatesApiArg = {
  id: string;
  startDate: string;
  /** The check-out date. It equals `startDate` for an event or day use. */
  endDate: string;
  /** Defaults to `overnight` or `event`, by each listing's pricing unit. */
  stayType?: StayType;
};
export type ListReviewsApiResponse = /** status 200 One page. */ ReviewList;
export type ListReviewsApiArg = {
  id: string;
  /** The page size, 20 by default. */
  limit?: number;
  /** The previous page's `nextCursor`. */
  cursor?: string;
};
export type GetRatingSummaryApiResponse = /** status 200 The summary. */ RatingSummary;
export type GetRatingSummaryApiArg = {
  id: string;
};
export type ListFavouritesApiResponse = /** status 200 One page. */ PropertyCardList;
export type ListFavouritesApiArg = {
  /** The page size, 20 by default. */
  limit?: number;
  /** The previous page's `nextCursor`. */
  cursor?: string;
};
export type ListFavouriteIdsApiResponse = /** status 200 The ids. */ FavouriteIds;
export type ListFavouriteIdsApiArg = void;
export type AddFavouriteApiResponse = unknown;
export type AddFavouriteApiArg = {
  id: string;
};
export type RemoveFavouriteApiResponse = unknown;
export type RemoveFavouriteApiArg = {
  id: string;
};
export type ListBookingsApiResponse = /** status 200 One page. */ BookingSummaryList;
export type ListBookingsApiArg = {
  /** All bookings, newest first, if absent. */
  group?: BookingGroup;
  /** The page size, 20 by default. */
  limit?: number;
  /** The previous page's `nextCursor`. */
  cursor?: string;
};
export type CreateBookingApiResponse = /** status 200 The new or resumed booking. */ Booking;
export type CreateBookingApiArg = {
  bookingInput: BookingInput;
};
export type GetBookingApiResponse = /** status 200 The booking. */ Booking;
export type GetBookingApiArg = {
  id: string;
};
export type CreatePaymentApiResponse = /** status 200 The hosted card form. */ PaymentSession;
export type CreatePaymentApiArg = {
  id: string;
};
export type ApproveBookingApiResponse = /** status 200 The booking. */ Booking;
export type ApproveBookingApiArg = {
  id: string;
};
export type DeclineBookingApiResponse = /** status 200 The booking. */ Booking;
export type DeclineBookingApiArg = {
  id: string;
};
export type GetRefundQuoteApiResponse = /** status 200 The refund. */ RefundQuote;
export type GetRefundQuoteApiArg = {
  id: string;
};
export type CancelBookingApiResponse = /** status 200 The booking. */ Booking;
export type CancelBookingApiArg = {
  id: string;
  cancellationInput: CancellationInput;
};
export type CreateReviewApiResponse = /** status 200 The review. */ Review;
export type CreateReviewApiArg = {
  id: string;
  reviewInput: ReviewInput;
};
export type ListAvailabilityAlertsApiResponse = /** status 200 The alerts. */ AvailabilityAlertList;
export type ListAvailabilityAlertsApiArg = void;
export type CreateAvailabilityAlertApiResponse =
  /** status 200 The new or existing alert. */ AvailabilityAlert;
export type CreateAvailabilityAlertApiArg = {
  availabilityAlertInput: AvailabilityAlertInput;
};
export type DeleteAvailabilityAlertApiResponse = unknown;
export type DeleteAvailabilityAlertApiArg = {
  id: string;
};
export type ListConversationsApiResponse = /** status 200 One page. */ ConversationList;
export type ListConversationsApiArg = {
  /** The page size, 20 by default. */
  limit?: number;
  /** The previous page's `nextCursor`. */
  cursor?: string;
};
export type OpenConversationApiResponse = /** status 200 The conversation. */ Conversation;
export type OpenConversationApiArg = {
  conversationInput: ConversationInput;
};
export type GetConversationApiResponse = /** status 200 The conversation. */ Conversation;
export type GetConversationApiArg = {
  id: string;
};
export type ListMessagesApiResponse = /** status 200 One page. */ MessageList;
export type ListMessagesApiArg = {
  id: string;
  /** The page size, 20 by default. */
  limit?: number;
  /** The previous page's `nextCursor`. */
  cursor?: string;
};
export type CountUnreadMessagesApiResponse = /** status 200 The count. */ UnreadCount;
export type CountUnreadMessagesApiArg = void;
export type ListTicketsApiResponse = /** status 200 One page. */ TicketList;
export type ListTicketsApiArg = {
  /** The page size, 20 by default. */
  limit?: number;
  /** The previous page's `nextCursor`. */
  cursor?: string;
};
export type CreateTicketApiResponse = /** status 200 The ticket. */ TicketThread;
export type CreateTicketApiArg = {
  ticketInput: TicketInput;
};
export type GetTicketApiResponse = /** status 200 The ticket. */ TicketThread;
export type GetTicketApiArg = {
  id: string;
};
export type ReplyToTicketApiResponse = /** status 200 The ticket. */ TicketThread;
export type ReplyToTicketApiArg = {
  id: string;
  ticketReplyInput: TicketReplyInput;
};
export type UploadMediaApiResponse = /** status 200 The stored photo. */ Photo;
export type UploadMediaApiArg = {
  body: {
    file: Blob;
  };
};
export type GetAddressApiResponse =
  /** status 200 The suggestion, in the request's language. */ Address;
export type GetAddressApiArg = {
  lat: Latitude;
  lng: Longitude;
};
export type GetOwnerDashboardApiResponse = /** status 200 The dashboard. */ OwnerDashboard;
export type GetOwnerDashboardApiArg = void;
export type ListOwnerBookingsApiResponse = /** status 200 One page. */ BookingSummaryList;
export type ListOwnerBookingsApiArg = {
  /** All bookings, newest first, if absent. */
  group?: BookingGroup;
  propertyId?: string;
  /** The page size, 20 by default. */
  limit?: number;
  /** The previous page's `nextCursor`. */
  cursor?: string;
};
export type ListOwnerPropertiesApiResponse = /** status 200 One page. */ OwnerPropertyList;
export type ListOwnerPropertiesApiArg = {
  /** The page size, 20 by default. */
  limit?: number;
  /** The previous page's `nextCursor`. */
  cursor?: string;
};
export type CreatePropertyApiResponse = /** status 200 The draft. */ OwnerProperty;
export type CreatePropertyApiArg = {
  propertyInput: PropertyInput;
};
export type GetOwnerPropertyApiResponse = /** status 200 The property. */ OwnerProperty;
export type GetOwnerPropertyApiArg = {
  id: string;
};
export type UpdatePropertyApiResponse = /** status 200 The property. */ OwnerProperty;
export type UpdatePropertyApiArg = {
  id: string;
  propertyInput: PropertyInput;
};
export type DeletePropertyApiResponse = unknown;
export type DeletePropertyApiArg = {
  id: string;
};
export type PublishPropertyApiResponse = /** status 200 The property. */ OwnerProperty;
export type PublishPropertyApiArg = {
  id: string;
};
export type UnpublishPropertyApiResponse = /** status 200 The property. */ OwnerProperty;
export type UnpublishPropertyApiArg = {
  id: string;
};
export type GetOwnerCalendarApiResponse = /** status 200 The calendar. */ OwnerCalendar;
export type GetOwnerCalendarApiArg = {
  id: string;
  fromDate: string;
  /** Inclusive. */
  toDate: string;
};
export type BlockDaysApiResponse = unknown;
export type BlockDaysApiArg = {
  id: string;
  fromDate: string;
  /** Inclusive. */
  toDate: string;
};
export type UnblockDaysApiResponse = unknown;
export type UnblockDaysApiArg = {
  id: string;
  fromDate: string;
  /** Inclusive. */
  toDate: string;
};
export type CreateSeasonalRateApiResponse = /** status 200 The rate. */ SeasonalRate;
export type CreateSeasonalRateApiArg = {
  id: string;
  seasonalRateInput: SeasonalRateInput;
};
export type DeleteSeasonalRateApiResponse = unknown;
export type DeleteSeasonalRateApiArg = {
  id: string;
};
export type CreateExternalBookingApiResponse =
  /** status 200 The external booking. */ ExternalBooking;
export type CreateExternalBookingApiArg = {
  id: string;
  externalBookingInput: ExternalBookingInput;
};
export type UpdateExternalBookingApiResponse =
  /** status 200 The external booking. */ ExternalBooking;
export type UpdateExternalBookingApiArg = {
  id: string;
  externalBookingInput: ExternalBookingInput;
};
export type DeleteExternalBookingApiResponse = unknown;
export type DeleteExternalBookingApiArg = {
  id: string;
};
export type SaveBankAccountApiResponse = /** status 200 The masked account. */ BankAccount;
export type SaveBankAccountApiArg = {
  bankAccountInput: BankAccountInput;
};
export type GetPayoutSummaryApiResponse = /** status 200 The summary. */ PayoutSummary;
export type GetPayoutSummaryApiArg = void;
export type ListPayoutsApiResponse = /** status 200 One page. */ PayoutList;
export type ListPayoutsApiArg = {
  /** The page size, 20 by default. */
  limit?: number;
  /** The previous page's `nextCursor`. */
  cursor?: string;
};
export type GetPayoutApiResponse = /** status 200 The payout. */ PayoutDetail;
export type GetPayoutApiArg = {
  id: string;
};
export type FieldError = {
  /** The name of the request field or parameter. */
  field: string;
  code: string;
  message: string;
};
export type ErrorBody = {
  /** Stable across releases. */
  code: string;
  /** User-facing text in the `Accept-Language`. */
  message: string;
  fields?: FieldError[];
};
export type OtpRequest = {
  phone: string;
};
export type Locale = 'ar' | 'en';
export type User = {
  id: string;
  /** Empty until profile setup. */
  displayName: string;
  /** E.164. */
  phone: string;
  locale: Locale;
  isOwner: boolean;
  createdAt: string;
};
export type Session = {
  token: string;
  user: User;
};
export type OtpVerification = {
  phone: string;
  code: string;
};
export type PasskeyChallenge = {
  challengeId: string;
  /** The `publicKey` member of the WebAuthn options, in JSON form. */
  options: {
    [key: string]: unknown;
  };
};
export type PasskeyCredential = {
  challengeId: string;
  /** The authenticator's `PublicKeyCredential`, in JSON form. */
  credential: {
    [key: string]: unknown;
  };
  /** On registration, the name of the device. */
  name?: string;
};
export type ServerTime = {
  now: string;
  today: string;
};
export type UserUpdate = {
  /** 2 to 60 characters. */
  displayName?: string;
  locale?: Locale;
};
export type BookingStatus =
  | 'requested'
  | 'awaiting_payment'
  | 'confirmed'
  | 'declined'
  | 'expired'
  | 'cancelled_guest'
  | 'cancelled_owner'
  | 'completed';
export type PropertyType =
  | 'farm'
  | 'rest_house'
  | 'resort'
  | 'camp'
  | 'manor'
  | 'hotel_apartment'
  | 'yacht'
  | 'caravan'
  | 'wedding_hall';
export type Governorate =
  | 'OM-MA'
  | 'OM-ZU'
  | 'OM-MU'
  | 'OM-BU'
  | 'OM-DA'
  | 'OM-BS'
  | 'OM-BJ'
  | 'OM-SS'
  | 'OM-SJ'
  | 'OM-ZA'
  | 'OM-WU';
export type Wilayat = string;
export type Latitude = number;
export type Longitude = number;
export type CardPhoto = {
  /** The card size. */
  url: string;
  blurhash: string;
};
export type PropertySummary = {
  id: string;
  type: PropertyType;
  nameAr: string;
  nameEn: string;
  governorate: Governorate;
  wilayat: Wilayat;
  lat: Latitude;
  lng: Longitude;
  isPublished: boolean;
  coverPhoto?: CardPhoto;
};
export type StayType = 'overnight' | 'event' | 'day_use';
export type Amount = number;
export type BookingAction =
  'pay' | 'cancel' | 'approve' | 'decline' | 'review' | 'chat' | 'book_again';
export type BookingSummary = {
  id: string;
  ref: string;
  status: BookingStatus;
  property: PropertySummary;
  guestName: string;
  stayType: StayType;
  startDate: string;
  endDate: string;
  checkInAt: string;
  guests: number;
  subtotal: Amount;
  total: Amount;
  holdStartedAt?: string;
  holdExpiresAt?: string;
  requestExpiresAt?: string;
  allowedActions: BookingAction[];
};
export type DeletionCheck = {
  blockingBookings: BookingSummary[];
  owedAmount: Amount;
  /** Money is owed to the user, who has no bank account. */
  isBankAccountRequired: boolean;
};
export type DataExport = {
  [key: string]: unknown;
};
export type Passkey = {
  id: string;
  name: string;
  createdAt: string;
  lastUsedAt?: string;
};
export type PasskeyList = {
  items: Passkey[];
};
export type PushPlatform = 'ios' | 'android';
export type PushToken = {
  platform: PushPlatform;
  token: string;
};
export type NotificationSettings = {
  bookings: boolean;
  messages: boolean;
  reminders: boolean;
  payouts: boolean;
};
export type NotificationKind =
  | 'booking_requested'
  | 'booking_approved'
  | 'booking_declined'
  | 'booking_confirmed'
  | 'booking_expired'
  | 'booking_cancelled'
  | 'refund_issued'
  | 'message_received'
  | 'arrival_reminder'
  | 'review_prompt'
  | 'payout_scheduled'
  | 'payout_paid'
  | 'payout_failed'
  | 'support_reply'
  | 'dates_available';
export type NotificationTarget = {
  bookingId?: string;
  conversationId?: string;
  ticketId?: string;
  payoutId?: string;
  propertyId?: string;
  startDate?: string;
  endDate?: string;
  stayType?: StayType;
};
export type Notification = {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  target: NotificationTarget;
  isRead: boolean;
  createdAt: string;
};
export type NotificationList = {
  items: Notification[];
  nextCursor?: string;
};
export type UnreadCount = {
  count: number;
};
export type PricingUnit = 'night' | 'event';
export type CardStay = {
  stayType: StayType;
  startDate: string;
  endDate: string;
  total: Amount;
};
export type PropertyCard = {
  id: string;
  type: PropertyType;
  nameAr: string;
  nameEn: string;
  governorate: Governorate;
  wilayat: Wilayat;
  capacity: number;
  pricingUnit: PricingUnit;
  /** The lower regular price or, with dates, the average price of those dates. */
  price: number;
  stay?: CardStay;
  ratingAvg: number;
  ratingCount: number;
  isLicenceVerified: boolean;
  /** Present with the `distance` sort. */
  distanceKm?: number;
  /** The first three; the first is the cover. */
  photos: CardPhoto[];
};
export type PropertyCardList = {
  items: PropertyCard[];
  nextCursor?: string;
};
export type GuestCount = number;
export type Price = number;
export type Amenity =
  | 'private_pool'
  | 'children_pool'
  | 'indoor_pool'
  | 'not_overlooked'
  | 'majlis'
  | 'separate_majlis'
  | 'barbecue'
  | 'play_area'
  | 'football_pitch'
  | 'garden'
  | 'sea_view'
  | 'mountain_view'
  | 'beach_access'
  | 'step_free_access'
  | 'wifi'
  | 'kitchen'
  | 'air_conditioning'
  | 'parking'
  | 'prayer_room'
  | 'games_room'
  | 'fire_pit'
  | 'sound_system'
  | 'catering'
  | 'bridal_suite';
export type RoomCount = number;
export type SearchSort = 'price_asc' | 'price_desc' | 'rating' | 'newest' | 'distance';
export type SearchCount = {
  count: number;
  /** More than `count` properties match. */
  isCapped: boolean;
};
export type MapPin = {
  id: string;
  lat: Latitude;
  lng: Longitude;
  price: Amount;
};
export type MapPinList = {
  items: MapPin[];
};
export type Location = {
  governorate: Governorate;
  wilayat?: Wilayat;
};
export type LocationList = {
  items: Location[];
};
export type ComparedProperty = {
  card: PropertyCard;
  amenities: Amenity[];
  bedroomCount?: RoomCount;
  familiesOnly: boolean;
};
export type ComparedPropertyList = {
  items: ComparedProperty[];
};
export type PropertyStatus = 'draft' | 'published' | 'suspended';
export type ClockTime = string;
export type DayUse = {
  priceWeekday: Amount;
  priceWeekend: Amount;
  endTime: ClockTime;
};
export type BookingMode = 'instant' | 'request';
export type CancelPolicy = 'flexible' | 'moderate' | 'strict';
export type HouseRules = {
  familiesOnly: boolean;
  partiesAllowed: boolean;
  text: string;
  /** Paid to the owner on arrival and never charged by Areesh; 0 for none. */
  securityDeposit: number;
};
export type Photo = {
  mediaId: string;
  /** The gallery size. */
  url: string;
  cardUrl: string;
  blurhash: string;
};
export type Property = {
  id: string;
  ownerId: string;
  ownerName: string;
  status: PropertyStatus;
  type: PropertyType;
  nameAr: string;
  nameEn: string;
  description: string;
  /** Empty if the owner wrote no separate English text. */
  descriptionEn: string;
  governorate: Governorate;
  wilayat: Wilayat;
  lat: Latitude;
  lng: Longitude;
  address: string;
  capacity: number;
  bedroomCount?: RoomCount;
  bathroomCount?: RoomCount;
  amenities: Amenity[];
  pricingUnit: PricingUnit;
  fromPrice: Amount;
  priceWeekday: Amount;
  priceWeekend: Amount;
  thursdayIsWeekend: boolean;
  dayUse?: DayUse;
  checkInTime: ClockTime;
  checkOutTime: ClockTime;
  bookingMode: BookingMode;
  cancelPolicy: CancelPolicy;
  rules: HouseRules;
  licenceNumber?: string;
  isLicenceVerified: boolean;
  ratingAvg: number;
  ratingCount: number;
  photos: Photo[];
  shareUrl: string;
  createdAt: string;
};
export type DatePrice = {
  date: string;
  price: Amount;
  dayUsePrice?: Amount;
  /** Applies to an overnight stay that includes this night. */
  minimumNights?: number;
};
export type Availability = {
  /** Blocked, held and booked dates, except the caller's own holds. */
  unavailableDates: string[];
  prices: DatePrice[];
};
export type RateKind = 'weekday' | 'weekend' | 'seasonal';
export type NightlyPrice = {
  date: string;
  price: Amount;
  kind: RateKind;
  /** The label of a seasonal rate. */
  label?: string;
};
export type RefundTier = {
  until: string;
  refundAmount: Amount;
};
export type Quote = {
  stayType: StayType;
  nightlyPrices: NightlyPrice[];
  subtotal: Amount;
  serviceFee: Amount;
  total: Amount;
  checkInAt: string;
  checkOutAt: string;
  cancelPolicy: CancelPolicy;
  /** The tiers that have not passed, earliest first. The last ends at check-in. */
  refundTiers: RefundTier[];
};
export type DateRange = {
  startDate: string;
  endDate: string;
};
export type DateRangeList = {
  items: DateRange[];
};
export type Review = {
  id: string;
  authorName: string;
  stars: number;
  text: string;
  createdAt: string;
};
export type ReviewList = {
  items: Review[];
  nextCursor?: string;
};
export type StarCount = {
  stars: number;
  count: number;
};
export type RatingSummary = {
  ratingAvg: number;
  ratingCount: number;
  /** Five entries, from 5 stars to 1. */
  distribution: StarCount[];
};
export type FavouriteIds = {
  propertyIds: string[];
};
export type BookingSummaryList = {
  items: BookingSummary[];
  nextCursor?: string;
};
export type BookingGroup = 'upcoming' | 'past' | 'cancelled';
export type BookingParty = {
  id: string;
  displayName: string;
  /** Present only while the booking is confirmed. */
  phone?: string;
};
export type PaymentStatus = 'pending' | 'authorised' | 'refused' | 'refunded' | 'cancelled';
export type Payment = {
  id: string;
  status: PaymentStatus;
  amount: Amount;
  currency: string;
  refundAmount: Amount;
  /** User-facing text. */
  refusalReason?: string;
};
export type RefundStatus = 'pending' | 'done';
export type Refund = {
  amount: Amount;
  status: RefundStatus;
};
export type BookingReview = {
  stars: number;
  text: string;
};
export type BookingEventKind =
  | 'requested'
  | 'held'
  | 'approved'
  | 'declined'
  | 'confirmed'
  | 'expired'
  | 'cancelled_guest'
  | 'cancelled_owner'
  | 'cancelled_staff'
  | 'completed'
  | 'refund_requested'
  | 'refund_done';
export type BookingEvent = {
  kind: BookingEventKind;
  createdAt: string;
};
export type Booking = {
  id: string;
  ref: string;
  status: BookingStatus;
  propertyId: string;
  property: PropertySummary;
  guestId: string;
  guest: BookingParty;
  owner: BookingParty;
  stayType: StayType;
  startDate: string;
  endDate: string;
  checkInAt: string;
  checkOutAt: string;
  guests: number;
  note: string;
  nightlyPrices: NightlyPrice[];
  subtotal: Amount;
  serviceFee: Amount;
  total: Amount;
  /** The subtotal less its refunded part; 0 if the booking ended unpaid. */
  ownerEarnings: number;
  cancelPolicy: CancelPolicy;
  /** As in `Quote`. */
  refundTiers: RefundTier[];
  rules: HouseRules;
  holdStartedAt?: string;
  holdExpiresAt?: string;
  requestExpiresAt?: string;
  /** Present while the booking is requested. */
  areDatesFree?: boolean;
  /** How long the guest has to pay after approval. Present while the booking is requested. */
  approvalHoldMinutes?: number;
  /** Present while the caller may review the booking. */
  reviewDeadline?: string;
  payment?: Payment;
  refund?: Refund;
  review?: BookingReview;
  /** Oldest first. */
  timeline: BookingEvent[];
  /** What the caller may do now. */
  allowedActions: BookingAction[];
  createdAt: string;
};
export type BookingInput = {
  propertyId: string;
  stayType?: StayType;
  startDate: string;
  endDate: string;
  guests: GuestCount;
  /** At most 500 characters. */
  note?: string;
  expectedTotal: Amount;
};
export type PaymentSession = {
  url: string;
};
export type RefundQuote = {
  status: BookingStatus;
  paidAmount: Amount;
  refundAmount: Amount;
};
export type CancellationInput = {
  expectedStatus: BookingStatus;
  expectedRefundAmount: Amount;
};
export type ReviewInput = {
  stars: number;
  /** 10 to 1,000 characters. */
  text: string;
};
export type AvailabilityAlert = {
  id: string;
  propertyId: string;
  stayType: StayType;
  startDate: string;
  endDate: string;
};
export type AvailabilityAlertList = {
  items: AvailabilityAlert[];
};
export type AvailabilityAlertInput = {
  propertyId: string;
  stayType?: StayType;
  startDate: string;
  endDate: string;
};
export type Message = {
  id: string;
  conversationId: string;
  senderId: string;
  text: string;
  clientId: string;
  containsIban: boolean;
  createdAt: string;
};
export type Conversation = {
  id: string;
  propertyId: string;
  guestId: string;
  ownerId: string;
  property: PropertySummary;
  /** Present while the property is published. */
  fromPrice?: number;
  pricingUnit: PricingUnit;
  /** The name of the other participant. */
  peerName: string;
  /** The other participant has deleted their account, so new messages are refused. */
  isPeerDeleted: boolean;
  /** The other participant has read the messages created up to this instant. */
  peerReadAt?: string;
  lastMessage?: Message;
  lastMessageAt?: string;
  unreadCount: number;
};
export type ConversationList = {
  items: Conversation[];
  nextCursor?: string;
};
export type ConversationInput = {
  propertyId?: string;
  bookingId?: string;
};
export type MessageList = {
  items: Message[];
  nextCursor?: string;
};
export type TicketCategory = 'inquiry' | 'payment_technical' | 'complaint' | 'suggestion';
export type TicketStatus = 'open' | 'answered' | 'closed';
export type Ticket = {
  id: string;
  userId: string;
  category: TicketCategory;
  status: TicketStatus;
  text: string;
  bookingId?: string;
  bookingRef?: string;
  propertyId?: string;
  reviewId?: string;
  createdAt: string;
  updatedAt: string;
};
export type TicketList = {
  items: Ticket[];
  nextCursor?: string;
};
export type TicketReply = {
  id: string;
  isFromStaff: boolean;
  text: string;
  createdAt: string;
};
export type TicketThread = {
  ticket: Ticket;
  /** Oldest first. */
  replies: TicketReply[];
};
export type TicketInput = {
  /** Repeating a request with the same value returns the same ticket. */
  clientId?: string;
  category: TicketCategory;
  /** 10 to 2,000 characters. */
  text: string;
  /** A booking of the user, as guest or owner. */
  bookingId?: string;
  /** A reported listing. */
  propertyId?: string;
  /** A reported review. */
  reviewId?: string;
};
export type TicketReplyInput = {
  /** Repeating a request with the same value adds no second reply. */
  clientId?: string;
  /** 1 to 2,000 characters. */
  text: string;
};
export type Address = {
  governorate: Governorate;
  wilayat: Wilayat;
  address: string;
  /** The five nearest, nearest first. */
  nearestWilayats: Location[];
};
export type ExternalBooking = {
  id: string;
  propertyId: string;
  fromDate: string;
  toDate: string;
  guestName: string;
  phone?: string;
  amount?: Amount;
  note: string;
};
export type ExternalArrival = {
  booking: ExternalBooking;
  propertyNameAr: string;
  propertyNameEn: string;
};
export type OwnerDashboard = {
  today: string;
  /** The first to expire comes first. */
  pendingRequests: BookingSummary[];
  arrivals: BookingSummary[];
  externalArrivals: ExternalArrival[];
};
export type OwnerProperty = {
  id: string;
  status: PropertyStatus;
  type?: PropertyType;
  nameAr: string;
  nameEn: string;
  description: string;
  descriptionEn: string;
  governorate?: Governorate;
  wilayat?: Wilayat;
  lat?: Latitude;
  lng?: Longitude;
  address: string;
  capacity?: number;
  bedroomCount?: RoomCount;
  bathroomCount?: RoomCount;
  amenities: Amenity[];
  pricingUnit: PricingUnit;
  priceWeekday?: Amount;
  priceWeekend?: Amount;
  thursdayIsWeekend: boolean;
  dayUsePriceWeekday?: Amount;
  dayUsePriceWeekend?: Amount;
  dayUseEndTime?: ClockTime;
  checkInTime?: ClockTime;
  checkOutTime?: ClockTime;
  bookingMode: BookingMode;
  cancelPolicy: CancelPolicy;
  familiesOnly: boolean;
  partiesAllowed: boolean;
  houseRules: string;
  securityDeposit: Amount;
  licenceNumber: string;
  isLicenceVerified: boolean;
  ratingAvg: number;
  ratingCount: number;
  photos: Photo[];
  /** What prevents publishing, by `PropertyInput` field. */
  publishErrors: FieldError[];
  isDeletable: boolean;
  createdAt: string;
};
export type OwnerPropertyList = {
  items: OwnerProperty[];
  nextCursor?: string;
};
export type PropertyInput = {
  type?: PropertyType;
  /** At most 60 characters. */
  nameAr?: string;
  /** At most 60 characters. */
  nameEn?: string;
  /** At most 2,000 characters. */
  description?: string;
  /** At most 2,000 characters. */
  descriptionEn?: string;
  governorate?: Governorate;
  wilayat?: Wilayat;
  lat?: Latitude;
  lng?: Longitude;
  /** At most 200 characters. */
  address?: string;
  capacity?: number | null;
  bedroomCount?: number | null;
  bathroomCount?: number | null;
  amenities?: Amenity[];
  priceWeekday?: number | null;
  priceWeekend?: number | null;
  thursdayIsWeekend?: boolean;
  dayUsePriceWeekday?: number | null;
  dayUsePriceWeekend?: number | null;
  dayUseEndTime?: string | null;
  checkInTime?: ClockTime;
  checkOutTime?: ClockTime;
  bookingMode?: BookingMode;
  cancelPolicy?: CancelPolicy;
  familiesOnly?: boolean;
  partiesAllowed?: boolean;
  /** At most 1,000 characters. */
  houseRules?: string;
  securityDeposit?: Price;
  /** At most 40 characters. */
  licenceNumber?: string;
  /** At most 30, in display order. */
  mediaIds?: string[];
};
export type CalendarBooking = {
  id: string;
  status: BookingStatus;
  guestName: string;
  fromDate: string;
  toDate: string;
};
export type SeasonalRate = {
  id: string;
  label: string;
  fromDate: string;
  toDate: string;
  price: Amount;
  dayUsePrice?: Amount;
  minimumNights?: number;
};
export type OwnerCalendar = {
  /** Empty while the property has no price. */
  prices: DatePrice[];
  /** Dates that the owner blocked without an external booking. */
  blockedDates: string[];
  /** Held, confirmed and completed bookings. */
  bookings: CalendarBooking[];
  externalBookings: ExternalBooking[];
  /** Newest first. */
  seasonalRates: SeasonalRate[];
};
export type SeasonalRateInput = {
  /** 1 to 40 characters. */
  label: string;
  fromDate: string;
  /** Inclusive. */
  toDate: string;
  price: Price;
  dayUsePrice?: Price;
  minimumNights?: number;
};
export type ExternalBookingInput = {
  fromDate: string;
  /** The last occupied date. */
  toDate: string;
  /** 1 to 60 characters. */
  guestName: string;
  phone?: string;
  amount?: Price;
  /** At most 500 characters. */
  note?: string;
};
export type BankAccount = {
  /** Masked. */
  iban: string;
  holderName: string;
};
export type BankAccountInput = {
  iban: string;
  /** 2 to 70 characters. */
  holderName: string;
};
export type PayoutMonth = {
  /** The first date of the month. */
  month: string;
  paidAmount: Amount;
  scheduledAmount: Amount;
};
export type PayoutSummary = {
  /** Earnings that are in no payout yet. */
  upcomingAmount: number;
  scheduledAmount: Amount;
  paidAmount: Amount;
  /** The last six months, ending with the current one. */
  months: PayoutMonth[];
  bankAccount?: BankAccount;
};
export type PayoutStatus = 'scheduled' | 'paid' | 'failed';
export type Payout = {
  id: string;
  amount: Amount;
  status: PayoutStatus;
  bookingIds: string[];
  /** Masked. */
  iban: string;
  createdAt: string;
  paidAt?: string;
};
export type PayoutList = {
  items: Payout[];
  nextCursor?: string;
};
export type PayoutBooking = {
  id: string;
  ref: string;
  propertyNameAr: string;
  propertyNameEn: string;
  startDate: string;
  endDate: string;
  amount: Amount;
};
export type PayoutDetail = {
  payout: Payout;
  bookings: PayoutBooking[];
};
export const {
  useRequestOtpMutation,
  useVerifyOtpMutation,
  useBeginPasskeySignInMutation,
  useFinishPasskeySignInMutation,
  useLogOutMutation,
  useGetServerTimeQuery,
  useLazyGetServerTimeQuery,
  useGetMeQuery,
  useLazyGetMeQuery,
  useUpdateMeMutation,
  useDeleteMeMutation,
  useGetDeletionCheckQuery,
  useLazyGetDeletionCheckQuery,
  useExportMyDataQuery,
  useLazyExportMyDataQuery,
  useListPasskeysQuery,
  useLazyListPasskeysQuery,
  useFinishPasskeyRegistrationMutation,
  useBeginPasskeyRegistrationMutation,
  useDeletePasskeyMutation,
  useRegisterPushTokenMutation,
  useGetNotificationSettingsQuery,
  useLazyGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useCountUnreadNotificationsQuery,
  useLazyCountUnreadNotificationsQuery,
  useMarkNotificationsReadMutation,
  useSearchPropertiesQuery,
  useLazySearchPropertiesQuery,
  useCountPropertiesQuery,
  useLazyCountPropertiesQuery,
  useListMapPinsQuery,
  useLazyListMapPinsQuery,
  useListLocationSuggestionsQuery,
  useLazyListLocationSuggestionsQuery,
  useListPropertiesByIdQuery,
  useLazyListPropertiesByIdQuery,
  useGetPropertyQuery,
  useLazyGetPropertyQuery,
  useGetAvailabilityQuery,
  useLazyGetAvailabilityQuery,
  useGetQuoteQuery,
  useLazyGetQuoteQuery,
  useListAlternativeDatesQuery,
  useLazyListAlternativeDatesQuery,
  useListReviewsQuery,
  useLazyListReviewsQuery,
  useGetRatingSummaryQuery,
  useLazyGetRatingSummaryQuery,
  useListFavouritesQuery,
  useLazyListFavouritesQuery,
  useListFavouriteIdsQuery,
  useLazyListFavouriteIdsQuery,
  useAddFavouriteMutation,
  useRemoveFavouriteMutation,
  useListBookingsQuery,
  useLazyListBookingsQuery,
  useCreateBookingMutation,
  useGetBookingQuery,
  useLazyGetBookingQuery,
  useCreatePaymentMutation,
  useApproveBookingMutation,
  useDeclineBookingMutation,
  useGetRefundQuoteQuery,
  useLazyGetRefundQuoteQuery,
  useCancelBookingMutation,
  useCreateReviewMutation,
  useListAvailabilityAlertsQuery,
  useLazyListAvailabilityAlertsQuery,
  useCreateAvailabilityAlertMutation,
  useDeleteAvailabilityAlertMutation,
  useListConversationsQuery,
  useLazyListConversationsQuery,
  useOpenConversationMutation,
  useGetConversationQuery,
  useLazyGetConversationQuery,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useCountUnreadMessagesQuery,
  useLazyCountUnreadMessagesQuery,
  useListTicketsQuery,
  useLazyListTicketsQuery,
  useCreateTicketMutation,
  useGetTicketQuery,
  useLazyGetTicketQuery,
  useReplyToTicketMutation,
  useUploadMediaMutation,
  useGetAddressQuery,
  useLazyGetAddressQuery,
  useGetOwnerDashboardQuery,
  useLazyGetOwnerDashboardQuery,
  useListOwnerBookingsQuery,
  useLazyListOwnerBookingsQuery,
  useListOwnerPropertiesQuery,
  useLazyListOwnerPropertiesQuery,
  useCreatePropertyMutation,
  useGetOwnerPropertyQuery,
  useLazyGetOwnerPropertyQuery,
  useUpdatePropertyMutation,
  useDeletePropertyMutation,
  usePublishPropertyMutation,
  useUnpublishPropertyMutation,
  useGetOwnerCalendarQuery,
  useLazyGetOwnerCalendarQuery,
  useBlockDaysMutation,
  useUnblockDaysMutation,
  useCreateSeasonalRateMutation,
  useDeleteSeasonalRateMutation,
  useCreateExternalBookingMutation,
  useUpdateExternalBookingMutation,
  useDeleteExternalBookingMutation,
  useSaveBankAccountMutation,
  useGetPayoutSummaryQuery,
  useLazyGetPayoutSummaryQuery,
  useListPayoutsQuery,
  useLazyListPayoutsQuery,
  useGetPayoutQuery,
  useLazyGetPayoutQuery,
} = injectedRtkApi;
