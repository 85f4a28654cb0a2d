package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"areesh/server/internal/apperror"
)

const readinessTimeout = 2 * time.Second

func serveLiveness(c *gin.Context) {
	c.JSON(http.StatusOK, gin.H{"status": "ok"})
}

// serveReadiness ignores Redis, because requests succeed without it.
func (s *Server) serveReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
	defer cancel()
	if err := s.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		respondWithError(c, apperror.ErrUnavailable.WithDetail("query PostgreSQL: %v", err))
		return
	}
	serveLiveness(c)
}
