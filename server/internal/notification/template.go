package notification

import (
	"areesh/server/internal/i18n"
	"areesh/server/internal/model"
	"areesh/server/internal/money"
)

// Template selects a notification's kind, its text and the switch that mutes it.
// The text is in the catalogue entries "notification.<name>.title" and ".body".
type Template struct {
	name     string
	kind     model.NotificationKind
	category category
}

// Templates for a guest.
var (
	BookingApproved     = Template{"booking_approved", model.NotificationBookingApproved, categoryBookings}
	BookingDeclined     = Template{"booking_declined", model.NotificationBookingDeclined, categoryBookings}
	BookingConfirmed    = Template{"booking_confirmed", model.NotificationBookingConfirmed, categoryBookings}
	HoldExpired         = Template{"hold_expired", model.NotificationBookingExpired, categoryBookings}
	RequestExpired      = Template{"request_expired", model.NotificationBookingExpired, categoryBookings}
	BookingCancelled    = Template{"booking_cancelled", model.NotificationBookingCancelled, categoryBookings}
	RefundIssued        = Template{"refund_issued", model.NotificationRefundIssued, categoryBookings}
	LatePaymentRefunded = Template{"late_payment_refunded", model.NotificationRefundIssued, categoryBookings}
	DatesAvailable      = Template{"dates_available", model.NotificationDatesAvailable, categoryBookings}
	ArrivalReminder     = Template{"arrival_reminder", model.NotificationArrivalReminder, categoryReminders}
	ReviewPrompt        = Template{"review_prompt", model.NotificationReviewPrompt, categoryReminders}
)

// Templates for an owner.
var (
	BookingRequested         = Template{"booking_requested", model.NotificationBookingRequested, categoryBookings}
	BookingConfirmedForOwner = Template{"owner_booking_confirmed", model.NotificationBookingConfirmed, categoryBookings}
	RequestExpiredForOwner   = Template{"owner_request_expired", model.NotificationBookingExpired, categoryBookings}
	BookingCancelledForOwner = Template{"owner_booking_cancelled", model.NotificationBookingCancelled, categoryBookings}
	ArrivalReminderForOwner  = Template{"owner_arrival_reminder", model.NotificationArrivalReminder, categoryReminders}
	PayoutScheduled          = Template{"payout_scheduled", model.NotificationPayoutScheduled, categoryPayouts}
	PayoutPaid               = Template{"payout_paid", model.NotificationPayoutPaid, categoryPayouts}
	PayoutFailed             = Template{"payout_failed", model.NotificationPayoutFailed, categoryPayouts}
)

// Templates for any user.
var (
	MessageReceived = Template{"message_received", model.NotificationMessageReceived, categoryMessages}
	SupportReply    = Template{"support_reply", model.NotificationSupportReply, categoryMessages}
)

// RenderText returns the title and body of notification in locale.
func RenderText(locale model.Locale, notification model.Notification) (title, body string) {
	params := i18n.Params{
		"Property": notification.Params.PropertyNames[locale],
		"Amount":   money.Format(notification.Params.Amount),
		"Time":     notification.Params.Deadline.In(model.Muscat).Format("15:04"),
	}
	if date := notification.Target.StartDate; date != nil {
		params["Date"] = i18n.Translate(locale, "notification.date."+date.Month.String(), i18n.Params{"Day": date.Day})
	}
	prefix := "notification." + notification.Template
	return i18n.Translate(locale, prefix+".title", params), i18n.Translate(locale, prefix+".body", params)
}
