package notification

import "areesh/server/internal/model"

// NewGuestInput returns the input of a notification about booking for its guest.
func NewGuestInput(booking model.Booking, template Template) Input {
	return Input{UserID: booking.GuestID, Template: template, Target: newBookingTarget(booking)}
}

// NewOwnerInput returns the input of a notification about booking for its owner.
func NewOwnerInput(booking model.Booking, template Template) Input {
	return Input{UserID: booking.OwnerID, Template: template, Target: newBookingTarget(booking)}
}

func newBookingTarget(booking model.Booking) model.NotificationTarget {
	return model.NotificationTarget{BookingID: &booking.ID, PropertyID: &booking.PropertyID, StartDate: &booking.StartDate}
}
