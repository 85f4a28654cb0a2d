package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// recoverPanic has no writer because Gin's own report includes the request's headers.
var recoverPanic = gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, value any) {
	respondWithError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
})

// logRequest logs the route pattern and no URL, header or body, because those
// can contain phone numbers, codes and tokens.
func logRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("durationMs", time.Since(startTime).Milliseconds()),
	}
	if userID := getUserID(c); userID != uuid.Nil {
		attributes = append(attributes, slog.Any("userId", userID))
	}
	if err := c.Errors.Last(); err != nil {
		attributes = append(attributes, slog.String("error", err.Error()))
		if c.Writer.Status() >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
			level = slog.LevelError
		}
	}
	slog.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

func (s *Server) setCommonHeaders(c *gin.Context) {
	c.Header("Date", s.Clock.Now().UTC().Format(http.TimeFormat))
	c.Header("X-Content-Type-Options", "nosniff")
}
