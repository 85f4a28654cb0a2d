package httpapi

import "areesh/server/internal/ratelimit"

// DeliveryServices holds the services of the delivery area.
type DeliveryServices struct {
	Limiter *ratelimit.Limiter
}

func (s *Server) registerDeliveryRoutes(routeGroups) {}
