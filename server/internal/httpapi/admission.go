package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"areesh/server/internal/apperror"
	"areesh/server/internal/media"
)

// requestBounds limits the resources of one request.
type requestBounds struct {
	maxBodySize int64
	timeout     time.Duration
}

var (
	// The timeout is below the app's 15 seconds, so that the app receives the error.
	defaultBounds = requestBounds{maxBodySize: 64 << 10, timeout: 14 * time.Second}
	// The size allows for the multipart framing around the photo.
	uploadBounds = requestBounds{maxBodySize: media.MaxFileBytes + 64<<10, timeout: 2 * time.Minute}
)

// admitOperationRequest applies the contract's rules before an operation's handler runs.
func (s *Server) admitOperationRequest(operations map[string]operation) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations[c.Request.Method+" "+c.FullPath()]
		bounds := defaultBounds
		if operation.isUpload {
			bounds = uploadBounds
		}
		cancel := applyBounds(c, bounds)
		defer cancel()
		c.Header("Cache-Control", "no-store")

		if err := s.checkOperationRequest(c, operation, bounds); err != nil {
			respondWithError(c, err)
			return
		}
		c.Next()
	}
}

func (s *Server) checkOperationRequest(c *gin.Context, operation operation, bounds requestBounds) error {
	// A request with an invalid token still counts towards its address's rate limit.
	authenticationErr := s.authenticate(c, operation.accessLevel)
	if err := s.checkOperationRate(c, operation); err != nil {
		return err
	}
	if authenticationErr != nil {
		return authenticationErr
	}
	if size := c.Request.ContentLength; size > bounds.maxBodySize {
		return apperror.ErrBodyTooLarge.WithDetail("body size %d exceeds %d", size, bounds.maxBodySize)
	}
	return validateRequest(c, operation)
}

func (s *Server) admitPageRequest(c *gin.Context) {
	cancel := applyBounds(c, defaultBounds)
	defer cancel()
	if err := s.checkRequestRate(c); err != nil {
		respondWithError(c, err)
		return
	}
	c.Next()
}

func applyBounds(c *gin.Context, bounds requestBounds) context.CancelFunc {
	ctx, cancel := context.WithTimeout(c.Request.Context(), bounds.timeout)
	c.Request = c.Request.WithContext(ctx)
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, bounds.maxBodySize)
	return cancel
}
