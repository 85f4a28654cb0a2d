package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"time"

	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/model"
)

const (
	codeLifetime       = 5 * time.Minute
	maxCodeAttempts    = 5
	codeResendInterval = time.Minute
	codeLimitPeriod    = time.Hour
	maxCodesPerPeriod  = 5
)

// Errors of the sign-in by one-time code.
var (
	ErrInvalidPhone  = apperror.New(apperror.Invalid, "invalid_phone")
	ErrCodeIncorrect = apperror.New(apperror.Invalid, "code_incorrect")
	ErrCodeExpired   = apperror.New(apperror.Invalid, "code_expired")
	ErrCodeExhausted = apperror.New(apperror.Invalid, "code_exhausted")
	ErrCodeTooSoon   = apperror.New(apperror.RateLimited, "code_too_soon")
	ErrTooManyCodes  = apperror.New(apperror.RateLimited, "too_many_codes")
	ErrCodeNotSent   = apperror.New(apperror.Unavailable, "code_not_sent")
)

// lockRecentCodes returns a number's codes of the last codeLimitPeriod, newest
// first. The lock is advisory because a new number has no row to lock.
func (s *Service) lockRecentCodes(tx *gorm.DB, phone string) ([]model.SignInCode, error) {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "sign-in:"+phone).Error; err != nil {
		return nil, fmt.Errorf("lock sign-in codes: %w", err)
	}
	var codes []model.SignInCode
	err := tx.Where("phone_hash = ? AND created_at > ?", s.hashPhone(phone), s.Clock.Now().Add(-codeLimitPeriod)).
		Order("created_at DESC").
		Find(&codes).Error
	return codes, err
}

func (s *Service) hashPhone(phone string) []byte {
	return s.computeHMAC("phone:" + phone)
}

func (s *Service) hashCode(phone, code string) []byte {
	return s.computeHMAC("code:" + phone + ":" + code)
}

// computeHMAC is keyed because an unkeyed hash of six digits can be reversed by enumeration.
func (s *Service) computeHMAC(message string) []byte {
	mac := hmac.New(sha256.New, s.SigningKey)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
