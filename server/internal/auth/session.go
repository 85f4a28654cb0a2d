package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/event"
	"areesh/server/internal/model"
)

const sessionLifetime = 90 * 24 * time.Hour

// SignIn is the result of a successful sign-in.
type SignIn struct {
	Token string
	User  model.User
}

// CreateSession signs in a user whose identity the caller has verified.
func (s *Service) CreateSession(tx *gorm.DB, user model.User) (SignIn, error) {
	session := model.Session{ID: model.NewID(), UserID: user.ID, ExpiresAt: s.Clock.Now().Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return SignIn{}, fmt.Errorf("insert session: %w", err)
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   user.ID.String(),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.SigningKey)
	if err != nil {
		return SignIn{}, fmt.Errorf("sign session token: %w", err)
	}
	return SignIn{Token: token, User: user}, nil
}

// Authenticate returns the session of token. It returns
// apperror.ErrUnauthenticated if the token is invalid, expired or revoked.
func (s *Service) Authenticate(ctx context.Context, token string) (model.Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.SigningKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now))
	if err != nil {
		return model.Session{}, apperror.ErrUnauthenticated.WithDetail("parse session token: %v", err)
	}
	// The token has every field of the session, so only its row's existence is checked.
	result := s.DB.WithContext(ctx).Exec("SELECT FROM sessions WHERE id = ? AND user_id = ?", claims.ID, claims.Subject)
	if result.Error != nil {
		return model.Session{}, fmt.Errorf("select session %s: %w", claims.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return model.Session{}, apperror.ErrUnauthenticated.WithDetail("session %s is revoked", claims.ID)
	}
	sessionID, sessionErr := uuid.Parse(claims.ID)
	userID, userErr := uuid.Parse(claims.Subject)
	return model.Session{ID: sessionID, UserID: userID, ExpiresAt: claims.ExpiresAt.Time}, errors.Join(sessionErr, userErr)
}

// SignOut revokes a session and closes its socket. A foreign key removes its push token.
func (s *Service) SignOut(ctx context.Context, session model.Session) error {
	defer s.Viewers.Purge()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&session).Error; err != nil {
			return fmt.Errorf("delete session %s: %w", session.ID, err)
		}
		return s.Outbox.Enqueue(tx, event.NewSessionRevoked(session.UserID, session.ID))
	})
}
