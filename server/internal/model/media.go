package model

import (
	"database/sql/driver"
	"fmt"
	"strings"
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
	MediaID  uuid.UUID
	Blurhash string
}

// Images is stored as text, with the line "<media id> <blurhash>" for each image.
// Every card of a list has one, and JSON takes several times as long to decode.
type Images []Image

// Value implements driver.Valuer.
func (i Images) Value() (driver.Value, error) {
	lines := make([]string, len(i))
	for index, image := range i {
		lines[index] = image.MediaID.String() + " " + image.Blurhash
	}
	return strings.Join(lines, "\n"), nil
}

// Scan implements sql.Scanner.
func (i *Images) Scan(value any) error {
	text, isText := value.(string)
	if !isText {
		return fmt.Errorf("images have type %T, not string", value)
	}
	*i = make(Images, 0, strings.Count(text, " "))
	for line := range strings.Lines(text) {
		idText, blurhash, _ := strings.Cut(strings.TrimSuffix(line, "\n"), " ")
		mediaID, err := uuid.Parse(idText)
		if err != nil {
			return fmt.Errorf("parse media id %q: %w", idText, err)
		}
		*i = append(*i, Image{MediaID: mediaID, Blurhash: blurhash})
	}
	return nil
}

// Photo attaches a Media to a property. Position 0 is the cover.
type Photo struct {
	Image

	ID         uuid.UUID
	PropertyID uuid.UUID
	Position   int
}
