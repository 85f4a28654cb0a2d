package app

import (
	"areesh/server/internal/favourite"
	"areesh/server/internal/httpapi"
	"areesh/server/internal/media"
	"areesh/server/internal/outbox"
	"areesh/server/internal/property"
	"areesh/server/internal/publishing"
	"areesh/server/internal/search"
)

func (a *App) wireListings() error {
	a.Media = &media.Service{
		DB:      a.DB,
		Clock:   a.Clock,
		Store:   a.MediaStore,
		Outbox:  a.Outbox,
		BaseURL: a.Config.PublicURL + httpapi.MediaPath,
	}
	a.Properties = &property.Service{DB: a.DB, Clock: a.Clock}
	a.Publishing = &publishing.Service{DB: a.DB, Clock: a.Clock, Bookings: a.Bookings, Media: a.Media}
	a.Search = &search.Service{DB: a.DB, Clock: a.Clock}
	a.Favourites = &favourite.Service{DB: a.DB}

	outbox.Register(a.Outbox, outbox.UnlimitedAttempts, a.Media.DeleteFiles)
	a.scheduleJob("delete_unused_media", "@every 1h", a.Media.DeleteUnused)
	return nil
}
