package httpapi

// ListingServices holds the services of the listing area.
type ListingServices struct{}

func (s *Server) registerListingRoutes(routeGroups) {}
