package httpapi

// BookingServices holds the services of the booking area.
type BookingServices struct{}

func (s *Server) registerBookingRoutes(routeGroups) {}
