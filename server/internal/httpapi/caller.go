package httpapi

import (
	"context"
	"errors"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"areesh/server/internal/apperror"
	"areesh/server/internal/i18n"
	"areesh/server/internal/model"
)

// Keys in the Gin context.
const (
	sessionKey    = "session"
	staffTokenKey = "staffToken"
	localeKey     = "locale"
)

// authenticate checks the bearer token and stores the caller in c.
func (s *Server) authenticate(c *gin.Context, level accessLevel) error {
	token := getBearerToken(c)
	switch level {
	case accessPublic:
		return nil
	case accessOptionalUser:
		return s.identifyViewer(c, token)
	case accessStaff:
		staffToken, err := s.Staff.Authenticate(c.Request.Context(), token)
		c.Set(staffTokenKey, staffToken)
		return err
	default:
		session, err := s.Auth.Authenticate(c.Request.Context(), token)
		c.Set(sessionKey, session)
		return err
	}
}

func (s *Server) identifyViewer(c *gin.Context, token string) error {
	if token == "" {
		return nil
	}
	viewerID, err := s.Auth.IdentifyViewer(c.Request.Context(), token)
	// An expired session must not prevent browsing.
	if errors.Is(err, apperror.ErrUnauthenticated) {
		return nil
	}
	c.Set(sessionKey, model.Session{UserID: viewerID})
	return err
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

func negotiateLocale(c *gin.Context) {
	c.Set(localeKey, i18n.MatchLocale(c.GetHeader("Accept-Language")))
}

// getLocale returns the language of the request.
func getLocale(ctx context.Context) model.Locale {
	locale, _ := ctx.Value(localeKey).(model.Locale)
	return locale
}

// getUserID returns the signed-in user, or uuid.Nil for an anonymous caller.
func getUserID(ctx context.Context) uuid.UUID {
	return getSession(ctx).UserID
}

func getSession(ctx context.Context) model.Session {
	session, _ := ctx.Value(sessionKey).(model.Session)
	return session
}

func getStaffToken(ctx context.Context) model.StaffToken {
	token, _ := ctx.Value(staffTokenKey).(model.StaffToken)
	return token
}
