package httpapi

import (
	"areesh/server/internal/booking"
	"areesh/server/internal/calendar"
	"areesh/server/internal/payment"
)

// BookingServices holds the services of the booking area.
type BookingServices struct {
	Calendar *calendar.Service
	Payments *payment.Service
	Bookings *booking.Service
}

func (s *Server) registerBookingRoutes(routes routeGroups) {
	routes.Pages.GET(payment.ReturnPath+":paymentId", s.showPaymentReturn)
	routes.Pages.POST(payment.WebhookPath, s.receivePaymentWebhook)
}
