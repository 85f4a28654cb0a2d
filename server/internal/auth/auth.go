// Package auth signs users in, by one-time code or passkey, and owns their
// sessions and profiles.
package auth

import (
	"context"
	"errors"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"areesh/server/internal/model"
	"areesh/server/internal/outbox"
	"areesh/server/internal/sms"
)

// Service manages users and their credentials.
type Service struct {
	DB         *gorm.DB
	Clock      clockwork.Clock
	Outbox     *outbox.Service
	SMS        sms.Sender
	WebAuthn   *webauthn.WebAuthn
	SigningKey []byte
	Viewers    *ViewerCache
}

// DeleteExpiredCredentials removes the sessions, codes and challenges that can
// no longer be used and no longer count towards a limit.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	return errors.Join(
		db.Where("expires_at <= ?", now).Delete(&model.Session{}).Error,
		db.Where("created_at <= ?", now.Add(-codeLimitPeriod)).Delete(&model.SignInCode{}).Error,
		db.Where("expires_at <= ?", now).Delete(&model.PasskeyChallenge{}).Error,
	)
}
