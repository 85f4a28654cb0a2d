package model

import (
	"time"

	"github.com/google/uuid"
)

// NotificationKind is the occurrence that a notification reports.
type NotificationKind string

// The notification kinds.
const (
	NotificationBookingRequested NotificationKind = "booking_requested"
	NotificationBookingApproved  NotificationKind = "booking_approved"
	NotificationBookingDeclined  NotificationKind = "booking_declined"
	NotificationBookingConfirmed NotificationKind = "booking_confirmed"
	NotificationBookingExpired   NotificationKind = "booking_expired"
	NotificationBookingCancelled NotificationKind = "booking_cancelled"
	NotificationRefundIssued     NotificationKind = "refund_issued"
	NotificationMessageReceived  NotificationKind = "message_received"
	NotificationArrivalReminder  NotificationKind = "arrival_reminder"
	NotificationReviewPrompt     NotificationKind = "review_prompt"
	NotificationPayoutScheduled  NotificationKind = "payout_scheduled"
	NotificationPayoutPaid       NotificationKind = "payout_paid"
	NotificationPayoutFailed     NotificationKind = "payout_failed"
	NotificationSupportReply     NotificationKind = "support_reply"
	NotificationDatesAvailable   NotificationKind = "dates_available"
)

// Notification is an entry in a user's inbox. It stores a template and its
// values instead of text, so that the inbox follows a change of language.
type Notification struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Kind      NotificationKind
	Template  string
	Params    NotificationParams `gorm:"serializer:json"`
	Target    NotificationTarget `gorm:"serializer:json"`
	IsRead    bool
	CreatedAt time.Time
}

// NotificationParams holds the values in a notification's text. It has no
// user's name, because the row outlives the other party's account.
type NotificationParams struct {
	PropertyNames map[Locale]string `json:"propertyNames,omitempty"`
	Amount        int64             `json:"amount,omitempty"`
	Deadline      time.Time         `json:"deadline,omitzero"`
}

// NotificationTarget identifies what a tap on a notification opens.
type NotificationTarget struct {
	BookingID      *uuid.UUID `json:"bookingId,omitempty"`
	ConversationID *uuid.UUID `json:"conversationId,omitempty"`
	TicketID       *uuid.UUID `json:"ticketId,omitempty"`
	PayoutID       *uuid.UUID `json:"payoutId,omitempty"`
	PropertyID     *uuid.UUID `json:"propertyId,omitempty"`
	StartDate      *Date      `json:"startDate,omitempty"`
	EndDate        *Date      `json:"endDate,omitempty"`
	StayType       *StayType  `json:"stayType,omitempty"`
}

// NotificationSettings holds a user's switches for push messages.
type NotificationSettings struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	Bookings  bool
	Messages  bool
	Reminders bool
	Payouts   bool
}

// PushPlatform is the operating system of a device.
type PushPlatform string

// The push platforms.
const (
	PushPlatformIOS     PushPlatform = "ios"
	PushPlatformAndroid PushPlatform = "android"
)

// PushToken is the APNs or FCM address of the device that holds a session.
type PushToken struct {
	Token     string `gorm:"primaryKey"`
	Platform  PushPlatform
	UserID    uuid.UUID
	SessionID uuid.UUID
}
