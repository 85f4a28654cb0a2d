package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/i18n"
)

var statusByKind = map[apperror.Kind]int{
	apperror.Internal:        http.StatusInternalServerError,
	apperror.Invalid:         http.StatusUnprocessableEntity,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Unavailable:     http.StatusServiceUnavailable,
}

// respondWithError ends the request. The text of err goes to the log only.
func respondWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
	if c.Writer.Written() {
		return
	}
	appError := classifyError(err)
	if appError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	c.JSON(statusByKind[appError.Kind], i18n.TranslateError(getLocale(c), appError))
}

func classifyError(err error) *apperror.Error {
	if appError := apperror.From(err); appError.Kind != apperror.Internal {
		return appError
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.ErrBodyTooLarge
	}
	if errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled) || database.IsTransientError(err) {
		return apperror.ErrUnavailable
	}
	return apperror.ErrInternal
}
