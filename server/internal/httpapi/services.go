package httpapi

import (
	"net/http"

	"areesh/server/internal/account"
	"areesh/server/internal/auth"
	"areesh/server/internal/booking"
	"areesh/server/internal/calendar"
	"areesh/server/internal/chat"
	"areesh/server/internal/favourite"
	"areesh/server/internal/media"
	"areesh/server/internal/model"
	"areesh/server/internal/notification"
	"areesh/server/internal/payment"
	"areesh/server/internal/payout"
	"areesh/server/internal/property"
	"areesh/server/internal/publishing"
	"areesh/server/internal/ratelimit"
	"areesh/server/internal/review"
	"areesh/server/internal/search"
	"areesh/server/internal/staff"
	"areesh/server/internal/support"
)

// Services holds everything that handlers call.
type Services struct {
	Accounts      *account.Service
	Auth          *auth.Service
	Bookings      *booking.Service
	Calendar      *calendar.Service
	Chat          *chat.Service
	Favourites    *favourite.Service
	Limiter       *ratelimit.Limiter
	Media         *media.Service
	Notifications *notification.Service
	Payments      *payment.Service
	Payouts       *payout.Service
	Properties    *property.Service
	Publishing    *publishing.Service
	Reviews       *review.Service
	Search        *search.Service
	Staff         *staff.Service
	Support       *support.Service
	// ServeSocket is realtime.Server.ServeSocket.
	ServeSocket func(http.ResponseWriter, *http.Request, model.Session) error
}
