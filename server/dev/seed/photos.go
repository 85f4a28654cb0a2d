package seed

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"path"

	"github.com/google/uuid"

	"areesh/server/internal/media"
	"areesh/server/internal/model"
)

// photoUploader converts each picture once, because conversion takes most of the seeding time.
type photoUploader struct {
	service     *media.Service
	imageByName map[string]model.Image
}

// uploadPhotos returns a new upload of ownerID for each picture in photoNames.
func (u photoUploader) uploadPhotos(ctx context.Context, ownerID uuid.UUID, photoNames []string) ([]uuid.UUID, error) {
	mediaIDs := make([]uuid.UUID, len(photoNames))
	for index, photoName := range photoNames {
		var err error
		if original, isConverted := u.imageByName[photoName]; isConverted {
			mediaIDs[index], err = u.copyUpload(ctx, ownerID, original)
		} else {
			mediaIDs[index], err = u.uploadFile(ctx, ownerID, photoName)
		}
		if err != nil {
			return nil, fmt.Errorf("upload photo %s: %w", photoName, err)
		}
	}
	return mediaIDs, nil
}

func (u photoUploader) uploadFile(ctx context.Context, ownerID uuid.UUID, photoName string) (uuid.UUID, error) {
	content, err := files.ReadFile("photos/" + photoName + ".jpg")
	if err != nil {
		return uuid.Nil, err
	}
	image, err := u.service.Upload(ctx, ownerID, bytes.NewReader(content))
	u.imageByName[photoName] = image
	return image.MediaID, err
}

func (u photoUploader) copyUpload(ctx context.Context, ownerID uuid.UUID, original model.Image) (uuid.UUID, error) {
	upload := model.Media{ID: uuid.New(), OwnerID: ownerID, Blurhash: original.Blurhash}
	return upload.ID, errors.Join(
		u.service.DB.WithContext(ctx).Create(&upload).Error,
		u.copyFile(ctx, original.MediaID, upload.ID, media.SizeCard),
		u.copyFile(ctx, original.MediaID, upload.ID, media.SizeGallery),
	)
}

func (u photoUploader) copyFile(ctx context.Context, sourceID, targetID uuid.UUID, size media.Size) error {
	source, err := u.service.OpenFile(ctx, path.Base(u.service.GetURL(sourceID, size)))
	if err != nil {
		return err
	}
	content, readErr := io.ReadAll(source)
	if err := errors.Join(readErr, source.Close()); err != nil {
		return err
	}
	return u.service.Store.Put(ctx, path.Base(u.service.GetURL(targetID, size)), content)
}
