package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/gin-gonic/gin"

	"areesh/server/api"
	"areesh/server/internal/apperror"
	"areesh/server/internal/media"
	"areesh/server/internal/model"
)

const uploadFieldName = "file"

func (s *Server) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	file, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	image, err := s.Media.Upload(ctx, getUserID(ctx), file)
	if errors.Is(err, io.ErrUnexpectedEOF) {
		return nil, media.ErrUnsupportedImage.WithDetail("multipart body is truncated")
	}
	if err != nil {
		return nil, err
	}
	return api.UploadMedia200JSONResponse(s.toPhoto(image)), nil
}

func findFilePart(form *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := form.NextRawPart()
		if err != nil {
			return nil, apperror.ErrRequired.WithDetail("read multipart form: %v", err).WithField(uploadFieldName)
		}
		if part.FormName() == uploadFieldName {
			return part, nil
		}
	}
}

func (s *Server) serveMediaFile(c *gin.Context) {
	file, err := s.Media.OpenFile(c.Request.Context(), c.Param("fileName"))
	if err != nil {
		respondWithError(c, err)
		return
	}
	defer file.Close()
	const unknownLength = -1
	c.DataFromReader(http.StatusOK, unknownLength, media.ContentType, file, map[string]string{
		"Cache-Control": "public, max-age=31536000, immutable",
	})
}

func (s *Server) toPhoto(image model.Image) api.Photo {
	return api.Photo{
		MediaID:  image.MediaID,
		URL:      s.Media.GetURL(image.MediaID, media.SizeGallery),
		CardURL:  s.Media.GetURL(image.MediaID, media.SizeCard),
		Blurhash: image.Blurhash,
	}
}

func (s *Server) toCardPhoto(image model.Image) api.CardPhoto {
	return api.CardPhoto{URL: s.Media.GetURL(image.MediaID, media.SizeCard), Blurhash: image.Blurhash}
}
