// Package media validates, resizes and stores uploaded photos.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"regexp"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/model"
	"areesh/server/internal/outbox"
)

const (
	// MaxFileBytes is the largest accepted upload.
	MaxFileBytes = 10 << 20
	// ContentType is the type of every stored file.
	ContentType = "image/jpeg"
)

// Refusals of an upload.
var (
	ErrFileTooLarge     = apperror.New(apperror.TooLarge, "photo_too_large")
	ErrUnsupportedImage = apperror.New(apperror.Invalid, "unsupported_image")
	ErrTooManyPixels    = apperror.New(apperror.Invalid, "too_many_pixels")
)

var fileNamePattern = regexp.MustCompile(`^[0-9a-f-]{36}-[a-z]{1,16}\.jpg$`)

// Service stores and serves photos.
type Service struct {
	DB     *gorm.DB
	Clock  clockwork.Clock
	Store  Store
	Outbox *outbox.Service
	// BaseURL is the absolute URL under which the files are served.
	BaseURL string
}

// Upload stores a JPEG or PNG image in every Size, upright and without metadata.
func (s *Service) Upload(ctx context.Context, ownerID uuid.UUID, content io.Reader) (model.Image, error) {
	// An upload waits for the decoder on disk, so memory does not grow with the queue.
	file, err := os.CreateTemp("", "areesh-upload-")
	if err != nil {
		return model.Image{}, fmt.Errorf("create temporary file: %w", err)
	}
	defer func() { _, _ = file.Close(), os.Remove(file.Name()) }()

	byteCount, err := io.Copy(file, io.LimitReader(content, MaxFileBytes+1))
	if err != nil {
		return model.Image{}, fmt.Errorf("receive upload: %w", err)
	}
	if byteCount > MaxFileBytes {
		return model.Image{}, ErrFileTooLarge.WithDetail("file exceeds %d bytes", MaxFileBytes)
	}
	converted, err := convertImage(ctx, file)
	if err != nil {
		return model.Image{}, err
	}
	return s.storeImage(ctx, ownerID, converted)
}

// storeImage inserts the row first, so that DeleteUnused finds the files of a failed upload.
func (s *Service) storeImage(ctx context.Context, ownerID uuid.UUID, converted convertedImage) (model.Image, error) {
	upload := model.Media{ID: model.NewID(), OwnerID: ownerID, Blurhash: converted.blurhash}
	if err := s.DB.WithContext(ctx).Create(&upload).Error; err != nil {
		return model.Image{}, fmt.Errorf("insert media: %w", err)
	}
	for size, content := range converted.files {
		if err := s.Store.Put(ctx, getFileName(upload.ID, size), content); err != nil {
			return model.Image{}, fmt.Errorf("store %s size of media %s: %w", size.name, upload.ID, err)
		}
	}
	return upload.GetImage(), nil
}

// GetURL returns the absolute URL of one size of an upload.
func (s *Service) GetURL(mediaID uuid.UUID, size Size) string {
	return s.BaseURL + "/" + mediaID.String() + size.fileSuffix
}

// OpenFile returns the file whose name ends a URL from GetURL, or apperror.ErrNotFound.
func (s *Service) OpenFile(ctx context.Context, fileName string) (io.ReadCloser, error) {
	if !fileNamePattern.MatchString(fileName) {
		return nil, apperror.ErrNotFound.WithDetail("media file name is malformed")
	}
	file, err := s.Store.Open(ctx, fileName)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.ErrNotFound.WithDetail("media file %s does not exist", fileName)
	}
	return file, err
}

func getFileName(mediaID uuid.UUID, size Size) string {
	return mediaID.String() + size.fileSuffix
}
