package httpapi

import (
	"areesh/server/internal/account"
	"areesh/server/internal/auth"
	"areesh/server/internal/review"
	"areesh/server/internal/staff"
	"areesh/server/internal/support"
)

// AccountServices holds the services for accounts, reviews, support and staff.
type AccountServices struct {
	Auth     *auth.Service
	Accounts *account.Service
	Reviews  *review.Service
	Support  *support.Service
	Staff    *staff.Service
}

func (s *Server) registerPlatformRoutes(routes routeGroups) {
	routes.Raw.GET("/healthz", serveLiveness)
	routes.Raw.GET("/readyz", s.serveReadiness)
	routes.Pages.GET("/.well-known/apple-app-site-association", s.serveAppleAssociation)
	routes.Pages.GET("/.well-known/assetlinks.json", s.serveAssetLinks)
	routes.Pages.GET("/privacy", s.newLegalPageHandler("privacy"))
	routes.Pages.GET("/terms", s.newLegalPageHandler("terms"))
	routes.Pages.GET("/account-deletion", s.newLegalPageHandler("account_deletion"))
}
