package httpapi

import (
	"areesh/server/internal/favourite"
	"areesh/server/internal/media"
	"areesh/server/internal/property"
	"areesh/server/internal/publishing"
	"areesh/server/internal/search"
)

const (
	// MediaPath starts the path of every photo.
	MediaPath = "/media"
	sharePath = "/p"
)

// ListingServices holds the services of the listing area.
type ListingServices struct {
	Media      *media.Service
	Properties *property.Service
	Publishing *publishing.Service
	Search     *search.Service
	Favourites *favourite.Service
}

func (s *Server) registerListingRoutes(routes routeGroups) {
	routes.Raw.GET(MediaPath+"/:fileName", s.serveMediaFile)
	routes.Pages.GET(sharePath+"/:id", s.serveSharePage)
}
