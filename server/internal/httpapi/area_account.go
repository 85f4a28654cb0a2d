package httpapi

import (
	"areesh/server/internal/auth"
	"areesh/server/internal/staff"
)

// AccountServices holds the services for accounts, reviews, support and staff.
type AccountServices struct {
	Auth  *auth.Service
	Staff *staff.Service
}

func (s *Server) registerPlatformRoutes(routes routeGroups) {
	routes.Raw.GET("/healthz", serveLiveness)
	routes.Raw.GET("/readyz", s.serveReadiness)
}
