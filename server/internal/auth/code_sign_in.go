package auth

import (
	"context"
	"crypto/hmac"

	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/model"
	"areesh/server/internal/normalize"
)

// VerifyCode exchanges a one-time code for a session. For a new number it
// creates an account in locale.
func (s *Service) VerifyCode(ctx context.Context, typedPhone, typedCode string, locale model.Locale) (SignIn, error) {
	phone, err := normalize.Phone(typedPhone)
	if err != nil {
		return SignIn{}, ErrInvalidPhone.WithField("phone")
	}
	var signIn SignIn
	// A refusal must commit too, or the failed attempt would not be counted.
	var refusal *apperror.Error
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		refusal, err = s.redeemCode(tx, phone, normalize.Code(typedCode))
		if refusal != nil || err != nil {
			return err
		}
		user, err := findOrCreateUser(tx, phone, locale)
		if err != nil {
			return err
		}
		signIn, err = s.CreateSession(tx, user)
		return err
	})
	if err == nil && refusal != nil {
		return SignIn{}, refusal.WithField("code")
	}
	return signIn, err
}

// redeemCode records one attempt at the number's latest code.
func (s *Service) redeemCode(tx *gorm.DB, phone, code string) (refusal *apperror.Error, err error) {
	recentCodes, err := s.lockRecentCodes(tx, phone)
	if err != nil {
		return nil, err
	}
	if len(recentCodes) == 0 {
		return ErrCodeExpired, nil
	}
	latest, now := recentCodes[0], s.Clock.Now()
	switch {
	case latest.UsedAt != nil || !now.Before(latest.ExpiresAt):
		return ErrCodeExpired, nil
	case latest.AttemptCount >= maxCodeAttempts:
		return ErrCodeExhausted, nil
	case !hmac.Equal(latest.CodeHash, s.hashCode(phone, code)):
		return ErrCodeIncorrect, tx.Model(&latest).Update("attempt_count", latest.AttemptCount+1).Error
	default:
		return nil, tx.Model(&latest).Update("used_at", now).Error
	}
}
