package model

import (
	"time"

	"github.com/google/uuid"
)

// Media is an uploaded image.
type Media struct {
	ID        uuid.UUID
	OwnerID   uuid.UUID
	Blurhash  string
	CreatedAt time.Time
}

// GetImage returns what a client needs to display the upload.
func (m Media) GetImage() Image {
	return Image{MediaID: m.ID, Blurhash: m.Blurhash}
}

// Image identifies the files of a Media, with the placeholder to show while they load.
type Image struct {
	MediaID  uuid.UUID `json:"mediaId"`
	Blurhash string    `json:"blurhash"`
}

// Photo attaches a Media to a property. Position 0 is the cover.
type Photo struct {
	Image

	ID         uuid.UUID
	PropertyID uuid.UUID
	Position   int
}
