openapi: 3.0.3
info:
  title: Areesh API
  version: 1.0.0
  description: |
    Amounts are integer baisa (1 OMR = 1,000 baisa). Dates are calendar dates and clock times are
    `HH:mm`, both in Asia/Muscat. A response omits a field that has no value. Text lengths count
    characters. `docs/api.md` has the error codes and the limits on body size and rate.
servers:
  - url: /v1
security:
  - sessionToken: []

paths:
  # Sign-in

  /auth/otp/request:
    post:
      operationId: requestOtp
      summary: Send a one-time code by SMS to an Omani mobile number
      tags: [Auth]
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OtpRequest' } } }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Error' }

  /auth/otp/verify:
    post:
      operationId: verifyOtp
      summary: Exchange a one-time code for a session, creating the account if it is new
      description: >-
        Fails with 422 for a wrong, expired or exhausted code.
      tags: [Auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OtpVerification' }
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/passkey/options:
    post:
      operationId: beginPasskeySignIn
      summary: Start a passkey sign-in
      tags: [Auth]
      security: []
      responses:
        '200':
          description: The WebAuthn request options.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasskeyChallenge' }
        default: { $ref: '#/components/responses/Error' }

  /auth/passkey/verify:
    post:
      operationId: finishPasskeySignIn
      summary: Exchange a passkey assertion for a session
      tags: [Auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasskeyCredential' }
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/logout:
    post:
      operationId: logOut
      summary: Revoke the session, close its socket and remove its push token
      tags: [Auth]
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Error' }

  /time:
    get:
      operationId: getServerTime
      summary: Read the server's clock, for countdowns and reachability checks
      tags: [Time]
      security: []
      responses:
        '200':
          description: The current instant and date.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServerTime' }
        default: { $ref: '#/components/responses/Error' }

  # Account

  /me:
    get:
      operationId: getMe
      summary: Read the signed-in user
      tags: [Me]
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMe
      summary: Change the display name or language
      tags: [Me]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMe
      summary: Delete the account and erase its personal data
      description: >-
        Fails with 409 `deletion_blocked` or `bank_account_required`.
      tags: [Account]
      responses:
        '204':
          description: The account is deleted.
        default: { $ref: '#/components/responses/Error' }

  /me/deletion-check:
    get:
      operationId: getDeletionCheck
      summary: List what prevents the deletion of the account
      tags: [Account]
      responses:
        '200':
          description: The obstacles.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionCheck' }
        default: { $ref: '#/components/responses/Error' }

  /me/export:
    get:
      operationId: exportMyData
      summary: Download all personal data
      tags: [Account]
      responses:
        '200':
          description: One member for each kind of record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DataExport' }
        default: { $ref: '#/components/responses/Error' }

  /me/passkeys:
    get:
      operationId: listPasskeys
      summary: List passkeys
      tags: [Passkey]
      responses:
        '200':
          description: The passkeys, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasskeyList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: finishPasskeyRegistration
      summary: Store a new passkey
      tags: [Passkey]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasskeyCredential' }
      responses:
        '200':
          description: The passkey.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Passkey' }
        default: { $ref: '#/components/responses/Error' }

  /me/passkey-options:
    post:
      operationId: beginPasskeyRegistration
      summary: Start a passkey registration
      tags: [Auth]
      responses:
        '200':
          description: The WebAuthn creation options.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasskeyChallenge' }
        default: { $ref: '#/components/responses/Error' }

  /me/passkeys/{id}:
    delete:
      operationId: deletePasskey
      summary: Remove a passkey
      tags: [Passkey]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '204':
          description: The passkey is removed.
        default: { $ref: '#/components/responses/Error' }

  # Notifications

  /me/push-token:
    put:
      operationId: registerPushToken
      summary: Attach the device's push token to the session
      tags: [PushToken]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushToken' }
      responses:
        '204':
          description: The token is stored.
        default: { $ref: '#/components/responses/Error' }

  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      summary: Read the push switches
      tags: [NotificationSettings]
      responses:
        '200':
          description: The switches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationSettings' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateNotificationSettings
      summary: Set the push switches
      tags: [NotificationSettings]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationSettings' }
      responses:
        '200':
          description: The switches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationSettings' }
        default: { $ref: '#/components/responses/Error' }

  /notifications:
    get:
      operationId: listNotifications
      summary: List the inbox, newest first
      tags: [Notification]
      parameters:
        - $ref: '#/components/parameters/LimitParameter'
        - $ref: '#/components/parameters/CursorParameter'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        default: { $ref: '#/components/responses/Error' }

  /notifications/unread-count:
    get:
      operationId: countUnreadNotifications
      summary: Count unread notifications
      tags: [Notification]
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadCount' }
        default: { $ref: '#/components/responses/Error' }

  /notifications/{id}/read:
    post:
      operationId: markNotificationsRead
      summary: Mark a notification and all older ones as read
      tags: [Notification]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '204':
          description: They are read.
        default: { $ref: '#/components/responses/Error' }

  # Discovery

  /properties:
    get:
      operationId: searchProperties
      summary: Search published properties
      description: >-
        With dates, only bookable properties match, and the caller's own holds count as free.
      tags: [Search]
      security: [{ sessionToken: [] }, {}]
      parameters:
        - $ref: '#/components/parameters/QueryParameter'
        - $ref: '#/components/parameters/TypeParameter'
        - $ref: '#/components/parameters/GovernorateParameter'
        - $ref: '#/components/parameters/WilayatParameter'
        - $ref: '#/components/parameters/StartDateParameter'
        - $ref: '#/components/parameters/EndDateParameter'
        - $ref: '#/components/parameters/StayTypeParameter'
        - $ref: '#/components/parameters/GuestsParameter'
        - $ref: '#/components/parameters/MinPriceParameter'
        - $ref: '#/components/parameters/MaxPriceParameter'
        - $ref: '#/components/parameters/AmenitiesParameter'
        - $ref: '#/components/parameters/MinRatingParameter'
        - $ref: '#/components/parameters/FamiliesOnlyParameter'
        - $ref: '#/components/parameters/MinBedroomsParameter'
        - name: sort
          in: query
          description: Defaults to `newest`. `distance` requires `lat` and `lng`.
          schema: { $ref: '#/components/schemas/SearchSort' }
        - name: lat
          in: query
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lng
          in: query
          schema: { $ref: '#/components/schemas/Longitude' }
        - $ref: '#/components/parameters/LimitParameter'
        - $ref: '#/components/parameters/CursorParameter'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PropertyCardList' }
        default: { $ref: '#/components/responses/Error' }

  /search/count:
    get:
      operationId: countProperties
      summary: Count the matches of a search, up to a cap of 100
      tags: [Search]
      security: [{ sessionToken: [] }, {}]
      parameters:
        - $ref: '#/components/parameters/QueryParameter'
        - $ref: '#/components/parameters/TypeParameter'
        - $ref: '#/components/parameters/GovernorateParameter'
        - $ref: '#/components/parameters/WilayatParameter'
        - $ref: '#/components/parameters/StartDateParameter'
        - $ref: '#/components/parameters/EndDateParameter'
        - $ref: '#/components/parameters/StayTypeParameter'
        - $ref: '#/components/parameters/GuestsParameter'
        - $ref: '#/components/parameters/MinPriceParameter'
        - $ref: '#/components/parameters/MaxPriceParameter'
        - $ref: '#/components/parameters/AmenitiesParameter'
        - $ref: '#/components/parameters/MinRatingParameter'
        - $ref: '#/components/parameters/FamiliesOnlyParameter'
        - $ref: '#/components/parameters/MinBedroomsParameter'
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SearchCount' }
        default: { $ref: '#/components/responses/Error' }

  /search/pins:
    get:
      operationId: listMapPins
      summary: List up to 200 matches of a search inside a viewport
      tags: [Search]
      security: [{ sessionToken: [] }, {}]
      parameters:
        - $ref: '#/components/parameters/QueryParameter'
        - $ref: '#/components/parameters/TypeParameter'
        - $ref: '#/components/parameters/GovernorateParameter'
        - $ref: '#/components/parameters/WilayatParameter'
        - $ref: '#/components/parameters/StartDateParameter'
        - $ref: '#/components/parameters/EndDateParameter'
        - $ref: '#/components/parameters/StayTypeParameter'
        - $ref: '#/components/parameters/GuestsParameter'
        - $ref: '#/components/parameters/MinPriceParameter'
        - $ref: '#/components/parameters/MaxPriceParameter'
        - $ref: '#/components/parameters/AmenitiesParameter'
        - $ref: '#/components/parameters/MinRatingParameter'
        - $ref: '#/components/parameters/FamiliesOnlyParameter'
        - $ref: '#/components/parameters/MinBedroomsParameter'
        - name: south
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: west
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Longitude' }
        - name: north
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: east
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Longitude' }
      responses:
        '200':
          description: The pins.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MapPinList' }
        default: { $ref: '#/components/responses/Error' }

  /search/suggestions:
    get:
      operationId: listLocationSuggestions
      summary: Suggest governorates and wilayats for partly typed text
      tags: [Geo]
      security: []
      parameters:
        - $ref: '#/components/parameters/QueryParameter'
      responses:
        '200':
          description: The best matches first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LocationList' }
        default: { $ref: '#/components/responses/Error' }

  /search/cards:
    get:
      operationId: listPropertiesById
      summary: Read up to 3 properties with their amenities, for comparison or a map pin
      description: >-
        A property that cannot be booked for the dates has no `stay`.
      tags: [Search]
      security: [{ sessionToken: [] }, {}]
      parameters:
        - name: ids
          in: query
          required: true
          schema: { type: array, minItems: 1, maxItems: 3, items: { type: string, format: uuid } }
        - $ref: '#/components/parameters/StartDateParameter'
        - $ref: '#/components/parameters/EndDateParameter'
        - $ref: '#/components/parameters/StayTypeParameter'
        - $ref: '#/components/parameters/GuestsParameter'
      responses:
        '200':
          description: The published ones, in the order of `ids`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ComparedPropertyList' }
        default: { $ref: '#/components/responses/Error' }

  /properties/{id}:
    get:
      operationId: getProperty
      summary: Read a published property
      description: >-
        Fails with 404 `listing_unavailable`. An owner can also read their own unpublished property
        as a preview; it fails with 422 and `fields` while it is incomplete.
      tags: [Property]
      security: [{ sessionToken: [] }, {}]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '200':
          description: The property.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Property' }
        default: { $ref: '#/components/responses/Error' }

  /properties/{id}/availability:
    get:
      operationId: getAvailability
      summary: Read a property's unavailable dates and prices for up to 366 dates
      tags: [Availability]
      security: [{ sessionToken: [] }, {}]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
        - $ref: '#/components/parameters/FromDateParameter'
        - $ref: '#/components/parameters/ToDateParameter'
      responses:
        '200':
          description: The dates and prices.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Availability' }
        default: { $ref: '#/components/responses/Error' }

  /properties/{id}/quote:
    get:
      operationId: getQuote
      summary: Price a stay
      description: >-
        Fails with 409 `dates_unavailable`, or with 422 if the dates or guest count break a rule.
      tags: [Availability]
      security: [{ sessionToken: [] }, {}]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
        - $ref: '#/components/parameters/RequiredStartDateParameter'
        - $ref: '#/components/parameters/RequiredEndDateParameter'
        - $ref: '#/components/parameters/StayTypeParameter'
        - $ref: '#/components/parameters/GuestsParameter'
      responses:
        '200':
          description: The breakdown and terms.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quote' }
        default: { $ref: '#/components/responses/Error' }

  /properties/{id}/alternative-dates:
    get:
      operationId: listAlternativeDates
      summary: List the nearest free date ranges of the same length
      tags: [Availability]
      security: [{ sessionToken: [] }, {}]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
        - $ref: '#/components/parameters/RequiredStartDateParameter'
        - $ref: '#/components/parameters/RequiredEndDateParameter'
        - $ref: '#/components/parameters/StayTypeParameter'
      responses:
        '200':
          description: Up to 3 ranges, nearest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DateRangeList' }
        default: { $ref: '#/components/responses/Error' }

  /properties/{id}/reviews:
    get:
      operationId: listReviews
      summary: List visible reviews, newest first
      tags: [Review]
      security: []
      parameters:
        - $ref: '#/components/parameters/IdParameter'
        - $ref: '#/components/parameters/LimitParameter'
        - $ref: '#/components/parameters/CursorParameter'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewList' }
        default: { $ref: '#/components/responses/Error' }

  /properties/{id}/rating:
    get:
      operationId: getRatingSummary
      summary: Read the average and distribution of visible reviews
      tags: [Review]
      security: []
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RatingSummary' }
        default: { $ref: '#/components/responses/Error' }

  /favourites:
    get:
      operationId: listFavourites
      summary: List saved properties that are published, last saved first
      tags: [Favourite]
      parameters:
        - $ref: '#/components/parameters/LimitParameter'
        - $ref: '#/components/parameters/CursorParameter'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PropertyCardList' }
        default: { $ref: '#/components/responses/Error' }

  /favourite-ids:
    get:
      operationId: listFavouriteIds
      summary: List the ids of all saved properties
      tags: [FavouriteIds]
      responses:
        '200':
          description: The ids.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FavouriteIds' }
        default: { $ref: '#/components/responses/Error' }

  /favourites/{id}:
    put:
      operationId: addFavourite
      summary: Save the property with this id
      tags: [Favourite]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '204':
          description: The property is saved.
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeFavourite
      summary: Remove the property with this id from the favourites
      tags: [Favourite]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '204':
          description: The property is not saved.
        default: { $ref: '#/components/responses/Error' }

  # Bookings

  /bookings:
    get:
      operationId: listBookings
      summary: List the user's bookings as a guest
      tags: [Booking]
      parameters:
        - $ref: '#/components/parameters/BookingGroupParameter'
        - $ref: '#/components/parameters/LimitParameter'
        - $ref: '#/components/parameters/CursorParameter'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingSummaryList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createBooking
      summary: Hold dates, or send a request
      description: >-
        Fails with 409 `dates_unavailable` or `price_changed`. The same details resume an unpaid or
        requested booking; an overlapping booking with other details replaces it.
      tags: [Booking]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingInput' }
      responses:
        '200':
          description: The new or resumed booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Error' }

  /bookings/{id}:
    get:
      operationId: getBooking
      summary: Read a booking as its guest or owner
      tags: [Booking]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Error' }

  /bookings/{id}/payments:
    post:
      operationId: createPayment
      summary: Open a payment session in the request's language, or return the open one
      tags: [Booking]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '200':
          description: The hosted card form.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentSession' }
        default: { $ref: '#/components/responses/Error' }

  /bookings/{id}/approve:
    post:
      operationId: approveBooking
      summary: Approve a request and hold its dates
      description: >-
        Fails with 409 `dates_unavailable`.
      tags: [Booking]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Error' }

  /bookings/{id}/decline:
    post:
      operationId: declineBooking
      summary: Decline a request
      tags: [Booking]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Error' }

  /bookings/{id}/refund-quote:
    get:
      operationId: getRefundQuote
      summary: Read what the guest gets back if the caller cancels now
      tags: [RefundQuote]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '200':
          description: The refund.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RefundQuote' }
        default: { $ref: '#/components/responses/Error' }

  /bookings/{id}/cancel:
    post:
      operationId: cancelBooking
      summary: Cancel a booking as its guest or owner
      description: >-
        Fails with 409 `booking_changed`.
      tags: [Booking]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CancellationInput' }
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Error' }

  /bookings/{id}/review:
    post:
      operationId: createReview
      summary: Review a completed booking, once, within 30 days
      tags: [Review]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReviewInput' }
      responses:
        '200':
          description: The review.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Review' }
        default: { $ref: '#/components/responses/Error' }

  /availability-alerts:
    get:
      operationId: listAvailabilityAlerts
      summary: List the user's waiting alerts
      tags: [AvailabilityAlert]
      responses:
        '200':
          description: The alerts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AvailabilityAlertList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createAvailabilityAlert
      summary: Ask for one notification when taken dates become free
      tags: [AvailabilityAlert]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AvailabilityAlertInput' }
      responses:
        '200':
          description: The new or existing alert.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AvailabilityAlert' }
        default: { $ref: '#/components/responses/Error' }

  /availability-alerts/{id}:
    delete:
      operationId: deleteAvailabilityAlert
      summary: Remove an alert
      tags: [AvailabilityAlert]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '204':
          description: The alert is removed.
        default: { $ref: '#/components/responses/Error' }

  # Chat

  /conversations:
    get:
      operationId: listConversations
      summary: List conversations that have messages, latest first
      tags: [Conversation]
      parameters:
        - $ref: '#/components/parameters/LimitParameter'
        - $ref: '#/components/parameters/CursorParameter'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: openConversation
      summary: Find or create the conversation of a property or a booking
      tags: [Conversation]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConversationInput' }
      responses:
        '200':
          description: The conversation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Error' }

  /conversations/{id}:
    get:
      operationId: getConversation
      summary: Read a conversation
      tags: [Conversation]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '200':
          description: The conversation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Error' }

  /conversations/{id}/messages:
    get:
      operationId: listMessages
      summary: List messages, newest first
      tags: [Message]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
        - $ref: '#/components/parameters/LimitParameter'
        - $ref: '#/components/parameters/CursorParameter'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageList' }
        default: { $ref: '#/components/responses/Error' }

  /messages/unread-count:
    get:
      operationId: countUnreadMessages
      summary: Count unread messages in all conversations
      tags: [Conversation]
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadCount' }
        default: { $ref: '#/components/responses/Error' }

  # Support

  /support/tickets:
    get:
      operationId: listTickets
      summary: List the user's tickets, latest activity first
      tags: [Ticket]
      parameters:
        - $ref: '#/components/parameters/LimitParameter'
        - $ref: '#/components/parameters/CursorParameter'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTicket
      summary: Open a ticket, or report a listing or review
      tags: [Ticket]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketInput' }
      responses:
        '200':
          description: The ticket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketThread' }
        default: { $ref: '#/components/responses/Error' }

  /support/tickets/{id}:
    get:
      operationId: getTicket
      summary: Read a ticket with its replies
      tags: [Ticket]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '200':
          description: The ticket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketThread' }
        default: { $ref: '#/components/responses/Error' }

  /support/tickets/{id}/replies:
    post:
      operationId: replyToTicket
      summary: Reply to a ticket that is not closed
      tags: [Ticket]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketReplyInput' }
      responses:
        '200':
          description: The ticket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketThread' }
        default: { $ref: '#/components/responses/Error' }

  # Owners

  /media:
    post:
      operationId: uploadMedia
      summary: Upload a JPEG or PNG photo of at most 10 MB and 25 megapixels
      tags: [Media]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200':
          description: The stored photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Error' }

  /geo/address:
    get:
      operationId: getAddress
      summary: Suggest the address of a pin
      description: >-
        Fails with 422 `outside_oman`.
      tags: [Geo]
      security: []
      parameters:
        - name: lat
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lng
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Longitude' }
      responses:
        '200':
          description: The suggestion, in the request's language.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Address' }
        default: { $ref: '#/components/responses/Error' }

  /owner/dashboard:
    get:
      operationId: getOwnerDashboard
      summary: List pending requests and today's arrivals
      tags: [Booking]
      responses:
        '200':
          description: The dashboard.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnerDashboard' }
        default: { $ref: '#/components/responses/Error' }

  /owner/bookings:
    get:
      operationId: listOwnerBookings
      summary: List the bookings of the user's properties
      tags: [Booking]
      parameters:
        - $ref: '#/components/parameters/BookingGroupParameter'
        - name: propertyId
          in: query
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/LimitParameter'
        - $ref: '#/components/parameters/CursorParameter'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingSummaryList' }
        default: { $ref: '#/components/responses/Error' }

  /owner/properties:
    get:
      operationId: listOwnerProperties
      summary: List the user's properties, newest first
      tags: [OwnerProperty]
      parameters:
        - $ref: '#/components/parameters/LimitParameter'
        - $ref: '#/components/parameters/CursorParameter'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnerPropertyList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createProperty
      summary: Create a draft, which makes the user an owner
      tags: [OwnerProperty]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PropertyInput' }
      responses:
        '200':
          description: The draft.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnerProperty' }
        default: { $ref: '#/components/responses/Error' }

  /owner/properties/{id}:
    get:
      operationId: getOwnerProperty
      summary: Read a property for editing
      tags: [OwnerProperty]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '200':
          description: The property.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnerProperty' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProperty
      summary: Change a property
      description: >-
        Fails with 422 and `fields` if a published listing would break a publishing rule.
      tags: [OwnerProperty]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PropertyInput' }
      responses:
        '200':
          description: The property.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnerProperty' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteProperty
      summary: Delete a property that was never booked
      tags: [OwnerProperty]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '204':
          description: The property is deleted.
        default: { $ref: '#/components/responses/Error' }

  /owner/properties/{id}/publish:
    post:
      operationId: publishProperty
      summary: Publish a draft
      description: >-
        Fails with 422, and `fields` lists what is missing.
      tags: [OwnerProperty]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '200':
          description: The property.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnerProperty' }
        default: { $ref: '#/components/responses/Error' }

  /owner/properties/{id}/unpublish:
    post:
      operationId: unpublishProperty
      summary: Return a listing to draft and end its unpaid bookings and requests
      tags: [OwnerProperty]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '200':
          description: The property.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnerProperty' }
        default: { $ref: '#/components/responses/Error' }

  /owner/properties/{id}/calendar:
    get:
      operationId: getOwnerCalendar
      summary: Read bookings, blocks and prices for up to 366 dates
      tags: [OwnerCalendar]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
        - $ref: '#/components/parameters/FromDateParameter'
        - $ref: '#/components/parameters/ToDateParameter'
      responses:
        '200':
          description: The calendar.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnerCalendar' }
        default: { $ref: '#/components/responses/Error' }

  /owner/properties/{id}/blocked-days:
    put:
      operationId: blockDays
      summary: Block a date range
      description: >-
        Fails with 409 if a date is held or booked.
      tags: [OwnerCalendar]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
        - $ref: '#/components/parameters/FromDateParameter'
        - $ref: '#/components/parameters/ToDateParameter'
      responses:
        '204':
          description: The dates are blocked.
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockDays
      summary: Unblock a date range
      description: >-
        Fails with 409 if a date is held or booked.
      tags: [OwnerCalendar]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
        - $ref: '#/components/parameters/FromDateParameter'
        - $ref: '#/components/parameters/ToDateParameter'
      responses:
        '204':
          description: The dates are free.
        default: { $ref: '#/components/responses/Error' }

  /owner/properties/{id}/seasonal-rates:
    post:
      operationId: createSeasonalRate
      summary: Set the price of a date range; the newest range wins a date
      tags: [OwnerCalendar]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SeasonalRateInput' }
      responses:
        '200':
          description: The rate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SeasonalRate' }
        default: { $ref: '#/components/responses/Error' }

  /owner/seasonal-rates/{id}:
    delete:
      operationId: deleteSeasonalRate
      summary: Remove a seasonal rate
      tags: [OwnerCalendar]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '204':
          description: The rate is removed.
        default: { $ref: '#/components/responses/Error' }

  /owner/properties/{id}/external-bookings:
    post:
      operationId: createExternalBooking
      summary: Block dates for a booking taken outside the app
      description: >-
        Fails with 409 if a date is held or booked.
      tags: [OwnerCalendar]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExternalBookingInput' }
      responses:
        '200':
          description: The external booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExternalBooking' }
        default: { $ref: '#/components/responses/Error' }

  /owner/external-bookings/{id}:
    put:
      operationId: updateExternalBooking
      summary: Replace the dates and details of an external booking
      tags: [OwnerCalendar]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExternalBookingInput' }
      responses:
        '200':
          description: The external booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExternalBooking' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteExternalBooking
      summary: Remove an external booking and release its dates
      tags: [OwnerCalendar]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '204':
          description: The dates are free.
        default: { $ref: '#/components/responses/Error' }

  /owner/bank-account:
    put:
      operationId: saveBankAccount
      summary: Set the bank account for payouts
      tags: [Payout]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BankAccountInput' }
      responses:
        '200':
          description: The masked account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankAccount' }
        default: { $ref: '#/components/responses/Error' }

  /owner/payout-summary:
    get:
      operationId: getPayoutSummary
      summary: Read balances, monthly totals and the bank account
      tags: [Payout]
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayoutSummary' }
        default: { $ref: '#/components/responses/Error' }

  /owner/payouts:
    get:
      operationId: listPayouts
      summary: List payouts, newest first
      tags: [Payout]
      parameters:
        - $ref: '#/components/parameters/LimitParameter'
        - $ref: '#/components/parameters/CursorParameter'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayoutList' }
        default: { $ref: '#/components/responses/Error' }

  /owner/payouts/{id}:
    get:
      operationId: getPayout
      summary: Read a payout with its bookings
      tags: [Payout]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '200':
          description: The payout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayoutDetail' }
        default: { $ref: '#/components/responses/Error' }

  # Staff

  /staff/tickets:
    get:
      operationId: listStaffTickets
      summary: List all tickets, latest activity first
      tags: [Staff]
      security: [{ staffToken: [] }]
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/TicketStatus' }
        - $ref: '#/components/parameters/LimitParameter'
        - $ref: '#/components/parameters/CursorParameter'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketList' }
        default: { $ref: '#/components/responses/Error' }

  /staff/tickets/{id}:
    get:
      operationId: getStaffTicket
      summary: Read a ticket with its replies
      tags: [Staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '200':
          description: The ticket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketThread' }
        default: { $ref: '#/components/responses/Error' }

  /staff/tickets/{id}/replies:
    post:
      operationId: answerTicket
      summary: Answer a ticket and notify its author
      tags: [Staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketReplyInput' }
      responses:
        '200':
          description: The ticket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketThread' }
        default: { $ref: '#/components/responses/Error' }

  /staff/tickets/{id}/close:
    post:
      operationId: closeTicket
      summary: Close a ticket
      tags: [Staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '200':
          description: The ticket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketThread' }
        default: { $ref: '#/components/responses/Error' }

  /staff/reviews/{id}/hide:
    post:
      operationId: hideReview
      summary: Hide a review and recompute the rating
      tags: [Staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '204':
          description: The review is hidden.
        default: { $ref: '#/components/responses/Error' }

  /staff/reviews/{id}/restore:
    post:
      operationId: restoreReview
      summary: Show a hidden review again
      tags: [Staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '204':
          description: The review is visible.
        default: { $ref: '#/components/responses/Error' }

  /staff/properties/{id}/suspend:
    post:
      operationId: suspendProperty
      summary: Suspend a listing and pause its payouts
      tags: [Staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '204':
          description: The listing is suspended.
        default: { $ref: '#/components/responses/Error' }

  /staff/properties/{id}/restore:
    post:
      operationId: restoreProperty
      summary: Lift a suspension
      tags: [Staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '204':
          description: The suspension is lifted.
        default: { $ref: '#/components/responses/Error' }

  /staff/properties/{id}/verify-licence:
    post:
      operationId: verifyLicence
      summary: Mark the tourism licence as verified
      description: >-
        Fails with 409 if `licenceNumber` differs from the listing's current number.
      tags: [Staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LicenceVerification' }
      responses:
        '204':
          description: The licence is verified.
        default: { $ref: '#/components/responses/Error' }

  /staff/bookings:
    get:
      operationId: findBooking
      summary: Find a booking by its reference
      tags: [Staff]
      security: [{ staffToken: [] }]
      parameters:
        - name: ref
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 32 }
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Error' }

  /staff/bookings/{id}/cancel:
    post:
      operationId: cancelBookingAsStaff
      summary: Cancel a booking that is in no payout, with a full refund
      tags: [Staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Error' }

  /staff/failed-refunds:
    get:
      operationId: listFailedRefunds
      summary: List refunds that the processor keeps rejecting
      tags: [Staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: '#/components/parameters/LimitParameter'
        - $ref: '#/components/parameters/CursorParameter'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FailedRefundList' }
        default: { $ref: '#/components/responses/Error' }

  /staff/payout-batches:
    get:
      operationId: listPayoutBatches
      summary: List payout batches, newest first
      tags: [Staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: '#/components/parameters/LimitParameter'
        - $ref: '#/components/parameters/CursorParameter'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayoutBatchList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPayoutBatch
      summary: Batch the payouts that are in no batch and freeze their bank details
      description: >-
        Fails with 409 if there is no such payout.
      tags: [Staff]
      security: [{ staffToken: [] }]
      responses:
        '200':
          description: The batch.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayoutBatch' }
        default: { $ref: '#/components/responses/Error' }

  /staff/payout-batches/{id}/csv:
    get:
      operationId: downloadPayoutBatch
      summary: Download the bank transfer file of a batch
      tags: [Staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '200':
          description: One row for each payout, with its id.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }

  /staff/payouts/{id}/paid:
    post:
      operationId: markPayoutPaid
      summary: Record that the bank paid a payout
      tags: [Staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '200':
          description: The payout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payout' }
        default: { $ref: '#/components/responses/Error' }

  /staff/payouts/{id}/failed:
    post:
      operationId: markPayoutFailed
      summary: Record a failed transfer; its bookings enter the next payout
      tags: [Staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: '#/components/parameters/IdParameter'
      responses:
        '200':
          description: The payout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payout' }
        default: { $ref: '#/components/responses/Error' }

  /staff/audit-log:
    get:
      operationId: listAuditEntries
      summary: List staff actions, newest first
      tags: [Staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: '#/components/parameters/LimitParameter'
        - $ref: '#/components/parameters/CursorParameter'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryList' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
    staffToken: { type: http, scheme: bearer, description: From `areesh create-staff-token`. }

  responses:
    Error:
      description: >-
        401 unauthenticated, 404 unknown or another user's resource, 409 state conflict, 413 too
        large, 422 invalid input, 429 rate limited (with `Retry-After`), 503 dependency unavailable.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }

  parameters:
    IdParameter:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    LimitParameter:
      name: limit
      in: query
      description: The page size, 20 by default.
      schema: { type: integer, minimum: 1, maximum: 100 }
    CursorParameter:
      name: cursor
      in: query
      description: The previous page's `nextCursor`.
      schema: { type: string, maxLength: 512 }
    FromDateParameter:
      name: fromDate
      in: query
      required: true
      schema: { type: string, format: date }
    ToDateParameter:
      name: toDate
      in: query
      required: true
      description: Inclusive.
      schema: { type: string, format: date }
    RequiredStartDateParameter:
      name: startDate
      in: query
      required: true
      schema: { type: string, format: date }
    RequiredEndDateParameter:
      name: endDate
      in: query
      required: true
      description: The check-out date. It equals `startDate` for an event or day use.
      schema: { type: string, format: date }
    StartDateParameter:
      name: startDate
      in: query
      schema: { type: string, format: date }
    EndDateParameter:
      name: endDate
      in: query
      description: If absent or equal to `startDate`, the search is for that one night or date.
      schema: { type: string, format: date }
    StayTypeParameter:
      name: stayType
      in: query
      description: Defaults to `overnight` or `event`, by each listing's pricing unit.
      schema: { $ref: '#/components/schemas/StayType' }
    GuestsParameter:
      name: guests
      in: query
      schema: { $ref: '#/components/schemas/GuestCount' }
    QueryParameter:
      name: q
      in: query
      schema: { type: string, maxLength: 100 }
    TypeParameter:
      name: type
      in: query
      description: Any of these types.
      schema: { type: array, maxItems: 9, items: { $ref: '#/components/schemas/PropertyType' } }
    GovernorateParameter:
      name: governorate
      in: query
      schema: { $ref: '#/components/schemas/Governorate' }
    WilayatParameter:
      name: wilayat
      in: query
      schema: { $ref: '#/components/schemas/Wilayat' }
    MinPriceParameter:
      name: minPrice
      in: query
      schema: { $ref: '#/components/schemas/Price' }
    MaxPriceParameter:
      name: maxPrice
      in: query
      schema: { $ref: '#/components/schemas/Price' }
    AmenitiesParameter:
      name: amenities
      in: query
      description: All of these amenities.
      schema: { type: array, maxItems: 24, items: { $ref: '#/components/schemas/Amenity' } }
    MinRatingParameter:
      name: minRating
      in: query
      schema: { type: number, format: double, minimum: 0, maximum: 5 }
    FamiliesOnlyParameter:
      name: familiesOnly
      in: query
      description: If true, only listings that are reserved for families.
      schema: { type: boolean }
    MinBedroomsParameter:
      name: minBedrooms
      in: query
      schema: { $ref: '#/components/schemas/RoomCount' }
    BookingGroupParameter:
      name: group
      in: query
      description: All bookings, newest first, if absent.
      schema: { $ref: '#/components/schemas/BookingGroup' }

  schemas:
    Amount: { type: integer, format: int64, minimum: 0, description: Baisa. }

    Price: { type: integer, format: int64, minimum: 0, maximum: 99999999, description: Baisa. }

    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }

    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }

    ClockTime: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }

    GuestCount: { type: integer, minimum: 1, maximum: 5000 }

    RoomCount: { type: integer, minimum: 0, maximum: 100 }

    Wilayat: { type: string, maxLength: 64, description: A wilayat code such as `al_hamra`. }

    Locale:
      type: string
      enum: [ar, en]

    Governorate:
      type: string
      enum: [OM-MA, OM-ZU, OM-MU, OM-BU, OM-DA, OM-BS, OM-BJ, OM-SS, OM-SJ, OM-ZA, OM-WU]

    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: Stable across releases.
        message:
          type: string
          description: User-facing text in the `Accept-Language`.
        fields: { type: array, items: { $ref: '#/components/schemas/FieldError' } }

    FieldError:
      type: object
      required: [field, code, message]
      properties:
        field:
          type: string
          description: The name of the request field or parameter.
        code: { type: string }
        message: { type: string }

    ServerTime:
      type: object
      required: [now, today]
      properties:
        now: { type: string, format: date-time }
        today: { type: string, format: date }

    OtpRequest:
      type: object
      required: [phone]
      properties:
        phone: { type: string, maxLength: 64 }

    OtpVerification:
      type: object
      required: [phone, code]
      properties:
        phone: { type: string, maxLength: 64 }
        code: { type: string, maxLength: 32 }

    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    User:
      type: object
      required: [id, displayName, phone, locale, isOwner, createdAt]
      properties:
        id: { type: string, format: uuid }
        displayName:
          type: string
          description: Empty until profile setup.
        phone:
          type: string
          description: E.164.
        locale: { $ref: '#/components/schemas/Locale' }
        isOwner: { type: boolean }
        createdAt: { type: string, format: date-time }

    UserUpdate:
      type: object
      properties:
        displayName:
          type: string
          description: 2 to 60 characters.
        locale: { $ref: '#/components/schemas/Locale' }

    DeletionCheck:
      type: object
      required: [blockingBookings, owedAmount, isBankAccountRequired]
      properties:
        blockingBookings: { type: array, items: { $ref: '#/components/schemas/BookingSummary' } }
        owedAmount: { $ref: '#/components/schemas/Amount' }
        isBankAccountRequired:
          type: boolean
          description: Money is owed to the user, who has no bank account.

    DataExport: { type: object, additionalProperties: true }

    PasskeyChallenge:
      type: object
      required: [challengeId, options]
      properties:
        challengeId: { type: string, format: uuid }
        options:
          type: object
          additionalProperties: true
          description: The `publicKey` member of the WebAuthn options, in JSON form.

    PasskeyCredential:
      type: object
      required: [challengeId, credential]
      properties:
        challengeId: { type: string, format: uuid }
        credential:
          type: object
          additionalProperties: true
          description: The authenticator's `PublicKeyCredential`, in JSON form.
        name:
          type: string
          maxLength: 60
          description: On registration, the name of the device.

    Passkey:
      type: object
      required: [id, name, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time }

    PasskeyList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Passkey' } }

    PushToken:
      type: object
      required: [platform, token]
      properties:
        platform: { $ref: '#/components/schemas/PushPlatform' }
        token: { type: string, minLength: 1, maxLength: 1024 }

    PushPlatform:
      type: string
      enum: [ios, android]

    NotificationSettings:
      type: object
      description: Which kinds are pushed. The inbox keeps every notification.
      required: [bookings, messages, reminders, payouts]
      properties:
        bookings: { type: boolean }
        messages: { type: boolean }
        reminders: { type: boolean }
        payouts: { type: boolean }

    NotificationKind:
      type: string
      enum:
        - booking_requested
        - booking_approved
        - booking_declined
        - booking_confirmed
        - booking_expired
        - booking_cancelled
        - refund_issued
        - message_received
        - arrival_reminder
        - review_prompt
        - payout_scheduled
        - payout_paid
        - payout_failed
        - support_reply
        - dates_available

    NotificationTarget:
      type: object
      description: What a tap opens. The data of a push has these fields and `kind`.
      properties:
        bookingId: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
        ticketId: { type: string, format: uuid }
        payoutId: { type: string, format: uuid }
        propertyId: { type: string, format: uuid }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        stayType: { $ref: '#/components/schemas/StayType' }

    Notification:
      type: object
      required: [id, kind, title, body, target, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        title: { type: string }
        body: { type: string }
        target: { $ref: '#/components/schemas/NotificationTarget' }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }

    NotificationList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string }

    UnreadCount:
      type: object
      required: [count]
      properties:
        count: { type: integer }

    PropertyType:
      type: string
      enum: [farm, rest_house, resort, camp, manor, hotel_apartment, yacht, caravan, wedding_hall]

    Amenity:
      type: string
      enum:
        - private_pool
        - children_pool
        - indoor_pool
        - not_overlooked
        - majlis
        - separate_majlis
        - barbecue
        - play_area
        - football_pitch
        - garden
        - sea_view
        - mountain_view
        - beach_access
        - step_free_access
        - wifi
        - kitchen
        - air_conditioning
        - parking
        - prayer_room
        - games_room
        - fire_pit
        - sound_system
        - catering
        - bridal_suite

    PricingUnit:
      type: string
      enum: [night, event]

    BookingMode:
      type: string
      enum: [instant, request]

    CancelPolicy:
      type: string
      enum: [flexible, moderate, strict]

    PropertyStatus:
      type: string
      enum: [draft, published, suspended]

    StayType:
      type: string
      enum: [overnight, event, day_use]

    SearchSort:
      type: string
      enum: [price_asc, price_desc, rating, newest, distance]

    Photo:
      type: object
      required: [mediaId, url, cardUrl, blurhash]
      properties:
        mediaId: { type: string, format: uuid }
        url:
          type: string
          description: The gallery size.
        cardUrl: { type: string }
        blurhash: { type: string }

    CardPhoto:
      type: object
      required: [url, blurhash]
      properties:
        url:
          type: string
          description: The card size.
        blurhash: { type: string }

    PropertyCard:
      type: object
      description: A name that the owner left empty has the value of the other language.
      required:
        - id
        - type
        - nameAr
        - nameEn
        - governorate
        - wilayat
        - capacity
        - pricingUnit
        - price
        - ratingAvg
        - ratingCount
        - isLicenceVerified
        - photos
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/PropertyType' }
        nameAr: { type: string }
        nameEn: { type: string }
        governorate: { $ref: '#/components/schemas/Governorate' }
        wilayat: { $ref: '#/components/schemas/Wilayat' }
        capacity: { type: integer }
        pricingUnit: { $ref: '#/components/schemas/PricingUnit' }
        price:
          type: integer
          format: int64
          description: The lower regular price or, with dates, the average price of those dates.
        stay: { $ref: '#/components/schemas/CardStay' }
        ratingAvg: { type: number, format: double }
        ratingCount: { type: integer }
        isLicenceVerified: { type: boolean }
        distanceKm:
          type: number
          format: double
          description: Present with the `distance` sort.
        photos:
          type: array
          items: { $ref: '#/components/schemas/CardPhoto' }
          description: The first three; the first is the cover.

    PropertyCardList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PropertyCard' } }
        nextCursor: { type: string }

    CardStay:
      type: object
      description: >-
        The bookable stay that matches the searched dates. `total` includes the service fee.
      required: [stayType, startDate, endDate, total]
      properties:
        stayType: { $ref: '#/components/schemas/StayType' }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        total: { $ref: '#/components/schemas/Amount' }

    ComparedProperty:
      type: object
      required: [card, amenities, familiesOnly]
      properties:
        card: { $ref: '#/components/schemas/PropertyCard' }
        amenities: { type: array, items: { $ref: '#/components/schemas/Amenity' } }
        bedroomCount: { $ref: '#/components/schemas/RoomCount' }
        familiesOnly: { type: boolean }

    ComparedPropertyList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ComparedProperty' } }

    SearchCount:
      type: object
      required: [count, isCapped]
      properties:
        count: { type: integer }
        isCapped:
          type: boolean
          description: More than `count` properties match.

    MapPin:
      type: object
      required: [id, lat, lng, price]
      properties:
        id: { type: string, format: uuid }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        price: { $ref: '#/components/schemas/Amount' }

    MapPinList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MapPin' } }

    Location:
      type: object
      required: [governorate]
      properties:
        governorate: { $ref: '#/components/schemas/Governorate' }
        wilayat: { $ref: '#/components/schemas/Wilayat' }

    LocationList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Location' } }

    Address:
      type: object
      required: [governorate, wilayat, address, nearestWilayats]
      properties:
        governorate: { $ref: '#/components/schemas/Governorate' }
        wilayat: { $ref: '#/components/schemas/Wilayat' }
        address: { type: string }
        nearestWilayats:
          type: array
          items: { $ref: '#/components/schemas/Location' }
          description: The five nearest, nearest first.

    FavouriteIds:
      type: object
      required: [propertyIds]
      properties:
        propertyIds: { type: array, items: { type: string, format: uuid } }

    Property:
      type: object
      description: A listing as guests see it. An empty name has the value of the other language.
      required:
        - id
        - ownerId
        - ownerName
        - status
        - type
        - nameAr
        - nameEn
        - description
        - descriptionEn
        - governorate
        - wilayat
        - lat
        - lng
        - address
        - capacity
        - amenities
        - pricingUnit
        - fromPrice
        - priceWeekday
        - priceWeekend
        - thursdayIsWeekend
        - checkInTime
        - checkOutTime
        - bookingMode
        - cancelPolicy
        - rules
        - isLicenceVerified
        - ratingAvg
        - ratingCount
        - photos
        - shareUrl
        - createdAt
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        ownerName: { type: string }
        status: { $ref: '#/components/schemas/PropertyStatus' }
        type: { $ref: '#/components/schemas/PropertyType' }
        nameAr: { type: string }
        nameEn: { type: string }
        description: { type: string }
        descriptionEn:
          type: string
          description: Empty if the owner wrote no separate English text.
        governorate: { $ref: '#/components/schemas/Governorate' }
        wilayat: { $ref: '#/components/schemas/Wilayat' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        address: { type: string }
        capacity: { type: integer }
        bedroomCount: { $ref: '#/components/schemas/RoomCount' }
        bathroomCount: { $ref: '#/components/schemas/RoomCount' }
        amenities: { type: array, items: { $ref: '#/components/schemas/Amenity' } }
        pricingUnit: { $ref: '#/components/schemas/PricingUnit' }
        fromPrice: { $ref: '#/components/schemas/Amount' }
        priceWeekday: { $ref: '#/components/schemas/Amount' }
        priceWeekend: { $ref: '#/components/schemas/Amount' }
        thursdayIsWeekend: { type: boolean }
        dayUse: { $ref: '#/components/schemas/DayUse' }
        checkInTime: { $ref: '#/components/schemas/ClockTime' }
        checkOutTime: { $ref: '#/components/schemas/ClockTime' }
        bookingMode: { $ref: '#/components/schemas/BookingMode' }
        cancelPolicy: { $ref: '#/components/schemas/CancelPolicy' }
        rules: { $ref: '#/components/schemas/HouseRules' }
        licenceNumber: { type: string }
        isLicenceVerified: { type: boolean }
        ratingAvg: { type: number, format: double }
        ratingCount: { type: integer }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        shareUrl: { type: string }
        createdAt: { type: string, format: date-time }

    DayUse:
      type: object
      required: [priceWeekday, priceWeekend, endTime]
      properties:
        priceWeekday: { $ref: '#/components/schemas/Amount' }
        priceWeekend: { $ref: '#/components/schemas/Amount' }
        endTime: { $ref: '#/components/schemas/ClockTime' }

    HouseRules:
      type: object
      required: [familiesOnly, partiesAllowed, text, securityDeposit]
      properties:
        familiesOnly: { type: boolean }
        partiesAllowed: { type: boolean }
        text: { type: string }
        securityDeposit:
          type: integer
          format: int64
          description: Paid to the owner on arrival and never charged by Areesh; 0 for none.

    PropertySummary:
      type: object
      description: Names a property in a booking or conversation, whatever its status.
      required: [id, type, nameAr, nameEn, governorate, wilayat, lat, lng, isPublished]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/PropertyType' }
        nameAr: { type: string }
        nameEn: { type: string }
        governorate: { $ref: '#/components/schemas/Governorate' }
        wilayat: { $ref: '#/components/schemas/Wilayat' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        isPublished: { type: boolean }
        coverPhoto: { $ref: '#/components/schemas/CardPhoto' }

    PropertyInput:
      type: object
      description: >-
        An absent field keeps its value, and null clears it. The pricing unit follows from the type.
        A new pin fills in the governorate, wilayat and address that the request omits.
      properties:
        type: { $ref: '#/components/schemas/PropertyType' }
        nameAr:
          type: string
          description: At most 60 characters.
        nameEn:
          type: string
          description: At most 60 characters.
        description:
          type: string
          description: At most 2,000 characters.
        descriptionEn:
          type: string
          description: At most 2,000 characters.
        governorate: { $ref: '#/components/schemas/Governorate' }
        wilayat: { $ref: '#/components/schemas/Wilayat' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        address:
          type: string
          description: At most 200 characters.
        capacity: { type: integer, minimum: 1, maximum: 5000, nullable: true }
        bedroomCount: { type: integer, minimum: 0, maximum: 100, nullable: true }
        bathroomCount: { type: integer, minimum: 0, maximum: 100, nullable: true }
        amenities: { type: array, items: { $ref: '#/components/schemas/Amenity' } }
        priceWeekday:
          type: integer
          format: int64
          minimum: 0
          maximum: 99999999
          nullable: true
        priceWeekend:
          type: integer
          format: int64
          minimum: 0
          maximum: 99999999
          nullable: true
        thursdayIsWeekend: { type: boolean }
        dayUsePriceWeekday:
          type: integer
          format: int64
          minimum: 0
          maximum: 99999999
          nullable: true
        dayUsePriceWeekend:
          type: integer
          format: int64
          minimum: 0
          maximum: 99999999
          nullable: true
        dayUseEndTime: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$', nullable: true }
        checkInTime: { $ref: '#/components/schemas/ClockTime' }
        checkOutTime: { $ref: '#/components/schemas/ClockTime' }
        bookingMode: { $ref: '#/components/schemas/BookingMode' }
        cancelPolicy: { $ref: '#/components/schemas/CancelPolicy' }
        familiesOnly: { type: boolean }
        partiesAllowed: { type: boolean }
        houseRules:
          type: string
          description: At most 1,000 characters.
        securityDeposit: { $ref: '#/components/schemas/Price' }
        licenceNumber:
          type: string
          description: At most 40 characters.
        mediaIds:
          type: array
          items: { type: string, format: uuid }
          description: At most 30, in display order.

    OwnerProperty:
      type: object
      description: A property as its owner entered it. A draft can lack any optional field.
      required:
        - id
        - status
        - nameAr
        - nameEn
        - description
        - descriptionEn
        - address
        - amenities
        - pricingUnit
        - thursdayIsWeekend
        - bookingMode
        - cancelPolicy
        - familiesOnly
        - partiesAllowed
        - houseRules
        - securityDeposit
        - licenceNumber
        - isLicenceVerified
        - ratingAvg
        - ratingCount
        - photos
        - publishErrors
        - isDeletable
        - createdAt
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/PropertyStatus' }
        type: { $ref: '#/components/schemas/PropertyType' }
        nameAr: { type: string }
        nameEn: { type: string }
        description: { type: string }
        descriptionEn: { type: string }
        governorate: { $ref: '#/components/schemas/Governorate' }
        wilayat: { $ref: '#/components/schemas/Wilayat' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        address: { type: string }
        capacity: { type: integer }
        bedroomCount: { $ref: '#/components/schemas/RoomCount' }
        bathroomCount: { $ref: '#/components/schemas/RoomCount' }
        amenities: { type: array, items: { $ref: '#/components/schemas/Amenity' } }
        pricingUnit: { $ref: '#/components/schemas/PricingUnit' }
        priceWeekday: { $ref: '#/components/schemas/Amount' }
        priceWeekend: { $ref: '#/components/schemas/Amount' }
        thursdayIsWeekend: { type: boolean }
        dayUsePriceWeekday: { $ref: '#/components/schemas/Amount' }
        dayUsePriceWeekend: { $ref: '#/components/schemas/Amount' }
        dayUseEndTime: { $ref: '#/components/schemas/ClockTime' }
        checkInTime: { $ref: '#/components/schemas/ClockTime' }
        checkOutTime: { $ref: '#/components/schemas/ClockTime' }
        bookingMode: { $ref: '#/components/schemas/BookingMode' }
        cancelPolicy: { $ref: '#/components/schemas/CancelPolicy' }
        familiesOnly: { type: boolean }
        partiesAllowed: { type: boolean }
        houseRules: { type: string }
        securityDeposit: { $ref: '#/components/schemas/Amount' }
        licenceNumber: { type: string }
        isLicenceVerified: { type: boolean }
        ratingAvg: { type: number, format: double }
        ratingCount: { type: integer }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        publishErrors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
          description: What prevents publishing, by `PropertyInput` field.
        isDeletable: { type: boolean }
        createdAt: { type: string, format: date-time }

    OwnerPropertyList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OwnerProperty' } }
        nextCursor: { type: string }

    RateKind:
      type: string
      enum: [weekday, weekend, seasonal]

    DatePrice:
      type: object
      required: [date, price]
      properties:
        date: { type: string, format: date }
        price: { $ref: '#/components/schemas/Amount' }
        dayUsePrice: { $ref: '#/components/schemas/Amount' }
        minimumNights:
          type: integer
          description: Applies to an overnight stay that includes this night.

    Availability:
      type: object
      required: [unavailableDates, prices]
      properties:
        unavailableDates:
          type: array
          items: { type: string, format: date }
          description: Blocked, held and booked dates, except the caller's own holds.
        prices: { type: array, items: { $ref: '#/components/schemas/DatePrice' } }

    DateRange:
      type: object
      required: [startDate, endDate]
      properties:
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }

    DateRangeList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DateRange' } }

    NightlyPrice:
      type: object
      required: [date, price, kind]
      properties:
        date: { type: string, format: date }
        price: { $ref: '#/components/schemas/Amount' }
        kind: { $ref: '#/components/schemas/RateKind' }
        label:
          type: string
          description: The label of a seasonal rate.

    RefundTier:
      type: object
      description: The guest gets `refundAmount` back for a cancellation at or before `until`.
      required: [until, refundAmount]
      properties:
        until: { type: string, format: date-time }
        refundAmount: { $ref: '#/components/schemas/Amount' }

    Quote:
      type: object
      required:
        - stayType
        - nightlyPrices
        - subtotal
        - serviceFee
        - total
        - checkInAt
        - checkOutAt
        - cancelPolicy
        - refundTiers
      properties:
        stayType: { $ref: '#/components/schemas/StayType' }
        nightlyPrices: { type: array, items: { $ref: '#/components/schemas/NightlyPrice' } }
        subtotal: { $ref: '#/components/schemas/Amount' }
        serviceFee: { $ref: '#/components/schemas/Amount' }
        total: { $ref: '#/components/schemas/Amount' }
        checkInAt: { type: string, format: date-time }
        checkOutAt: { type: string, format: date-time }
        cancelPolicy: { $ref: '#/components/schemas/CancelPolicy' }
        refundTiers:
          type: array
          items: { $ref: '#/components/schemas/RefundTier' }
          description: The tiers that have not passed, earliest first. The last ends at check-in.

    BookingStatus:
      type: string
      enum:
        - requested
        - awaiting_payment
        - confirmed
        - declined
        - expired
        - cancelled_guest
        - cancelled_owner
        - completed

    BookingGroup:
      type: string
      description: >-
        `upcoming` is requested, awaiting payment or confirmed, earliest stay first. `past` is
        completed and `cancelled` is the rest, both latest first.
      enum: [upcoming, past, cancelled]

    BookingAction:
      type: string
      enum: [pay, cancel, approve, decline, review, chat, book_again]

    PaymentStatus:
      type: string
      description: >-
        `cancelled` is a session that closed without a charge.
      enum: [pending, authorised, refused, refunded, cancelled]

    RefundStatus:
      type: string
      enum: [pending, done]

    BookingEventKind:
      type: string
      enum:
        - requested
        - held
        - approved
        - declined
        - confirmed
        - expired
        - cancelled_guest
        - cancelled_owner
        - cancelled_staff
        - completed
        - refund_requested
        - refund_done

    BookingInput:
      type: object
      required: [propertyId, startDate, endDate, guests, expectedTotal]
      properties:
        propertyId: { type: string, format: uuid }
        stayType: { $ref: '#/components/schemas/StayType' }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        guests: { $ref: '#/components/schemas/GuestCount' }
        note:
          type: string
          description: At most 500 characters.
        expectedTotal: { $ref: '#/components/schemas/Amount' }

    BookingSummary:
      type: object
      required:
        - id
        - ref
        - status
        - property
        - guestName
        - stayType
        - startDate
        - endDate
        - checkInAt
        - guests
        - subtotal
        - total
        - allowedActions
      properties:
        id: { type: string, format: uuid }
        ref: { type: string }
        status: { $ref: '#/components/schemas/BookingStatus' }
        property: { $ref: '#/components/schemas/PropertySummary' }
        guestName: { type: string }
        stayType: { $ref: '#/components/schemas/StayType' }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        checkInAt: { type: string, format: date-time }
        guests: { type: integer }
        subtotal: { $ref: '#/components/schemas/Amount' }
        total: { $ref: '#/components/schemas/Amount' }
        holdStartedAt: { type: string, format: date-time }
        holdExpiresAt: { type: string, format: date-time }
        requestExpiresAt: { type: string, format: date-time }
        allowedActions: { type: array, items: { $ref: '#/components/schemas/BookingAction' } }

    BookingSummaryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BookingSummary' } }
        nextCursor: { type: string }

    Booking:
      type: object
      required:
        - id
        - ref
        - status
        - propertyId
        - property
        - guestId
        - guest
        - owner
        - stayType
        - startDate
        - endDate
        - checkInAt
        - checkOutAt
        - guests
        - note
        - nightlyPrices
        - subtotal
        - serviceFee
        - total
        - ownerEarnings
        - cancelPolicy
        - refundTiers
        - rules
        - timeline
        - allowedActions
        - createdAt
      properties:
        id: { type: string, format: uuid }
        ref: { type: string }
        status: { $ref: '#/components/schemas/BookingStatus' }
        propertyId: { type: string, format: uuid }
        property: { $ref: '#/components/schemas/PropertySummary' }
        guestId: { type: string, format: uuid }
        guest: { $ref: '#/components/schemas/BookingParty' }
        owner: { $ref: '#/components/schemas/BookingParty' }
        stayType: { $ref: '#/components/schemas/StayType' }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        checkInAt: { type: string, format: date-time }
        checkOutAt: { type: string, format: date-time }
        guests: { type: integer }
        note: { type: string }
        nightlyPrices: { type: array, items: { $ref: '#/components/schemas/NightlyPrice' } }
        subtotal: { $ref: '#/components/schemas/Amount' }
        serviceFee: { $ref: '#/components/schemas/Amount' }
        total: { $ref: '#/components/schemas/Amount' }
        ownerEarnings:
          type: integer
          format: int64
          description: The subtotal less its refunded part; 0 if the booking ended unpaid.
        cancelPolicy: { $ref: '#/components/schemas/CancelPolicy' }
        refundTiers:
          type: array
          items: { $ref: '#/components/schemas/RefundTier' }
          description: As in `Quote`.
        rules: { $ref: '#/components/schemas/HouseRules' }
        holdStartedAt: { type: string, format: date-time }
        holdExpiresAt: { type: string, format: date-time }
        requestExpiresAt: { type: string, format: date-time }
        areDatesFree:
          type: boolean
          description: Present while the booking is requested.
        approvalHoldMinutes:
          type: integer
          description: How long the guest has to pay after approval. Present while the booking is requested.
        reviewDeadline:
          type: string
          format: date-time
          description: Present while the caller may review the booking.
        payment: { $ref: '#/components/schemas/Payment' }
        refund: { $ref: '#/components/schemas/Refund' }
        review: { $ref: '#/components/schemas/BookingReview' }
        timeline:
          type: array
          items: { $ref: '#/components/schemas/BookingEvent' }
          description: Oldest first.
        allowedActions:
          type: array
          items: { $ref: '#/components/schemas/BookingAction' }
          description: What the caller may do now.
        createdAt: { type: string, format: date-time }

    BookingParty:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        phone:
          type: string
          description: Present only while the booking is confirmed.

    BookingEvent:
      type: object
      required: [kind, createdAt]
      properties:
        kind: { $ref: '#/components/schemas/BookingEventKind' }
        createdAt: { type: string, format: date-time }

    BookingReview:
      type: object
      required: [stars, text]
      properties:
        stars: { type: integer }
        text: { type: string }

    Payment:
      type: object
      description: The charged payment, or else the latest attempt.
      required: [id, status, amount, currency, refundAmount]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        amount: { $ref: '#/components/schemas/Amount' }
        currency: { type: string }
        refundAmount: { $ref: '#/components/schemas/Amount' }
        refusalReason:
          type: string
          description: User-facing text.

    PaymentSession:
      type: object
      required: [url]
      properties:
        url: { type: string }

    Refund:
      type: object
      required: [amount, status]
      properties:
        amount: { $ref: '#/components/schemas/Amount' }
        status: { $ref: '#/components/schemas/RefundStatus' }

    RefundQuote:
      type: object
      required: [status, paidAmount, refundAmount]
      properties:
        status: { $ref: '#/components/schemas/BookingStatus' }
        paidAmount: { $ref: '#/components/schemas/Amount' }
        refundAmount: { $ref: '#/components/schemas/Amount' }

    CancellationInput:
      type: object
      required: [expectedStatus, expectedRefundAmount]
      properties:
        expectedStatus: { $ref: '#/components/schemas/BookingStatus' }
        expectedRefundAmount: { $ref: '#/components/schemas/Amount' }

    AvailabilityAlertInput:
      type: object
      required: [propertyId, startDate, endDate]
      properties:
        propertyId: { type: string, format: uuid }
        stayType: { $ref: '#/components/schemas/StayType' }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }

    AvailabilityAlert:
      type: object
      required: [id, propertyId, stayType, startDate, endDate]
      properties:
        id: { type: string, format: uuid }
        propertyId: { type: string, format: uuid }
        stayType: { $ref: '#/components/schemas/StayType' }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }

    AvailabilityAlertList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AvailabilityAlert' } }

    ReviewInput:
      type: object
      required: [stars, text]
      properties:
        stars: { type: integer, minimum: 1, maximum: 5 }
        text:
          type: string
          description: 10 to 1,000 characters.

    Review:
      type: object
      required: [id, authorName, stars, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        authorName: { type: string }
        stars: { type: integer }
        text: { type: string }
        createdAt: { type: string, format: date-time }

    ReviewList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Review' } }
        nextCursor: { type: string }

    RatingSummary:
      type: object
      required: [ratingAvg, ratingCount, distribution]
      properties:
        ratingAvg: { type: number, format: double }
        ratingCount: { type: integer }
        distribution:
          type: array
          items: { $ref: '#/components/schemas/StarCount' }
          description: Five entries, from 5 stars to 1.

    StarCount:
      type: object
      required: [stars, count]
      properties:
        stars: { type: integer }
        count: { type: integer }

    OwnerDashboard:
      type: object
      required: [today, pendingRequests, arrivals, externalArrivals]
      properties:
        today: { type: string, format: date }
        pendingRequests:
          type: array
          items: { $ref: '#/components/schemas/BookingSummary' }
          description: The first to expire comes first.
        arrivals: { type: array, items: { $ref: '#/components/schemas/BookingSummary' } }
        externalArrivals: { type: array, items: { $ref: '#/components/schemas/ExternalArrival' } }

    ExternalArrival:
      type: object
      required: [booking, propertyNameAr, propertyNameEn]
      properties:
        booking: { $ref: '#/components/schemas/ExternalBooking' }
        propertyNameAr: { type: string }
        propertyNameEn: { type: string }

    OwnerCalendar:
      type: object
      required: [prices, blockedDates, bookings, externalBookings, seasonalRates]
      properties:
        prices:
          type: array
          items: { $ref: '#/components/schemas/DatePrice' }
          description: Empty while the property has no price.
        blockedDates:
          type: array
          items: { type: string, format: date }
          description: Dates that the owner blocked without an external booking.
        bookings:
          type: array
          items: { $ref: '#/components/schemas/CalendarBooking' }
          description: Held, confirmed and completed bookings.
        externalBookings: { type: array, items: { $ref: '#/components/schemas/ExternalBooking' } }
        seasonalRates:
          type: array
          items: { $ref: '#/components/schemas/SeasonalRate' }
          description: Newest first.

    CalendarBooking:
      type: object
      description: Occupies `fromDate` to `toDate`, inclusive.
      required: [id, status, guestName, fromDate, toDate]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/BookingStatus' }
        guestName: { type: string }
        fromDate: { type: string, format: date }
        toDate: { type: string, format: date }

    SeasonalRateInput:
      type: object
      required: [label, fromDate, toDate, price]
      properties:
        label:
          type: string
          description: 1 to 40 characters.
        fromDate: { type: string, format: date }
        toDate:
          type: string
          format: date
          description: Inclusive.
        price: { $ref: '#/components/schemas/Price' }
        dayUsePrice: { $ref: '#/components/schemas/Price' }
        minimumNights: { type: integer, minimum: 1, maximum: 30 }

    SeasonalRate:
      type: object
      required: [id, label, fromDate, toDate, price]
      properties:
        id: { type: string, format: uuid }
        label: { type: string }
        fromDate: { type: string, format: date }
        toDate: { type: string, format: date }
        price: { $ref: '#/components/schemas/Amount' }
        dayUsePrice: { $ref: '#/components/schemas/Amount' }
        minimumNights: { type: integer }

    ExternalBookingInput:
      type: object
      required: [fromDate, toDate, guestName]
      properties:
        fromDate: { type: string, format: date }
        toDate:
          type: string
          format: date
          description: The last occupied date.
        guestName:
          type: string
          description: 1 to 60 characters.
        phone: { type: string, maxLength: 64 }
        amount: { $ref: '#/components/schemas/Price' }
        note:
          type: string
          description: At most 500 characters.

    ExternalBooking:
      type: object
      required: [id, propertyId, fromDate, toDate, guestName, note]
      properties:
        id: { type: string, format: uuid }
        propertyId: { type: string, format: uuid }
        fromDate: { type: string, format: date }
        toDate: { type: string, format: date }
        guestName: { type: string }
        phone: { type: string }
        amount: { $ref: '#/components/schemas/Amount' }
        note: { type: string }

    BankAccountInput:
      type: object
      required: [iban, holderName]
      properties:
        iban: { type: string, maxLength: 128 }
        holderName:
          type: string
          description: 2 to 70 characters.

    BankAccount:
      type: object
      required: [iban, holderName]
      properties:
        iban:
          type: string
          description: Masked.
        holderName: { type: string }

    PayoutStatus:
      type: string
      enum: [scheduled, paid, failed]

    PayoutSummary:
      type: object
      required: [upcomingAmount, scheduledAmount, paidAmount, months]
      properties:
        upcomingAmount:
          type: integer
          format: int64
          description: Earnings that are in no payout yet.
        scheduledAmount: { $ref: '#/components/schemas/Amount' }
        paidAmount: { $ref: '#/components/schemas/Amount' }
        months:
          type: array
          items: { $ref: '#/components/schemas/PayoutMonth' }
          description: The last six months, ending with the current one.
        bankAccount: { $ref: '#/components/schemas/BankAccount' }

    PayoutMonth:
      type: object
      required: [month, paidAmount, scheduledAmount]
      properties:
        month:
          type: string
          format: date
          description: The first date of the month.
        paidAmount: { $ref: '#/components/schemas/Amount' }
        scheduledAmount: { $ref: '#/components/schemas/Amount' }

    Payout:
      type: object
      required: [id, amount, status, bookingIds, iban, createdAt]
      properties:
        id: { type: string, format: uuid }
        amount: { $ref: '#/components/schemas/Amount' }
        status: { $ref: '#/components/schemas/PayoutStatus' }
        bookingIds: { type: array, items: { type: string, format: uuid } }
        iban:
          type: string
          description: Masked.
        createdAt: { type: string, format: date-time }
        paidAt: { type: string, format: date-time }

    PayoutList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Payout' } }
        nextCursor: { type: string }

    PayoutDetail:
      type: object
      required: [payout, bookings]
      properties:
        payout: { $ref: '#/components/schemas/Payout' }
        bookings: { type: array, items: { $ref: '#/components/schemas/PayoutBooking' } }

    PayoutBooking:
      type: object
      required: [id, ref, propertyNameAr, propertyNameEn, startDate, endDate, amount]
      properties:
        id: { type: string, format: uuid }
        ref: { type: string }
        propertyNameAr: { type: string }
        propertyNameEn: { type: string }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        amount: { $ref: '#/components/schemas/Amount' }

    ConversationInput:
      type: object
      description: Exactly one of the two fields.
      properties:
        propertyId: { type: string, format: uuid }
        bookingId: { type: string, format: uuid }

    Conversation:
      type: object
      required:
        - id
        - propertyId
        - guestId
        - ownerId
        - property
        - pricingUnit
        - peerName
        - isPeerDeleted
        - unreadCount
      properties:
        id: { type: string, format: uuid }
        propertyId: { type: string, format: uuid }
        guestId: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        property: { $ref: '#/components/schemas/PropertySummary' }
        fromPrice:
          type: integer
          format: int64
          description: Present while the property is published.
        pricingUnit: { $ref: '#/components/schemas/PricingUnit' }
        peerName:
          type: string
          description: The name of the other participant.
        isPeerDeleted:
          type: boolean
          description: The other participant has deleted their account, so new messages are refused.
        peerReadAt:
          type: string
          format: date-time
          description: The other participant has read the messages created up to this instant.
        lastMessage: { $ref: '#/components/schemas/Message' }
        lastMessageAt: { type: string, format: date-time }
        unreadCount: { type: integer }

    ConversationList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Conversation' } }
        nextCursor: { type: string }

    Message:
      type: object
      description: Also the payload of the socket event `message:new`.
      required: [id, conversationId, senderId, text, clientId, containsIban, createdAt]
      properties:
        id: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
        senderId: { type: string, format: uuid }
        text: { type: string }
        clientId: { type: string, format: uuid }
        containsIban: { type: boolean }
        createdAt: { type: string, format: date-time }

    MessageList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string }

    MessageInput:
      type: object
      description: The payload of the socket event `message:send`.
      required: [conversationId, text, clientId]
      properties:
        conversationId: { type: string, format: uuid }
        text:
          type: string
          description: 1 to 2,000 characters.
        clientId: { type: string, format: uuid }

    MessageAcknowledgement:
      type: object
      description: The answer to `message:send`, with exactly one of the two fields.
      properties:
        message: { $ref: '#/components/schemas/Message' }
        error: { $ref: '#/components/schemas/ErrorBody' }

    ReadReceiptInput:
      type: object
      description: The payload of the socket event `conversation:read`, from the client.
      required: [conversationId, messageId]
      properties:
        conversationId: { type: string, format: uuid }
        messageId: { type: string, format: uuid }

    ReadReceipt:
      type: object
      description: The payload of the socket event `conversation:read`, to both participants.
      required: [conversationId, messageId, readerId, readAt]
      properties:
        conversationId: { type: string, format: uuid }
        messageId: { type: string, format: uuid }
        readerId: { type: string, format: uuid }
        readAt:
          type: string
          format: date-time
          description: The creation instant of the message.

    BookingChange:
      type: object
      description: The payload of the socket event `booking:changed`.
      required: [bookingId, propertyId]
      properties:
        bookingId: { type: string, format: uuid }
        propertyId: { type: string, format: uuid }

    TicketCategory:
      type: string
      enum: [inquiry, payment_technical, complaint, suggestion]

    TicketStatus:
      type: string
      enum: [open, answered, closed]

    TicketInput:
      type: object
      required: [category, text]
      properties:
        clientId:
          type: string
          format: uuid
          description: Repeating a request with the same value returns the same ticket.
        category: { $ref: '#/components/schemas/TicketCategory' }
        text:
          type: string
          description: 10 to 2,000 characters.
        bookingId:
          type: string
          format: uuid
          description: A booking of the user, as guest or owner.
        propertyId:
          type: string
          format: uuid
          description: A reported listing.
        reviewId:
          type: string
          format: uuid
          description: A reported review.

    Ticket:
      type: object
      required: [id, userId, category, status, text, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/TicketCategory' }
        status: { $ref: '#/components/schemas/TicketStatus' }
        text: { type: string }
        bookingId: { type: string, format: uuid }
        bookingRef: { type: string }
        propertyId: { type: string, format: uuid }
        reviewId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }

    TicketList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Ticket' } }
        nextCursor: { type: string }

    TicketThread:
      type: object
      required: [ticket, replies]
      properties:
        ticket: { $ref: '#/components/schemas/Ticket' }
        replies:
          type: array
          items: { $ref: '#/components/schemas/TicketReply' }
          description: Oldest first.

    TicketReplyInput:
      type: object
      required: [text]
      properties:
        clientId:
          type: string
          format: uuid
          description: Repeating a request with the same value adds no second reply.
        text:
          type: string
          description: 1 to 2,000 characters.

    TicketReply:
      type: object
      required: [id, isFromStaff, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        isFromStaff: { type: boolean }
        text: { type: string }
        createdAt: { type: string, format: date-time }

    LicenceVerification:
      type: object
      required: [licenceNumber]
      properties:
        licenceNumber: { type: string, maxLength: 128 }

    FailedRefund:
      type: object
      required: [id, bookingId, bookingRef, amount, attemptCount, lastError, createdAt]
      properties:
        id: { type: string, format: uuid }
        bookingId: { type: string, format: uuid }
        bookingRef: { type: string }
        amount: { $ref: '#/components/schemas/Amount' }
        attemptCount: { type: integer }
        lastError: { type: string }
        createdAt: { type: string, format: date-time }

    FailedRefundList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FailedRefund' } }
        nextCursor: { type: string }

    PayoutBatch:
      type: object
      required: [id, number, payoutCount, amount, createdAt]
      properties:
        id: { type: string, format: uuid }
        number: { type: integer }
        payoutCount: { type: integer }
        amount: { $ref: '#/components/schemas/Amount' }
        createdAt: { type: string, format: date-time }

    PayoutBatchList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PayoutBatch' } }
        nextCursor: { type: string }

    AuditEntry:
      type: object
      required: [id, staffName, action, targetId, createdAt]
      properties:
        id: { type: string, format: uuid }
        staffName: { type: string }
        action: { type: string }
        targetId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }

    AuditEntryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string }
