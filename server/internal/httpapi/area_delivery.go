package httpapi

import (
	"net/http"

	"areesh/server/internal/chat"
	"areesh/server/internal/model"
	"areesh/server/internal/notification"
	"areesh/server/internal/payout"
	"areesh/server/internal/ratelimit"
)

// DeliveryServices holds the services for notifications, chat and payouts.
type DeliveryServices struct {
	Limiter       *ratelimit.Limiter
	Notifications *notification.Service
	Chat          *chat.Service
	Payouts       *payout.Service
	// ServeSocket is realtime.Server.ServeSocket.
	ServeSocket func(http.ResponseWriter, *http.Request, model.Session) error
}

func (s *Server) registerDeliveryRoutes(routes routeGroups) {
	routes.Raw.GET("/socket.io/", s.serveSocketHandshake)
}
